import { MINUTE_MS } from '../time/durations';
import { getUtcOffsetMin } from '../time/utc-offset';

/** In UTF-16 code units: at most 180 bytes of UTF-8, where file systems allow 255. */
const MAX_TITLE_LENGTH = 60;
const FALLBACK_TITLE = 'logbook';
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/**
 * "Paros-Naxos-day-2_2027-07-01.xlsx", dated in the device's zone. Only letters and digits are kept,
 * so the name is valid in any file system, file URI and mail header.
 */
export function createFileName(title: string, nowMs: number, extension: string): string {
  const words = title.slice(0, MAX_TITLE_LENGTH).match(WORD_PATTERN) ?? [FALLBACK_TITLE];
  const localDate = new Date(nowMs + getUtcOffsetMin(nowMs) * MINUTE_MS).toISOString().slice(0, 10);
  return `${words.join('-')}_${localDate}.${extension}`;
}
