import type { Position } from '@seasick/core';

/** A cold GPS start without a network takes about half a minute. */
export const LOCATION_TIMEOUT_MS = 30_000;

export type LocationFailure = 'denied' | 'approximate' | 'disabled' | 'timeout' | 'unavailable';

export type LocationResult =
  { ok: true; position: Position } | { ok: false; failure: LocationFailure };

export interface LocationSource {
  /** Asks for permission if needed, then waits up to `LOCATION_TIMEOUT_MS`. Never rejects. */
  getCurrentPosition: () => Promise<LocationResult>;
  /** Opens the system page where a denied permission can be granted, if the platform has one. */
  openSettings?: () => void;
}
