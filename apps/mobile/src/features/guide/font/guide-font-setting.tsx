import { GUIDE_FONT_STEPS } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../../services/preferences';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Text } from '../../../ui/text';
import { FontStepButtons } from './font-step-buttons';
import { GuideText } from './guide-text';

export function GuideFontSetting(): ReactNode {
  const { t } = useTranslation();
  const [{ guideFontStep }, updateSettings, hasSaveFailed] = useSettings();
  return (
    <Card>
      <Row>
        <Column fills accessible>
          <Text variant="caption" isBold>
            {t('guide.font.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('guide.font.step', { step: guideFontStep, stepCount: GUIDE_FONT_STEPS.max })}
          </Text>
        </Column>
        <FontStepButtons
          step={guideFontStep}
          onChange={(step) => updateSettings({ guideFontStep: step })}
        />
      </Row>
      <GuideText>{t('guide.font.sample')}</GuideText>
      {hasSaveFailed && <SaveFailedBanner />}
    </Card>
  );
}
