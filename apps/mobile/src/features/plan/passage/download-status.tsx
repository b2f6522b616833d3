import type { Position } from '@seasick/core';
import type { OutlooksByPosition } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ProgressBar } from '../../../ui/progress-bar';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { PassageProvenance } from './passage-provenance';
import type { OutlookDownload } from './use-outlook-download';

interface DownloadStatusProps {
  download: OutlookDownload;
  outlooks: OutlooksByPosition;
  missingPositions: Position[];
  pointCount: number;
}

export function DownloadStatus({
  download,
  outlooks,
  missingPositions,
  pointCount,
}: DownloadStatusProps): ReactNode {
  const { t } = useTranslation();
  const { progress, failure } = download;

  if (progress) {
    return (
      <Card>
        <ProgressBar
          label={t('passage.fetch.progress', progress)}
          fraction={progress.done / progress.total}
        />
        <Button label={t('common.cancel')} onPress={download.cancel} />
      </Card>
    );
  }

  return (
    <>
      {failure === 'saveFailed' && <SaveFailedBanner />}
      {failure && failure !== 'saveFailed' && (
        <Banner tone="info" message={t(`forecast.failures.${failure}`)} />
      )}
      {missingPositions.length > 0 && (
        <Banner
          tone="caution"
          message={t('passage.fetch.missing', {
            missing: missingPositions.length,
            total: pointCount,
          })}
        >
          <Button
            isCompact
            label={t('passage.fetch.fetchMissing')}
            onPress={() => download.start(missingPositions)}
          />
        </Banner>
      )}
      <PassageProvenance outlooks={outlooks} />
    </>
  );
}
