import { type EntryTime, isSameClockDay } from '@seasick/core/logbook';
import { useTranslation } from 'react-i18next';

import type { TripSummary } from '../../data/trip-repository';
import { useFormatter } from '../../i18n/formatter';

/** The trip's dates, if it has any, and its entry count. */
export function useTripDescription({ start, end, entryCount }: TripSummary): string[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatDate = ({ time, utcOffsetMin }: EntryTime): string =>
    formatTime(Date.parse(time), 'date', utcOffsetMin);

  const count = t('logbook.trips.entryCount', { count: entryCount });
  if (!start || !end) return [count];
  const dates = isSameClockDay(start, end)
    ? formatDate(start)
    : t('logbook.range', { from: formatDate(start), to: formatDate(end) });
  return [dates, count];
}
