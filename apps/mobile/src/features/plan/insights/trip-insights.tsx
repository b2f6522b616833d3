import { type Boat, getPredictedSea, type Prediction } from '@seasick/core';
import { type ReactNode, useMemo } from 'react';

import { useOpenResult } from '../../../services/predictions';
import { AdviceCard } from './advice-card';
import { HeadingCard } from './heading-card';
import { TripSeasickness } from './trip-seasickness';

/** The planning sections of Result. */
export function TripInsights({ prediction }: { prediction: Prediction }): ReactNode {
  const openResult = useOpenResult();
  const sea = useMemo(() => getPredictedSea(prediction), [prediction]);
  const tryBoat = (boat: Boat): void => openResult({ ...prediction, boat });
  return (
    <>
      <TripSeasickness sea={sea} boat={prediction.boat} verdict={prediction.verdict} />
      {sea.waveHeightM > 0 && (
        <>
          <AdviceCard sea={sea} boat={prediction.boat} onTry={tryBoat} />
          <HeadingCard sea={sea} boat={prediction.boat} onTry={tryBoat} />
        </>
      )}
    </>
  );
}
