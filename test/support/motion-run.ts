import { createActor } from 'xstate';

import { runMachine } from '../../apps/mobile/src/features/measure/run/run-machine';
import { createFakeMotionMeter } from './motion';

/** The run machine on a fake device. Its watchdog needs `jest.useFakeTimers()`. */
export function createRun(deviceOptions = {}) {
  const motionMeter = createFakeMotionMeter(deviceOptions);
  const actor = createActor(runMachine, {
    input: { motionMeter, getNowMs: () => Date.now(), createId: () => 'measurement-1' },
  }).start();
  return {
    ...motionMeter,
    actor,
    getState: () => actor.getSnapshot().value,
    getContext: () => actor.getSnapshot().context,
    selectFeeling(feeling) {
      actor.send({ type: 'selectFeeling', feeling });
      return actor.getSnapshot().context.measurement;
    },
  };
}

/** Presses Start, then delivers `samples`. */
export function startRun(samples) {
  const run = createRun();
  run.actor.send({ type: 'start' });
  run.emitSamples(samples);
  return run;
}
