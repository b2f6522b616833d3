import { type MotionSample, SAMPLE_RATE_HZ } from '@seasick/core';
import type { MotionSensor } from '@seasick/mobile/src/services/motion-meter';

export interface ReplayRun {
  label: string;
  getSamples: () => MotionSample[];
}

interface ReplayState {
  /** Null is a phone without a sensor. */
  selectedRun: ReplayRun | null;
  playingRun: ReplayRun | null;
}

export interface ReplaySensor extends MotionSensor {
  /** Takes effect at the next `watchSamples`. */
  selectRun: (run: ReplayRun | null) => void;
  getState: () => ReplayState;
  watchState: (listener: () => void) => () => void;
}

/** Delivers each sample when its timestamp is due, and nothing after the last one. */
function playSamples(
  samples: MotionSample[],
  listener: (sample: MotionSample) => void,
): () => void {
  const startMs = performance.now();
  const firstTimeS = samples[0]?.timeS ?? 0;
  let nextIndex = 0;

  const timer = setInterval(() => {
    const dueTimeS = firstTimeS + (performance.now() - startMs) / 1000;
    let sample = samples[nextIndex];
    while (sample && sample.timeS <= dueTimeS) {
      nextIndex += 1;
      listener(sample);
      sample = samples[nextIndex];
    }
  }, 1000 / SAMPLE_RATE_HZ);

  return () => clearInterval(timer);
}

export function createReplaySensor(initialRun: ReplayRun | null): ReplaySensor {
  let state: ReplayState = { selectedRun: initialRun, playingRun: null };
  const listeners = new Set<() => void>();

  function updateState(changes: Partial<ReplayState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function watchState(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    selectRun: (selectedRun) => updateState({ selectedRun }),
    getState: () => state,
    watchState,

    watchAvailability(listener) {
      let reportedRun = state.selectedRun;
      listener(reportedRun !== null);
      return watchState(() => {
        if (state.selectedRun === reportedRun) return;
        reportedRun = state.selectedRun;
        listener(reportedRun !== null);
      });
    },

    watchSamples(listener) {
      const stopPlayback = playSamples(state.selectedRun?.getSamples() ?? [], listener);
      updateState({ playingRun: state.selectedRun });
      return () => {
        stopPlayback();
        updateState({ playingRun: null });
      };
    },
  };
}
