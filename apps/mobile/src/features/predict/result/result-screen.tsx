import { findHazards, getPredictedSea, type Prediction } from '@seasick/core';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, useRouteParams } from '../../../services/navigation';
import { usePrediction } from '../../../services/predictions';
import { useBoat } from '../../../services/preferences';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/layout';
import { HazardList } from '../../../ui/marine/hazard-list';
import { QueryState } from '../../../ui/query-state';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Screen } from '../../../ui/screen';
import { useSeaForm } from '../sea-form-context';
import { InputsCard } from './inputs-card';
import { PhysicsCard } from './physics-card';
import { VerdictSummary } from './verdict-summary';
import { WeatherCard } from './weather-card';

interface ResultScreenProps {
  /** Seasickness and advice for the trip, which the route supplies. */
  Insights: ComponentType<{ prediction: Prediction }>;
}

export function ResultScreen({ Insights }: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const { id = '', unsaved } = useRouteParams<{ id?: string; unsaved?: string }>();
  const query = usePrediction(id);
  const prediction = query.data;
  const header = { title: t('result.title'), onBack: () => goBack('/') };

  if (!prediction) {
    return (
      <Screen {...header}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const hazards = findHazards(getPredictedSea(prediction), prediction.boat);
  return (
    // The key returns to the top when a tried change opens another prediction.
    <Screen key={id} {...header} footer={<ResultActions prediction={prediction} />}>
      <HazardList hazards={hazards} />
      <VerdictSummary prediction={prediction} hazards={hazards} />
      {unsaved !== undefined && <SaveFailedBanner />}
      <Insights prediction={prediction} />
      <WeatherCard prediction={prediction} />
      <InputsCard prediction={prediction} />
      <PhysicsCard prediction={prediction} />
    </Screen>
  );
}

function ResultActions({ prediction }: { prediction: Prediction }): ReactNode {
  const { t } = useTranslation();
  const [, dispatch] = useSeaForm();
  const [, updateBoat] = useBoat();

  function adjustInputs(): void {
    dispatch({ type: 'predictionLoaded', prediction });
    updateBoat(prediction.boat);
    router.dismissTo('/');
  }

  return (
    <ButtonRow>
      <Button label={t('result.adjust')} onPress={adjustInputs} />
      <Button
        variant="primary"
        label={t('result.saveToLogbook')}
        onPress={() =>
          router.navigate({ pathname: '/add-to-trip', params: { predictionId: prediction.id } })
        }
      />
    </ButtonRow>
  );
}
