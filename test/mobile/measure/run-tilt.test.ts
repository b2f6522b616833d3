import { createSamples, createSine } from '../../support/motion';
import { startRun } from '../../support/motion-run';

const TILTED = { running: { checkingFlat: 'tilted' } };

const startTiltedRun = (durationS, getTiltDeg) =>
  startRun(createSamples({ durationS, getTiltDeg }));

jest.useFakeTimers();

test('completes at 19.9° of tilt', () => {
  expect(startTiltedRun(32, () => 19.9).getState()).toBe('askFeeling');
});

test.each([20.1, 90, 180])('does not start recording at %f° of tilt', (tiltDeg) => {
  expect(startTiltedRun(32, () => tiltDeg).getState()).toEqual(TILTED);
});

test('returns to the flat check when the boat heels during recording', () => {
  expect(startTiltedRun(20, (timeS) => (timeS > 10 ? 30 : 0)).getState()).toEqual(TILTED);
});

test('does not restart for one roll to 35°', () => {
  const run = startTiltedRun(32, (timeS) => (timeS > 15 && timeS < 18 ? 35 : 0));
  expect(run.getState()).toBe('askFeeling');
});

test('does not restart for steady rolling to 28° on each side', () => {
  expect(startTiltedRun(32, createSine(28, 1 / 8)).getState()).toBe('askFeeling');
});

test('does not complete when the phone is picked up in the last two seconds', () => {
  expect(startTiltedRun(32, (timeS) => (timeS > 30 ? 60 : 0)).getState()).toEqual(TILTED);
});

describe('after the phone is laid flat again at 20 s', () => {
  const getTiltDeg = (timeS) => (timeS > 10 && timeS < 20 ? 60 : 0);

  test('the countdown starts from the beginning', () => {
    expect(startTiltedRun(50, getTiltDeg).getState()).toEqual({ running: 'recording' });
  });

  test('the handling is not in the result', () => {
    expect(startTiltedRun(54, getTiltDeg).selectFeeling('fine').peakG).toBe(0);
  });
});

test('stops after a minute without a flat phone', () => {
  const run = startRun([]);
  for (const sample of createSamples({ durationS: 60, rateHz: 5, getTiltDeg: () => 40 })) {
    run.emitSamples([sample]);
    jest.advanceTimersByTime(200);
  }
  expect(run.getContext().stopReason).toBe('neverFlat');
});
