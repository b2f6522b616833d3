import { HOUR_MS } from '@seasick/core';
import type { Rating, TripWindow } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { RatingBadge } from './rating-badge';

interface WindowRowProps {
  window: TripWindow;
  durationH: number;
  isProminent?: boolean;
  onSelect: (departure: Rating) => void;
}

export function WindowRow({ window, durationH, isProminent, onSelect }: WindowRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatOffset, formatTimeRange } = useFormatter();
  const { timeMs, worst } = window;
  const timeRange = formatTimeRange(timeMs, timeMs + durationH * HOUR_MS);
  return (
    <ListRow
      title={isProminent ? <Text variant="heading">{timeRange}</Text> : timeRange}
      onPress={() => onSelect(window)}
    >
      <Row gap="s" style={{ marginTop: SPACE.xs }}>
        <RatingBadge rating={window} />
        <Column fills>
          <Text
            variant="caption"
            color="secondary"
          >{`${t(`comfort.verdicts.${worst.comfort.verdict}`)} · ${formatOffset(timeMs)}`}</Text>
        </Column>
      </Row>
    </ListRow>
  );
}
