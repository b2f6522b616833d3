import { type ActorRefFrom, and } from 'xstate';

import { EMPTY_RUN, runSetup } from './run-setup';

/** A run advances on sensor timestamps, so neither the sample rate nor a busy thread changes it. */
export const runMachine = runSetup.createMachine({
  id: 'run',
  context: ({ input }) => ({ ...input, ...EMPTY_RUN }),
  invoke: { src: 'watchAvailability', input: ({ context }) => context.motionMeter },
  initial: 'stopped',
  states: {
    stopped: {
      initial: 'idle',
      on: { start: 'running', sensorUnavailable: '.unavailable' },
      states: {
        idle: { entry: 'clearRun' },
        unavailable: { entry: 'clearRun', on: { sensorAvailable: 'idle' } },
        cancelled: {},
        failed: {},
      },
    },

    running: {
      entry: 'clearRun',
      invoke: [
        { src: 'watchSamples', input: ({ context }) => context.motionMeter },
        { src: 'keepScreenAwake', input: ({ context }) => context.motionMeter },
      ],
      on: {
        sample: { actions: 'addSample' },
        cancel: { target: 'stopped.cancelled', actions: 'clearRun' },
        interrupt: {
          target: 'stopped.cancelled',
          actions: { type: 'abortRun', params: 'interrupted' },
        },
        sensorFailed: {
          target: 'stopped.failed',
          actions: { type: 'abortRun', params: 'sensorFailed' },
        },
        sensorUnavailable: 'stopped.unavailable',
      },
      initial: 'checkingFlat',
      states: {
        checkingFlat: {
          after: {
            flatCheckTimeout: {
              target: '#run.stopped.failed',
              actions: { type: 'abortRun', params: 'neverFlat' },
            },
          },
          initial: 'settling',
          states: {
            settling: {
              entry: 'restartSamples',
              on: {
                readingUpdated: [
                  {
                    guard: and(['hasSettled', 'isFlatOnAverage']),
                    target: '#run.running.recording',
                  },
                  { guard: 'hasSettled', target: 'tilted' },
                ],
              },
            },
            tilted: {
              entry: 'markTilted',
              on: { readingUpdated: { guard: 'isFlatNow', target: 'settling' } },
            },
          },
        },
        recording: {
          entry: ['restartSamples', 'updateReading', 'markStartTime'],
          on: {
            readingUpdated: [
              { guard: 'exceedsTiltLimit', target: 'checkingFlat.tilted' },
              { guard: 'isComplete', target: '#run.askFeeling', actions: 'vibrate' },
            ],
          },
        },
      },
    },

    askFeeling: {
      on: {
        selectFeeling: { target: 'done', actions: 'createMeasurement' },
        dismiss: 'stopped',
      },
    },

    done: {
      initial: 'unsaved',
      on: { dismiss: 'stopped' },
      states: {
        unsaved: { on: { saved: 'saved', changeFeeling: '#run.askFeeling' } },
        saved: { on: { start: '#run.running' } },
      },
    },
  },
});

export type RunActor = ActorRefFrom<typeof runMachine>;
