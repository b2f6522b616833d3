import { GUIDE_FONT_STEPS } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';

interface FontStepButtonsProps {
  step: number;
  onChange: (step: number) => void;
}

export function FontStepButtons({ step, onChange }: FontStepButtonsProps): ReactNode {
  const { t } = useTranslation();

  function selectStep(nextStep: number): void {
    onChange(nextStep);
    AccessibilityInfo.announceForAccessibility(
      t('guide.font.step', { step: nextStep, stepCount: GUIDE_FONT_STEPS.max }),
    );
  }

  return (
    <Row role="group" aria-label={t('guide.font.title')} gap="s">
      <Button
        label={t('guide.font.smaller')}
        hint={t('guide.font.smallerHint')}
        isDisabled={step <= GUIDE_FONT_STEPS.min}
        onPress={() => selectStep(step - 1)}
      />
      <Button
        label={t('guide.font.larger')}
        hint={t('guide.font.largerHint')}
        isDisabled={step >= GUIDE_FONT_STEPS.max}
        onPress={() => selectStep(step + 1)}
      />
    </Row>
  );
}
