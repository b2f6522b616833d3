import { listTrackLegs, type LogEntry } from '@seasick/core/logbook';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSummary } from '../../../data/trip-repository';
import { MapView } from '../../../map/map-view';
import { Text } from '../../../ui/text';
import { PlotsCard } from './plots-card';
import { SummaryCard } from './summary-card';

interface TripOverviewProps {
  trip: TripSummary;
  /** The result of `sampleLogEntries`. */
  sample: LogEntry[];
}

/** Memoized, so that loading another page of entries does not redraw the map. */
export const TripOverview = memo(function TripOverview({
  trip,
  sample,
}: TripOverviewProps): ReactNode {
  const { t } = useTranslation();
  const isComplete = sample.length >= trip.entryCount;
  // Dots on only some of the entries would suggest that there are no others.
  const markedEntries = isComplete ? sample : [...sample.slice(0, 1), ...sample.slice(-1)];
  return (
    <>
      <SummaryCard trip={trip} sample={sample} isComplete={isComplete} />
      <MapView
        isStatic
        label={t('logbook.trip.map')}
        fitTo={sample}
        markers={markedEntries.map((entry) => ({
          id: entry.id,
          position: entry,
          isSelected: entry === sample.at(-1),
        }))}
        lines={listTrackLegs(sample).map(({ from, to }) => ({
          from,
          to,
          color: from.isForecast || to.isForecast ? null : 'action',
        }))}
      />
      <PlotsCard entries={sample} />
      {!isComplete && (
        <Text variant="caption" color="secondary">
          {t('logbook.trip.sampled')}
        </Text>
      )}
    </>
  );
});
