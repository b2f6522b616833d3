import type { Position } from '@seasick/core';
import { useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';

import { savePassageOutlook } from '../../../data/passage-outlook-repository';
import { getQueryKey, useDatabase } from '../../../services/database-hooks';
import { ForecastError, type ForecastFailure } from '../../../services/forecasts';
import { useServices } from '../../../services/services';
import { fetchOutlook } from '../fetch-outlook';

const MAX_CONCURRENT_REQUESTS = 3;

type DownloadFailure = ForecastFailure | 'saveFailed';

export interface OutlookDownload {
  /** Null while no download is running. */
  progress: { done: number; total: number } | null;
  /** The first failure of the last download. */
  failure: DownloadFailure | null;
  start: (positions: Position[]) => void;
  cancel: () => void;
}

/** Each outlook is stored as it arrives, so neither a failure nor Cancel loses the others. */
export function useOutlookDownload(passageId: string): OutlookDownload {
  const { outlookSource, reportError } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<OutlookDownload['progress']>(null);
  const [failure, setFailure] = useState<DownloadFailure | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const refreshOutlooks = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: getQueryKey(['outlooks', passageId]) });

  async function downloadOutlook(position: Position): Promise<DownloadFailure | null> {
    try {
      const outlook = await fetchOutlook(outlookSource, position);
      await savePassageOutlook(database, passageId, position, outlook);
      return null;
    } catch (error) {
      if (error instanceof ForecastError) return error.failure;
      reportError(error);
      return 'saveFailed';
    }
  }

  async function downloadOutlooks(positions: Position[], signal: AbortSignal): Promise<void> {
    let doneCount = 0;
    setFailure(null);
    setProgress({ done: 0, total: positions.length });
    const failures = await pLimit(MAX_CONCURRENT_REQUESTS).map(positions, async (position) => {
      const outcome = signal.aborted ? null : await downloadOutlook(position);
      doneCount += 1;
      if (!signal.aborted) setProgress({ done: doneCount, total: positions.length });
      return outcome;
    });
    await refreshOutlooks();
    if (signal.aborted) return;
    setFailure(failures.find((outcome) => outcome !== null) ?? null);
    setProgress(null);
  }

  return {
    progress,
    failure,
    start(positions) {
      controller.current?.abort();
      controller.current = new AbortController();
      void downloadOutlooks(positions, controller.current.signal);
    },
    cancel() {
      controller.current?.abort();
      setProgress(null);
      void refreshOutlooks();
    },
  };
}
