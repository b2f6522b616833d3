import { DAY_MS, floorToHour, HOUR_MS } from './durations';

export const HORIZON_PAST_MS = DAY_MS;
export const HORIZON_FUTURE_MS = 7 * DAY_MS;

export const TIME_SHIFTS = ['dayBack', 'hourBack', 'now', 'hourForward', 'dayForward'] as const;
export type TimeShift = (typeof TIME_SHIFTS)[number];

/** Returns null when the result would leave −24 h … +7 days of the current hour. */
export function shiftTargetTime(targetMs: number, shift: TimeShift, nowMs: number): number | null {
  const currentHourMs = floorToHour(nowMs);
  const shiftedMs = {
    dayBack: addLocalDays(targetMs, -1),
    hourBack: targetMs - HOUR_MS,
    now: currentHourMs,
    hourForward: targetMs + HOUR_MS,
    dayForward: addLocalDays(targetMs, 1),
  }[shift];
  const leadMs = shiftedMs - currentHourMs;
  return leadMs >= -HORIZON_PAST_MS && leadMs <= HORIZON_FUTURE_MS ? shiftedMs : null;
}

/** Keeps the local clock time, so a day across a clock change has 23 or 25 hours. */
function addLocalDays(timeMs: number, dayCount: number): number {
  const date = new Date(timeMs);
  return date.setDate(date.getDate() + dayCount);
}
