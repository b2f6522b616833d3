import type { Spot } from '@seasick/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/formatter';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';

interface RecentSpotsProps {
  spots: Spot[];
  onSelect: (spot: Spot) => void;
}

export function RecentSpots({ spots, onSelect }: RecentSpotsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPosition, formatSpot } = useFormatter();
  return (
    <>
      <Heading>{t('map.search.recentSpots')}</Heading>
      {spots.map((spot) => (
        <ListRow
          key={`${spot.lat}/${spot.lon}`}
          icon={Clock}
          title={formatSpot(spot)}
          subtitle={spot.placeName === null ? undefined : formatPosition(spot)}
          onPress={() => onSelect(spot)}
        />
      ))}
    </>
  );
}
