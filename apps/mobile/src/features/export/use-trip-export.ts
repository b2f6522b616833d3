import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSummary } from '../../data/trip-repository';
import { useFormatter } from '../../i18n/formatter';
import { type DatabaseMutation, useDatabaseMutation } from '../../services/database-hooks';
import { useServices } from '../../services/services';
import { useTheme } from '../../ui/theme';
import { exportTrip } from './export-trip';

interface TripExport extends DatabaseMutation<void, void> {
  /** From 0 to 1 while a long export is being built, and otherwise null. */
  progress: number | null;
}

/** Builds the trip's workbook and opens the share sheet with it. */
export function useTripExport(trip: TripSummary): TripExport {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { direction } = useTheme();
  const { fileService, getNowMs } = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  const mutation = useDatabaseMutation([], async (database) => {
    const file = await exportTrip(database, trip, {
      t,
      formatter,
      isRightToLeft: direction === 'rtl',
      nowMs: getNowMs(),
      onProgress: setProgress,
    }).finally(() => setProgress(null));
    await fileService.shareFile(file);
  });

  return { ...mutation, progress };
}
