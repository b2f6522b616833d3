import {
  DAY_MS,
  formatUtcOffset,
  getUtcOffsetMin,
  HOUR_MS,
  MINUTE_MS,
  roundToMinute,
  normalizeDigits,
} from '@seasick/core';

import { type FormatContext, isolateLtr } from './format-context';

const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

const TIME_STYLES = {
  hour: { hour: 'numeric' },
  time: TIME,
  weekday: { weekday: 'short' },
  weekdayTime: { weekday: 'short', ...TIME },
  day: DAY,
  dayTime: { ...DAY, ...TIME },
  date: DATE,
  dateTime: { ...DATE, ...TIME },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type TimeStyle = keyof typeof TIME_STYLES;

export interface TimeFormatter {
  /** The clock time at `utcOffsetMin`, which defaults to the device's offset at that instant. */
  formatTime: (timeMs: number, style: TimeStyle, utcOffsetMin?: number) => string;
  /** The same, followed by the offset: "Thu 1 Jul, 06:00 UTC+1". */
  formatZonedTime: (timeMs: number, style: TimeStyle, utcOffsetMin?: number) => string;
  /** A chart axis label: "06" or "6 AM". */
  formatHourOfDay: (hour: number) => string;
  /** "Fri 15:00–19:00", with a second weekday when the range crosses midnight. */
  formatTimeRange: (startMs: number, endMs: number) => string;
  /** The device's offset at that instant: "UTC+1". */
  formatOffset: (timeMs: number) => string;
  /** "5 minutes ago" */
  formatAge: (ageMs: number) => string;
  /** "2 hours" or "11 h 20 min" */
  formatDuration: (durationH: number) => string;
}

export function createTimeFormatter({
  t,
  locale,
  direction,
  uses24HourClock,
}: FormatContext): TimeFormatter {
  // Constructing an Intl.DateTimeFormat costs far more than using one.
  const formats: Partial<Record<TimeStyle, Intl.DateTimeFormat>> = {};

  function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const clock: Intl.DateTimeFormatOptions = uses24HourClock
      ? { hourCycle: 'h23', hour: '2-digit' }
      : { hourCycle: 'h12' };
    return new Intl.DateTimeFormat(locale, {
      ...options,
      ...(options.hour && clock),
      timeZone: 'UTC',
    });
  }

  function formatTime(
    timeMs: number,
    style: TimeStyle,
    utcOffsetMin = getUtcOffsetMin(timeMs),
  ): string {
    formats[style] ??= createFormat(TIME_STYLES[style]);
    // Hermes has no fixed-offset zones, so the instant is shifted and formatted as UTC.
    const text = formats[style].format(timeMs + utcOffsetMin * MINUTE_MS);
    // Hermes on iOS ignores the locale's `nu-latn`.
    return normalizeDigits(text);
  }

  return {
    formatTime,
    formatZonedTime: (timeMs, style, utcOffsetMin = getUtcOffsetMin(timeMs)) =>
      `${formatTime(timeMs, style, utcOffsetMin)} ${isolateLtr(formatUtcOffset(utcOffsetMin), direction)}`,
    // Intl would append a word in some 24-hour locales: "06 Uhr".
    formatHourOfDay: (hour) =>
      uses24HourClock ? String(hour).padStart(2, '0') : formatTime(hour * HOUR_MS, 'hour', 0),
    formatTimeRange(startMs, exactEndMs) {
      const endMs = roundToMinute(exactEndMs);
      const start = formatTime(startMs, 'weekdayTime');
      const isSameDay = new Date(startMs).toDateString() === new Date(endMs).toDateString();
      // A no-break space keeps "AM" from wrapping onto a line of its own.
      return isSameDay
        ? `${start}–${formatTime(endMs, 'time').replaceAll(' ', '\u00a0')}`
        : `${start} – ${formatTime(endMs, 'weekdayTime')}`;
    },
    formatOffset: (timeMs) => isolateLtr(formatUtcOffset(getUtcOffsetMin(timeMs)), direction),
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('common.age.now');
      if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
    },
    formatDuration(durationH) {
      const totalMinutes = Math.round(durationH * 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (minutes === 0) return t('common.duration.hours', { count: hours });
      return hours === 0
        ? t('common.duration.minutes', { minutes })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },
  };
}
