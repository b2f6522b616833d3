import { PLACE_KINDS, type PositionError } from '@seasick/core/geo';
import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/formatter';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { LoadingState } from '../../ui/query-state';
import { MapFailureBanner } from '../controls/map-failure-banner';
import type { GazetteerPlace } from '../data/gazetteer';

interface PlaceResultsProps {
  search: UseQueryResult<GazetteerPlace[]>;
  /** Why the text is not a position, if it looks like one. Shown when no place matches. */
  positionError: PositionError | null;
  onSelect: (place: GazetteerPlace) => void;
}

export function PlaceResults({ search, positionError, onSelect }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountry, formatPosition } = useFormatter();

  function formatSubtitle(place: GazetteerPlace): string {
    if (place.country === null) return formatPosition(place);
    return [place.region, formatCountry(place.country)]
      .filter(Boolean)
      .join(t('common.listSeparator'));
  }

  if (search.data?.length) {
    return search.data.map((place) => (
      <ListRow
        key={place.id}
        icon={place.kind === PLACE_KINDS.water ? Sailboat : MapPin}
        title={place.name}
        subtitle={formatSubtitle(place)}
        onPress={() => onSelect(place)}
      />
    ));
  }
  if (positionError)
    return <Banner tone="info" message={t(`map.positionErrors.${positionError}`)} />;
  if (search.isError) return <MapFailureBanner onRetry={() => void search.refetch()} />;
  if (search.isFetching) return <LoadingState />;
  return (
    <Banner
      tone="info"
      message={t('map.search.noResults')}
      detail={t('map.search.noResultsHint')}
    />
  );
}
