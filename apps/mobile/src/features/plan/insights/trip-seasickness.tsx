import { type Boat, boatMotion, estimateSickPercent, type Sea, type Verdict } from '@seasick/core';
import { findDisagreement, findOwnRecord, type OwnRecord } from '@seasick/core/planning';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../../services/preferences';
import { useMeasurements } from '../../../services/use-measurements';
import { SeasicknessCard } from '../seasickness-card';
import { TripLengthStepper } from '../trip-length-stepper';

export function TripSeasickness({
  sea,
  boat,
  verdict,
}: {
  sea: Sea;
  boat: Boat;
  verdict: Verdict;
}): ReactNode {
  const { t } = useTranslation();
  const [{ tripDurationH }] = useSettings();
  const { data: measurements = [] } = useMeasurements();
  const { sickeningRmsMs2 } = useMemo(() => boatMotion(sea, boat), [sea, boat]);

  const exposures = [{ startH: 0, endH: tripDurationH, sickeningRmsMs2 }];
  const disagreement = findDisagreement(verdict, estimateSickPercent(exposures));
  const ownRecord = findOwnRecord(measurements, sickeningRmsMs2);

  function formatOwnRecord({ feeling, feelingCount, measurementCount }: OwnRecord): string {
    if (measurementCount === 1) return t(`plan.ownRecord.only.${feeling}`);
    return t(`plan.ownRecord.${feeling}`, { count: feelingCount, total: measurementCount });
  }

  return (
    <SeasicknessCard
      exposures={exposures}
      formatShare={(share) =>
        t(`comfort.sickShare.${share.kind}`, { ...share, count: tripDurationH })
      }
      notes={[
        disagreement && t(`plan.seasickness.${disagreement}`),
        ownRecord && formatOwnRecord(ownRecord),
      ].filter((note) => note !== null)}
    >
      <TripLengthStepper />
    </SeasicknessCard>
  );
}
