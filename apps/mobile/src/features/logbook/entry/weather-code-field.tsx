import type { FieldInput } from '@seasick/core';
import { getWeatherKind } from '@seasick/core/logbook';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { FORWARD_GLYPHS, Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { WeatherIcon } from '../../../ui/marine/weather-icon';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { CONTROL_BORDER_WIDTH, RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { WeatherCodePicker } from './weather-code-picker';

interface WeatherCodeFieldProps {
  label: string;
  input: FieldInput;
  isFetched: boolean;
  onChange: (input: FieldInput) => void;
}

export function WeatherCodeField({
  label,
  input: { value: wmoCode },
  isFetched,
  onChange,
}: WeatherCodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const { formatWeatherCode } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weather = wmoCode === null ? t('logbook.weatherCode.none') : formatWeatherCode(wmoCode);

  function selectCode(value: number | null): void {
    setIsPickerOpen(false);
    if (value !== wmoCode) onChange({ value });
  }

  return (
    <Column gap="xs" role="group">
      <Row gap="s" wraps>
        <Text variant="caption" isBold>
          {label}
        </Text>
        {isFetched && <Tag label={t('fields.fetched')} />}
      </Row>
      <Touchable
        role="button"
        aria-label={t('logbook.weatherCode.button', { weather })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, { backgroundColor: colors.background, borderColor: colors.outline }]}
      >
        <Row gap="s">
          {wmoCode !== null && <WeatherIcon kind={getWeatherKind(wmoCode)} />}
          <Column fills>
            <Text color={wmoCode === null ? 'secondary' : 'text'} isBold={wmoCode !== null}>
              {weather}
            </Text>
          </Column>
          <Icon glyph={FORWARD_GLYPHS[direction]} color="secondary" size={20} />
        </Row>
      </Touchable>
      {wmoCode !== null && (
        <Text variant="caption" color="secondary">
          {t('logbook.weatherCode.code', { code: wmoCode })}
        </Text>
      )}
      {isPickerOpen && (
        <WeatherCodePicker
          selectedCode={wmoCode}
          onSelect={selectCode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_SIZE.comfortable,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: CONTROL_BORDER_WIDTH,
  },
});
