import type { LogEntry } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Row } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { useMeasurement } from '../queries';

/** The score has no comfort color: an entry lacks the boat length that the hazard rules need. */
export function EntryTags({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const { isForecast, score, measurementId } = entry;
  if (!isForecast && score === null && measurementId === null) return null;
  return (
    <Row gap="s" wraps>
      {isForecast && <Tag label={t('logbook.row.forecast')} />}
      {score !== null && <Tag label={t('logbook.row.score', { score: formatScore(score) })} />}
      {measurementId !== null && <MeasurementTag measurementId={measurementId} />}
    </Row>
  );
}

function MeasurementTag({ measurementId }: { measurementId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: measurement } = useMeasurement(measurementId);
  if (!measurement) return null;
  const seaState = t(`measure.seaStates.${measurement.seaState}`);
  return <Tag label={t('logbook.row.measured', { seaState })} />;
}
