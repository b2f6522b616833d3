import type { Spot } from '@seasick/core';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoatInputs } from '../../../services/use-boat-inputs';
import { Deferred } from '../../../ui/deferred';
import { Screen } from '../../../ui/screen';
import { useSeaForm } from '../sea-form-context';
import { SpotSection } from '../spot/spot-section';
import { BoatCard } from './boat-card';
import { CalculateFooter } from './calculate-footer';
import { WavesCard } from './waves-card';

interface PredictScreenProps {
  /** Links to the planning screens, which the route supplies. */
  PlanLinks: ComponentType<{ spot: Spot | null }>;
}

export function PredictScreen({ PlanLinks }: PredictScreenProps): ReactNode {
  const { t } = useTranslation();
  const [{ request }] = useSeaForm();
  const boatInputs = useBoatInputs();
  return (
    <Screen title={t('common.tabs.predict')} footer={<CalculateFooter boatInputs={boatInputs} />}>
      <SpotSection />
      <PlanLinks spot={request?.spot ?? null} />
      <WavesCard />
      <Deferred>
        <BoatCard boatInputs={boatInputs} />
      </Deferred>
    </Screen>
  );
}
