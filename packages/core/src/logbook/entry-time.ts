import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getUtcOffsetMin } from '../time/utc-offset';
import type { LogEntry } from './records';

export type EntryTime = Pick<LogEntry, 'time' | 'utcOffsetMin'>;

/** `utcOffsetMin` defaults to the device's offset at `timeMs`. */
export function createEntryTime(timeMs: number, utcOffsetMin = getUtcOffsetMin(timeMs)): EntryTime {
  return { time: new Date(timeMs).toISOString(), utcOffsetMin };
}

/** The date and time that the entry's clock read, encoded as if in UTC. */
export function getClockTimeMs({ time, utcOffsetMin }: EntryTime): number {
  return Date.parse(time) + utcOffsetMin * MINUTE_MS;
}

export function isSameClockDay(first: EntryTime, second: EntryTime): boolean {
  return Math.floor(getClockTimeMs(first) / DAY_MS) === Math.floor(getClockTimeMs(second) / DAY_MS);
}

/**
 * An entry that was written in another zone keeps its offset. One that agrees with the device's
 * zone follows that zone across a daylight saving change.
 */
export function setClockTime(entryTime: EntryTime, clockTimeMs: number): EntryTime {
  const isInDeviceZone = getUtcOffsetMin(Date.parse(entryTime.time)) === entryTime.utcOffsetMin;
  const utcOffsetMin = isInDeviceZone
    ? getUtcOffsetMin(clockTimeMs - entryTime.utcOffsetMin * MINUTE_MS)
    : entryTime.utcOffsetMin;
  return createEntryTime(clockTimeMs - utcOffsetMin * MINUTE_MS, utcOffsetMin);
}
