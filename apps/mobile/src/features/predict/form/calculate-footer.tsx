import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useOpenResult } from '../../../services/predictions';
import { useServices } from '../../../services/services';
import type { BoatInputs } from '../../../services/use-boat-inputs';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { MAX_PINNED_FONT_SCALE } from '../../../ui/theme';
import { useSeaForm } from '../sea-form-context';
import { validateForm } from './validate-form';

export function CalculateFooter({ boatInputs }: { boatInputs: BoatInputs }): ReactNode {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  const [{ waves, request, forecast, fetchedFields }] = useSeaForm();
  const openResult = useOpenResult();
  const validation = validateForm({ ...waves, ...boatInputs.inputs });

  function submitForm(): void {
    if (validation.status !== 'valid') return;
    const { lengthM, speedKn, headingDeg, ...waveValues } = validation.values;
    Keyboard.dismiss();
    openResult({
      ...waveValues,
      boat: { type: boatInputs.boat.type, lengthM, speedKn, headingDeg },
      spot: request?.spot ?? null,
      targetTime: new Date(request?.timeMs ?? getNowMs()).toISOString(),
      forecast,
      fetchedFields,
    });
  }

  return (
    <>
      {validation.status !== 'valid' && (
        <Text
          variant="caption"
          color={validation.status === 'invalidFields' ? 'error' : 'secondary'}
          isCentered
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {t(`predict.${validation.status}`, {
            fields: validation.keys
              .map((key) => t(`fields.labels.${key}`))
              .join(t('common.listSeparator')),
          })}
        </Text>
      )}
      <Button
        variant="primary"
        label={t('predict.calculate')}
        isDisabled={validation.status !== 'valid'}
        onPress={submitForm}
      />
    </>
  );
}
