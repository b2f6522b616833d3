import {
  getValidValue,
  isImpossibleSea,
  PREDICT_FIELDS,
  SEA_PRESETS,
  WAVE_KEYS,
} from '@seasick/core';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { NumberField } from '../../../ui/number-field';
import { SegmentedControl } from '../../../ui/segmented-control';
import { useSeaForm } from '../sea-form-context';

const PRESET_NAMES = Object.keys(SEA_PRESETS) as (keyof typeof SEA_PRESETS)[];

export function WavesCard(): ReactNode {
  const { t } = useTranslation();
  const [{ waves, fetchedFields }, dispatch] = useSeaForm();
  const waveHeightM = getValidValue(PREDICT_FIELDS.waveHeightM, waves.waveHeightM);
  const wavePeriodS = getValidValue(PREDICT_FIELDS.wavePeriodS, waves.wavePeriodS);
  const selectedPreset = PRESET_NAMES.find(
    (name) =>
      SEA_PRESETS[name].waveHeightM === waveHeightM &&
      SEA_PRESETS[name].wavePeriodS === wavePeriodS,
  );

  function applyPreset(name: keyof typeof SEA_PRESETS): void {
    const preset = SEA_PRESETS[name];
    dispatch({
      type: 'edited',
      waves: {
        waveHeightM: { value: preset.waveHeightM },
        wavePeriodS: { value: preset.wavePeriodS },
      },
    });
  }

  return (
    <Card title={t('predict.waves')} icon={Waves}>
      {WAVE_KEYS.map((key) => (
        <NumberField
          key={key}
          field={PREDICT_FIELDS[key]}
          label={t(`fields.labels.${key}`)}
          hint={t(`fields.hints.${key}`)}
          input={waves[key]}
          isFetched={fetchedFields.includes(key)}
          onChange={(input) => dispatch({ type: 'edited', waves: { [key]: input } })}
        />
      ))}
      {waveHeightM !== null &&
        wavePeriodS !== null &&
        isImpossibleSea({ waveHeightM, wavePeriodS }) && (
          <Banner
            tone="caution"
            message={t('predict.impossibleSea.title')}
            detail={t('predict.impossibleSea.detail')}
          />
        )}
      <SegmentedControl
        label={t('predict.presetsLabel')}
        values={PRESET_NAMES}
        selected={selectedPreset}
        getLabel={(name) => t(`predict.presets.${name}`)}
        onSelect={applyPreset}
      />
    </Card>
  );
}
