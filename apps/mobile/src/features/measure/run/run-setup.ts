import {
  exceedsTiltLimit,
  type Feeling,
  getLiveReading,
  getMeanTilt,
  getMeasurementAdvice,
  getSampledDurationS,
  isFlat,
  LIVE_READING_INTERVAL_S,
  type LiveReading,
  type Measurement,
  MINUTE_MS,
  type MotionSample,
  RUN_DURATION_S,
  summarizeMotion,
} from '@seasick/core';
import { assertEvent, assign, enqueueActions, setup } from 'xstate';

import type { MotionMeterDevice } from '../../../services/motion-meter';
import { sensorActors, type SensorEvent } from './sensor-actors';

/** Keeps the tap on Start, or the laying down of the phone, out of the recording. */
const SETTLE_DURATION_S = 2;

/** Why the last run ended without a result, when the user did not cancel it. */
export type StopReason = 'interrupted' | 'sensorFailed' | 'neverFlat';

interface RunInput {
  motionMeter: MotionMeterDevice;
  getNowMs: () => number;
  createId: () => string;
}

interface RunData {
  /** Since settling or recording last began. */
  samples: MotionSample[];
  reading: LiveReading | null;
  wasTilted: boolean;
  startedAtMs: number;
  measurement: Measurement | null;
  stopReason: StopReason | null;
}

type RunEvent =
  | SensorEvent
  | { type: 'start' }
  | { type: 'cancel' }
  | { type: 'interrupt' }
  | { type: 'readingUpdated' }
  | { type: 'selectFeeling'; feeling: Feeling }
  | { type: 'changeFeeling' }
  | { type: 'saved' }
  | { type: 'dismiss' };

export const EMPTY_RUN: RunData = {
  samples: [],
  reading: null,
  wasTilted: false,
  startedAtMs: 0,
  measurement: null,
  stopReason: null,
};

function countReadingIntervals(samples: MotionSample[]): number {
  return Math.floor(getSampledDurationS(samples) / LIVE_READING_INTERVAL_S);
}

export const runSetup = setup({
  types: {} as { input: RunInput; context: RunInput & RunData; events: RunEvent },
  actors: sensorActors,
  delays: { flatCheckTimeout: MINUTE_MS },
  guards: {
    hasSettled: ({ context }) => getSampledDurationS(context.samples) >= SETTLE_DURATION_S,
    isComplete: ({ context }) => getSampledDurationS(context.samples) >= RUN_DURATION_S,
    isFlatOnAverage: ({ context }) => isFlat(getMeanTilt(context.samples)),
    isFlatNow: ({ context }) => context.reading !== null && isFlat(context.reading.tilt),
    exceedsTiltLimit: ({ context }) => exceedsTiltLimit(context.samples),
  },
  actions: {
    clearRun: assign(EMPTY_RUN),
    abortRun: assign((_, stopReason: StopReason) => ({ ...EMPTY_RUN, stopReason })),
    restartSamples: assign({ samples: ({ context }) => context.samples.slice(-1) }),
    updateReading: assign({ reading: ({ context }) => getLiveReading(context.samples) }),
    markTilted: assign({ wasTilted: true }),
    markStartTime: assign({ startedAtMs: ({ context }) => context.getNowMs() }),
    vibrate: ({ context }) => context.motionMeter.vibrate(),

    addSample: enqueueActions(({ context, event, enqueue }) => {
      assertEvent(event, 'sample');
      const samples = context.samples.concat(event.sample);
      enqueue.assign({ samples });
      if (countReadingIntervals(samples) > countReadingIntervals(context.samples)) {
        enqueue.assign({ reading: getLiveReading(samples) });
        enqueue.raise({ type: 'readingUpdated' });
      }
    }),

    createMeasurement: assign({
      measurement: ({ context, event }) => {
        assertEvent(event, 'selectFeeling');
        const result = { ...summarizeMotion(context.samples), feeling: event.feeling };
        return {
          ...result,
          id: context.createId(),
          startedAt: new Date(context.startedAtMs).toISOString(),
          durationS: RUN_DURATION_S,
          adviceKey: getMeasurementAdvice(result).key,
        };
      },
    }),
  },
});
