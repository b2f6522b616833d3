import { BOAT_TYPES, getValidValue, PREDICT_FIELDS } from '@seasick/core';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BOAT_KEYS, type BoatInputs } from '../../../services/use-boat-inputs';
import { Card } from '../../../ui/card';
import { NumberField } from '../../../ui/number-field';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { SegmentedControl } from '../../../ui/segmented-control';
import { useSeaForm } from '../sea-form-context';
import { HullDrawing } from './hull-drawing';
import { WaveCompass } from './wave-compass';

export function BoatCard({ boatInputs }: { boatInputs: BoatInputs }): ReactNode {
  const { t } = useTranslation();
  const [{ waves }] = useSeaForm();
  const { boat, inputs, editField, selectType, hasSaveFailed } = boatInputs;
  return (
    <Card title={t('predict.boat')} icon={ShipWheel}>
      <SegmentedControl
        label={t('fields.boatType')}
        values={BOAT_TYPES}
        selected={boat.type}
        getLabel={(type) => t(`fields.boatTypes.${type}`)}
        renderPicture={(type, color) => <HullDrawing type={type} color={color} />}
        onSelect={selectType}
      />
      {BOAT_KEYS.map((key) => (
        <NumberField
          key={key}
          field={PREDICT_FIELDS[key]}
          label={t(`fields.labels.${key}`)}
          hint={t(`fields.hints.${key}`)}
          input={inputs[key]}
          onChange={(input) => editField(key, input)}
        />
      ))}
      {hasSaveFailed && <SaveFailedBanner />}
      <WaveCompass
        headingDeg={getValidValue(PREDICT_FIELDS.headingDeg, inputs.headingDeg)}
        waveFromDeg={getValidValue(PREDICT_FIELDS.waveFromDeg, waves.waveFromDeg)}
      />
    </Card>
  );
}
