import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useFormatter } from '../i18n/formatter';
import {
  type DateTimeInputProps,
  MAX_CLOCK_TIME_MS,
  MIN_CLOCK_TIME_MS,
} from '../services/date-time-input';
import { Button } from '../ui/button';
import { TOUCH_SIZE, useTheme } from '../ui/theme';

/** iOS has an inline control. Android has only dialogs, which a button opens. */
export function DateTimeInput({
  mode,
  label,
  clockTimeMs,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { formatTime } = useFormatter();
  const pickerProps = {
    mode,
    value: new Date(clockTimeMs),
    timeZoneName: 'UTC',
    minimumDate: new Date(MIN_CLOCK_TIME_MS),
    maximumDate: new Date(MAX_CLOCK_TIME_MS),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        icon={mode === 'date' ? Calendar : Clock}
        label={formatTime(clockTimeMs, mode, 0)}
        hint={label}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.action}
      themeVariant={colorScheme}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: TOUCH_SIZE.min },
});
