import {
  type DateTimeInputProps,
  MAX_CLOCK_TIME_MS,
  MIN_CLOCK_TIME_MS,
} from '@seasick/mobile/src/services/date-time-input';
import {
  CONTROL_BORDER_WIDTH,
  RADIUS,
  SPACE,
  TEXT_VARIANTS,
  TOUCH_SIZE,
  useTheme,
} from '@seasick/mobile/src/ui/theme';
import { type ChangeEvent, type ReactNode, useState } from 'react';

/** The values of an HTML date input and time input. */
function formatInputValues(clockTimeMs: number): { date: string; time: string } {
  const isoTime = new Date(clockTimeMs).toISOString();
  return { date: isoTime.slice(0, 10), time: isoTime.slice(11, 16) };
}

export function DateTimeInput({
  mode,
  label,
  clockTimeMs,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { colors, colorScheme, fontFamily } = useTheme();
  // A half-typed value, such as the year 0020, stays in the input without being reported.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);
  const values = formatInputValues(clockTimeMs);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setIncompleteValue(target.validity.valid ? null : target.value);
    if (!target.validity.valid) return;
    const edited = { ...values, [mode]: target.value };
    onChange(Date.parse(`${edited.date}T${edited.time}Z`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      {...(mode === 'date' && {
        min: formatInputValues(MIN_CLOCK_TIME_MS).date,
        max: formatInputValues(MAX_CLOCK_TIME_MS).date,
      })}
      value={incompleteValue ?? values[mode]}
      onChange={handleChange}
      onBlur={() => setIncompleteValue(null)}
      style={{
        boxSizing: 'border-box',
        minHeight: TOUCH_SIZE.comfortable,
        paddingInline: SPACE.m,
        border: `${CONTROL_BORDER_WIDTH}px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        backgroundColor: colors.background,
        color: colors.text,
        colorScheme,
        fontFamily,
        fontSize: TEXT_VARIANTS.body.fontSize,
      }}
    />
  );
}
