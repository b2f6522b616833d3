import { createSamples, createSine } from '../../support/motion';
import { createRun, startRun } from '../../support/motion-run';

const FULL_RUN = createSamples({ durationS: 32 });
const PARTIAL_RUN = createSamples({ durationS: 10 });
const RECORDING = { running: 'recording' };
const FAILED = { stopped: 'failed' };

jest.useFakeTimers();

describe('a complete run', () => {
  test.each([5, 50])(
    'a 0.2 Hz sine of 1 m/s² at %i Hz has RMS 0.71 and its true rate',
    (rateHz) => {
      const run = startRun(
        createSamples({ durationS: 32, rateHz, getHeaveMs2: createSine(1, 0.2) }),
      );
      expect(run.selectFeeling('uneasy')).toMatchObject({
        durationS: 30,
        sampleRateHz: rateHz,
        rmsAccelMs2: expect.closeTo(Math.SQRT1_2, 2),
        seaState: 'rough',
        feeling: 'uneasy',
        adviceKey: 'rough.uneasy',
      });
    },
  );

  test.each([
    [0.099, 'calm'],
    [0.101, 'slight'],
    [0.299, 'slight'],
    [0.301, 'moderate'],
    [0.599, 'moderate'],
    [0.601, 'rough'],
    [0.999, 'rough'],
    [1.001, 'very_rough'],
    [1.499, 'very_rough'],
    [1.501, 'storm'],
  ])('an RMS of %f m/s² ends as %s', (rmsMs2, expectedSeaState) => {
    const getHeaveMs2 = createSine(rmsMs2 * Math.SQRT2, 0.2);
    const run = startRun(createSamples({ durationS: 32, getHeaveMs2 }));
    expect(run.selectFeeling('fine').seaState).toBe(expectedSeaState);
  });

  test('leaves the tap on Start out of the result', () => {
    const run = startRun(
      createSamples({ durationS: 32, getHeaveMs2: (timeS) => (timeS < 1.9 ? 5 : 0) }),
    );
    expect(run.selectFeeling('fine').peakG).toBe(0);
  });

  test('works on a sensor clock that counts from boot', () => {
    const run = startRun(FULL_RUN.map((sample) => ({ ...sample, timeS: sample.timeS + 864_000 })));
    expect(run.getState()).toBe('askFeeling');
  });

  test('vibrates only after the last sample', () => {
    const run = startRun(FULL_RUN.slice(0, -1));
    expect(run.vibrate).not.toHaveBeenCalled();
    run.emitSamples(FULL_RUN.slice(-1));
    expect(run.vibrate).toHaveBeenCalledTimes(1);
  });

  test('is dated when recording began, not when the feeling was given', () => {
    jest.setSystemTime(new Date('2027-07-01T05:00Z'));
    const run = startRun(FULL_RUN);
    jest.advanceTimersByTime(600_000);
    expect(run.selectFeeling('fine').startedAt).toBe('2027-07-01T05:00:00.000Z');
  });

  test('takes a corrected feeling', () => {
    const run = startRun(FULL_RUN);
    run.selectFeeling('fine');
    run.actor.send({ type: 'changeFeeling' });
    expect(run.selectFeeling('sick').adviceKey).toBe('calm.sick');
  });
});

describe('leaving a run', () => {
  test.each(['cancel', 'interrupt'])('%s discards it', (type) => {
    const run = startRun(PARTIAL_RUN);
    run.actor.send({ type });
    expect(run.getState()).toEqual({ stopped: 'cancelled' });
    expect(run.getContext()).toMatchObject({ samples: [], measurement: null });
  });

  test('a finished run survives an interruption', () => {
    const run = startRun(FULL_RUN);
    run.actor.send({ type: 'interrupt' });
    expect(run.getState()).toBe('askFeeling');
  });

  test('shaking in a cancelled run does not reach the next one', () => {
    const run = startRun(createSamples({ durationS: 10, getHeaveMs2: createSine(8, 3) }));
    run.actor.send({ type: 'cancel' });
    run.actor.send({ type: 'start' });
    run.emitSamples(FULL_RUN);
    expect(run.selectFeeling('fine').seaState).toBe('calm');
  });

  test.each([
    ['completion', (run) => run.emitSamples(FULL_RUN.slice(PARTIAL_RUN.length))],
    ['cancelling', (run) => run.actor.send({ type: 'cancel' })],
    ['an interruption', (run) => run.actor.send({ type: 'interrupt' })],
    ['a sensor failure', () => jest.advanceTimersByTime(4000)],
    ['unmounting', (run) => run.actor.stop()],
  ])('%s releases the sensor and the wake lock', (_, endRun) => {
    const run = startRun(PARTIAL_RUN);
    expect(run.getHeldResources()).toEqual({ listenerCount: 1, wakeLockCount: 1 });
    endRun(run);
    expect(run.getHeldResources()).toEqual({ listenerCount: 0, wakeLockCount: 0 });
  });
});

describe('a faulty sensor', () => {
  const removeSamples = (startS, endS) =>
    PARTIAL_RUN.filter(({ timeS }) => timeS <= startS || timeS >= endS);

  test('is unavailable when it is missing', () => {
    expect(createRun({ isAvailable: false }).getState()).toEqual({ stopped: 'unavailable' });
  });

  test('is unavailable when it never sends a sample', () => {
    const run = startRun([]);
    jest.advanceTimersByTime(2000);
    expect(run.getState()).toEqual({ stopped: 'unavailable' });
  });

  test.each([
    ['stop at 10 s', PARTIAL_RUN],
    ['are all zero', FULL_RUN.map((sample) => ({ ...sample, z: 0 }))],
    ['are NaN', FULL_RUN.map((sample) => ({ ...sample, z: NaN }))],
    ['repeat one timestamp', FULL_RUN.map((sample) => ({ ...sample, timeS: 5 }))],
  ])('fails the run when samples %s', (_, samples) => {
    const run = startRun(samples);
    jest.advanceTimersByTime(4000);
    expect(run.getState()).toEqual(FAILED);
  });

  test('fails the run after a gap over 1 s', () => {
    expect(startRun(removeSamples(5, 6.02)).getState()).toEqual(FAILED);
  });

  test('continues after a gap of exactly 1 s', () => {
    expect(startRun(removeSamples(5, 6)).getState()).toEqual(RECORDING);
  });
});
