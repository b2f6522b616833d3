import { PREDICT_FIELDS } from '@seasick/core';
import {
  getDurationH,
  exceedsForecastHorizon,
  type Passage,
  type Stage,
  STAY_DURATIONS_H,
  sumDistancesM,
} from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { savePassage } from '../../../data/passage-repository';
import { useFormatter } from '../../../i18n/formatter';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { useServices } from '../../../services/services';
import { useBoatInputs } from '../../../services/use-boat-inputs';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { DetailRow } from '../../../ui/detail-row';
import { NumberField } from '../../../ui/number-field';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Stepper } from '../../../ui/stepper';

const DEFAULT_STAY_H = 2;

/** The choices that set a passage's timing, and the distance and duration that follow. */
export function PlanCard({ passage, stages }: { passage: Passage; stages: Stage[] }): ReactNode {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  const { formatDuration, formatQuantity } = useFormatter();
  const { inputs, editField, hasSaveFailed } = useBoatInputs();
  const { mutate, isError } = useDatabaseMutation(['passages'], savePassage);
  const saveStay = (stayH: number | null): void =>
    mutate({ ...passage, stayH, updatedAt: new Date(getNowMs()).toISOString() });

  return (
    <Card>
      <NumberField
        field={PREDICT_FIELDS.speedKn}
        label={t('fields.labels.speedKn')}
        input={inputs.speedKn}
        onChange={(input) => editField('speedKn', input)}
      />
      <Checkbox
        label={t('passage.plan.returnTrip')}
        isChecked={passage.stayH !== null}
        onChange={(isReturn) => saveStay(isReturn ? DEFAULT_STAY_H : null)}
      />
      {passage.stayH !== null && (
        <Stepper
          label={t('passage.plan.stay')}
          values={STAY_DURATIONS_H}
          value={passage.stayH}
          formatValue={formatDuration}
          onChange={saveStay}
        />
      )}
      {(isError || hasSaveFailed) && <SaveFailedBanner />}
      {stages.length === 0 ? (
        <Banner
          tone="info"
          message={t('passage.plan.noSpeed')}
          detail={t('passage.plan.noSpeedDetail')}
        />
      ) : (
        <>
          <DetailRow
            label={t('passage.plan.distance')}
            value={formatQuantity('distance', sumDistancesM(stages))}
          />
          <DetailRow
            label={t('passage.plan.duration')}
            value={formatDuration(getDurationH(stages))}
            explanation={t('passage.plan.noTides')}
          />
        </>
      )}
      {exceedsForecastHorizon(stages) && (
        <Banner
          tone="caution"
          message={t('passage.plan.tooLong')}
          detail={t('passage.plan.tooLongDetail')}
        />
      )}
    </Card>
  );
}
