import { DAY_MS, HOUR_MS } from '@seasick/core';

/** Wave models run every 6 to 12 hours, and global weather models every 6. */
export const REFRESH_AGE_MS = 3 * HOUR_MS;
/** A series that cannot be refreshed is served up to this age, and then deleted. */
export const MAX_AGE_MS = DAY_MS;

export function isFresh(fetchedAtMs: number, nowMs: number): boolean {
  return nowMs - fetchedAtMs < REFRESH_AGE_MS;
}

export function isServable(fetchedAtMs: number, nowMs: number): boolean {
  return nowMs - fetchedAtMs <= MAX_AGE_MS;
}
