import type { Rating } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, SPACE, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { startsAtNight } from './bar-shapes';
import { RatingBadge } from './rating-badge';

const CELL_WIDTH = 78;

interface HourGridProps {
  ratings: Rating[];
  /** Returns what a tap on the hour does, if anything. */
  getAction?: (rating: Rating) => (() => void) | undefined;
}

/** The text form of `ComfortBars`: each hour with its score. */
export function HourGrid({ ratings, getAction }: HourGridProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatHazards, formatScore, formatTime } = useFormatter();

  function getLabel(rating: Rating): string {
    const { timeMs, worst, hazards } = rating;
    const comfort = worst
      ? t('comfort.scoreLabel', { score: formatScore(worst.comfort.score) })
      : t('plan.week.noData');
    const parts = [
      formatTime(timeMs, 'weekdayTime'),
      comfort,
      formatHazards(hazards),
      startsAtNight(rating) && t('plan.week.night'),
    ];
    return parts.filter(Boolean).join('. ');
  }

  return (
    <Row gap="xs" wraps>
      {ratings.map((rating) => {
        const onPress = getAction?.(rating);
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={rating.timeMs}
            testID="hour"
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={getLabel(rating)}
            onPress={onPress}
            style={[
              styles.cell,
              {
                width: CELL_WIDTH * fontScale,
                backgroundColor: startsAtNight(rating) ? colors.night : colors.background,
              },
            ]}
          >
            <Text variant="caption" isCentered>
              {formatTime(rating.timeMs, 'time')}
            </Text>
            <RatingBadge rating={rating} />
          </Cell>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.s,
    borderRadius: RADIUS.control,
  },
});
