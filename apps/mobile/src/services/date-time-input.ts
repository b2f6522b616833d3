export const MIN_CLOCK_TIME_MS = Date.UTC(1980, 0, 1);
export const MAX_CLOCK_TIME_MS = Date.UTC(2099, 11, 31, 23, 59);

/** The props of the platform's own control for a date or a time of day. */
export interface DateTimeInputProps {
  /** The part of `clockTimeMs` that the control shows and changes. */
  mode: 'date' | 'time';
  /** For screen readers. */
  label: string;
  /** A calendar date and clock time, encoded as if in UTC so that the device's zone plays no part. */
  clockTimeMs: number;
  onChange: (clockTimeMs: number) => void;
}
