import type { Point } from '@seasick/core/geo';
import { type ReactNode, useId, useRef, type WheelEvent } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { detectStrayTap } from '../../ui/double-tap';
import type { Size } from './camera';
import type { CameraController } from './use-camera-controller';

/** A finger on a moving boat slides during a tap. */
const TAP_SLOP_PT = 10;
const DOUBLE_TAP_SLOP_PT = 32;
const DOUBLE_TAP_DELAY_MS = 250;
/** Other map apps drop a pin on a long press, so that counts as a tap too. */
const MAX_TAP_DURATION_MS = 3000;
const WHEEL_DELTA_PER_ZOOM = 240;
const WHEEL_END_DELAY_MS = 150;

interface GestureSurfaceProps {
  controller: CameraController;
  size: Size;
  /** `offset` is in points from the center. */
  onTap: (offset: Point) => void;
  children: ReactNode;
}

function getCenterOffset(x: number, y: number, { width, height }: Size): Point {
  'worklet';
  return { x: x - width / 2, y: y - height / 2 };
}

export function GestureSurface({
  controller,
  size,
  onTap,
  children,
}: GestureSurfaceProps): ReactNode {
  const { isFlinging, panBy, zoomBy, stepZoom, startFling, finishMove } = controller;
  const hasStoppedFling = useSharedValue(false);
  const isStrayTap = useSharedValue(false);
  const controlId = useId();
  const wheelEndTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A double tap on the button that opens the map must not drop a pin.
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.changedTouches[0];
    if (touch) isStrayTap.set(detectStrayTap(touch, controlId));
  }

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP_PT)
    .averageTouches(true)
    .onBegin(() => {
      hasStoppedFling.set(isFlinging.get());
      if (isFlinging.get()) finishMove();
    })
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }) => {
      finishMove();
      startFling({ x: velocityX, y: velocityY });
    });

  // The focal point jumps when a finger lifts, so only `pan` translates the map.
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (scaleChange > 0) zoomBy(Math.log2(scaleChange), getCenterOffset(focalX, focalY, size));
    })
    .onEnd(() => finishMove());

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP_PT)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) stepZoom(1, getCenterOffset(x, y, size));
    });

  const singleTap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(TAP_SLOP_PT)
    .onEnd(({ x, y }, isSuccess) => {
      if (!isSuccess || hasStoppedFling.get() || isStrayTap.get()) return;
      scheduleOnRN(onTap, getCenterOffset(x, y, size));
    });

  function handleWheel({ clientX, clientY, deltaY, currentTarget }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoomBy(-deltaY / WHEEL_DELTA_PER_ZOOM, getCenterOffset(clientX - left, clientY - top, size));
    clearTimeout(wheelEndTimer.current);
    wheelEndTimer.current = setTimeout(finishMove, WHEEL_END_DELAY_MS);
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    Gesture.Exclusive(doubleTap, singleTap),
  );

  // The root view is here, not around the app, so that gesture-handler is not loaded at start-up.
  // On Android a modal needs its own in any case.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onTouchStart={handleTouchStart}
          {...{ onWheel: handleWheel }}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
