import { mergeHazards } from '@seasick/core';
import type { LocalDay, Rating } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { ComfortBars } from './comfort-bars';

/** The columns have fixed widths, so that the days line up. The hours behind each row scale fully. */
const MAX_CHART_FONT_SCALE = 1.2;

interface DayRowProps {
  day: LocalDay;
  ratings: Rating[];
  isExpanded: boolean;
  onPress: () => void;
}

export function DayRow({ day, ratings, isExpanded, onPress }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatHazards, formatScore, formatTime } = useFormatter();
  const scores = ratings.flatMap(({ worst }) => worst?.comfort.score ?? []);
  const hazards = mergeHazards(ratings.flatMap((rating) => rating.hazards));
  const range = scores.length > 0 && {
    lowest: formatScore(Math.min(...scores)),
    highest: formatScore(Math.max(...scores)),
  };
  const labelParts = [
    formatTime(day.startMs, 'day'),
    range ? t('plan.week.dayLabel', range) : t('plan.week.noData'),
    range && scores.length < ratings.length && t('plan.week.someNoData'),
    formatHazards(hazards),
  ];

  return (
    <>
      <Touchable
        role="button"
        aria-label={labelParts.filter(Boolean).join('. ')}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[DAY_COLUMNS.row, styles.row]}
      >
        <Text
          variant="caption"
          isBold
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={DAY_COLUMNS.day}
        >
          {formatTime(day.startMs, 'weekday')}
        </Text>
        <View style={DAY_COLUMNS.bars}>
          <ComfortBars ratings={ratings} span={day} />
        </View>
        <Text
          color={hazards.length > 0 ? 'error' : 'text'}
          isBold
          isCentered
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={DAY_COLUMNS.score}
        >
          {range ? range.lowest : '–'}
        </Text>
      </Touchable>
      {isExpanded && hazards.length > 0 && (
        <Text variant="caption" color="error" isBold style={styles.hazards}>
          {formatHazards(hazards)}
        </Text>
      )}
    </>
  );
}

export const DAY_COLUMNS = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Portuguese and Arabic do not abbreviate weekdays.
  day: { width: 66 },
  bars: { flex: 1, flexDirection: 'row' },
  score: { width: 50 },
});

const styles = StyleSheet.create({
  row: { paddingVertical: 1 },
  hazards: { paddingBottom: SPACE.xs },
});
