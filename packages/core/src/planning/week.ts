import type { Outlook } from '../api/responses';
import { floorToHour, HOUR_MS } from '../time/durations';

/** From local midnight to local midnight: 23 or 25 hours across a clock change. */
export interface LocalDay {
  startMs: number;
  endMs: number;
}

const DAY_COUNT = 7;

/** Today and the six days after it, in the device's zone. */
export function listWeekDays(nowMs: number): LocalDay[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => ({
    startMs: getLocalMidnightMs(nowMs, index),
    endMs: getLocalMidnightMs(nowMs, index + 1),
  }));
}

/** Every hour from the current one to the end of the week. Earlier hours have expired. */
export function listWeekHours(nowMs: number): number[] {
  const firstHourMs = floorToHour(nowMs);
  const hourCount = Math.ceil((getLocalMidnightMs(nowMs, DAY_COUNT) - firstHourMs) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => firstHourMs + index * HOUR_MS);
}

export function isExpired(outlook: Outlook, nowMs: number): boolean {
  return outlook.hours.every(({ time }) => Date.parse(time) < floorToHour(nowMs));
}

function getLocalMidnightMs(nowMs: number, dayOffset: number): number {
  const now = new Date(nowMs);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset).getTime();
}
