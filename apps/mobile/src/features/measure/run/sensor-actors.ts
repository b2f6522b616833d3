import { getMagnitudeG, type MotionSample } from '@seasick/core';
import { type EventObject, fromCallback } from 'xstate';

import type { MotionMeterDevice, MotionSensor } from '../../../services/motion-meter';

export type SensorEvent =
  | { type: 'sample'; sample: MotionSample }
  | { type: 'sensorAvailable' }
  | { type: 'sensorUnavailable' }
  | { type: 'sensorFailed' };

const MAX_SAMPLE_GAP_S = 1;
/** Longer than `MAX_SAMPLE_GAP_S`, because a busy thread can deliver timely samples late. */
const WATCHDOG_INTERVAL_MS = 2000;

/** A faulty sensor sends zeros or repeats a timestamp, and neither may count as calm water. */
function isValidSample(sample: MotionSample, previousTimeS = -Infinity): boolean {
  const magnitudeG = getMagnitudeG(sample);
  return sample.timeS > previousTimeS && Number.isFinite(magnitudeG) && magnitudeG > 0;
}

function watchValidSamples(sensor: MotionSensor, send: (event: SensorEvent) => void): () => void {
  let hasResponded = false;
  let latestTimeS: number | undefined;
  let lastCheckedTimeS: number | undefined;

  const releaseSensor = sensor.watchSamples((sample) => {
    hasResponded = true;
    if (!isValidSample(sample, latestTimeS)) return;
    const gapS = sample.timeS - (latestTimeS ?? sample.timeS);
    latestTimeS = sample.timeS;
    send(gapS > MAX_SAMPLE_GAP_S ? { type: 'sensorFailed' } : { type: 'sample', sample });
  });

  const watchdog = setInterval(() => {
    // A sensor that never responds is the only sign that access to it is denied.
    if (!hasResponded) send({ type: 'sensorUnavailable' });
    else if (latestTimeS === lastCheckedTimeS) send({ type: 'sensorFailed' });
    lastCheckedTimeS = latestTimeS;
  }, WATCHDOG_INTERVAL_MS);

  return () => {
    clearInterval(watchdog);
    releaseSensor();
  };
}

/** Each holds a device resource, which xstate releases on any exit from the invoking state. */
export const sensorActors = {
  watchAvailability: fromCallback<EventObject, MotionMeterDevice>(({ input, sendBack }) =>
    input.sensor.watchAvailability((isAvailable) =>
      sendBack({ type: isAvailable ? 'sensorAvailable' : 'sensorUnavailable' }),
    ),
  ),
  watchSamples: fromCallback<EventObject, MotionMeterDevice>(({ input, sendBack }) =>
    watchValidSamples(input.sensor, sendBack),
  ),
  keepScreenAwake: fromCallback<EventObject, MotionMeterDevice>(({ input }) =>
    input.keepScreenAwake(),
  ),
};
