import type { Point } from '@seasick/core/geo';
import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, constrainCamera, panCamera, type Size, zoomCamera } from './camera';

const ZOOM_DURATION_MS = 220;
const FLING_DURATION_MS = 700;
/** A cubic ease-out starts at three times its mean speed, which must equal the finger's. */
const FLING_TRAVEL_S = FLING_DURATION_MS / 1000 / 3;
const MIN_FLING_SPEED_PT_PER_S = 150;

/** Every function is a worklet that either thread may call. Offsets are from the center. */
export interface CameraController {
  camera: SharedValue<Camera>;
  isFlinging: SharedValue<boolean>;
  panBy: (translation: Point) => void;
  zoomBy: (zoomChange: number, focusOffset: Point) => void;
  /** Animates to a whole zoom, where tiles are sharpest. */
  stepZoom: (step: 1 | -1, focusOffset: Point) => void;
  startFling: (velocity: Point) => void;
  jumpTo: (camera: Camera) => void;
  finishMove: () => void;
}

/** `onMoveEnd` receives the camera at which each movement comes to rest. */
export function useCameraController(
  initialCamera: Camera,
  size: Size,
  onMoveEnd: (camera: Camera) => void,
): CameraController {
  const camera = useSharedValue(initialCamera);
  // Lets a second press of a zoom button add to an animation that is still running.
  const targetZoom = useSharedValue(initialCamera.zoom);
  const isFlinging = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const setCamera = (next: Camera): void => {
      'worklet';
      camera.set(next);
      targetZoom.set(next.zoom);
    };
    const animateCamera = (target: Camera, duration: number): void => {
      'worklet';
      const config = { duration, easing: Easing.out(Easing.cubic) };
      camera.set(withTiming(target, config, () => isFlinging.set(false)));
      targetZoom.set(target.zoom);
      scheduleOnRN(onMoveEnd, target);
    };

    return {
      camera,
      isFlinging,
      panBy: (translation) => {
        'worklet';
        setCamera(panCamera(camera.get(), translation, size));
      },
      zoomBy: (zoomChange, focusOffset) => {
        'worklet';
        setCamera(zoomCamera(camera.get(), camera.get().zoom + zoomChange, focusOffset, size));
      },
      stepZoom: (step, focusOffset) => {
        'worklet';
        const zoom = Math.round(targetZoom.get()) + step;
        animateCamera(zoomCamera(camera.get(), zoom, focusOffset, size), ZOOM_DURATION_MS);
      },
      startFling: ({ x, y }) => {
        'worklet';
        if (isMotionReduced || Math.hypot(x, y) < MIN_FLING_SPEED_PT_PER_S) return;
        const translation = { x: x * FLING_TRAVEL_S, y: y * FLING_TRAVEL_S };
        animateCamera(panCamera(camera.get(), translation, size), FLING_DURATION_MS);
        isFlinging.set(true);
      },
      jumpTo: (requested) => {
        'worklet';
        const target = constrainCamera(requested, size);
        setCamera(target);
        scheduleOnRN(onMoveEnd, target);
      },
      finishMove: () => {
        'worklet';
        cancelAnimation(camera);
        isFlinging.set(false);
        scheduleOnRN(onMoveEnd, camera.get());
      },
    };
  }, [camera, targetZoom, isFlinging, isMotionReduced, size, onMoveEnd]);
}
