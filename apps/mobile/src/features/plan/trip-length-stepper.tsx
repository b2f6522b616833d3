import { TRIP_DURATIONS_H } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/formatter';
import { useSettings } from '../../services/preferences';
import { SaveFailedBanner } from '../../ui/save-failed-banner';
import { Stepper } from '../../ui/stepper';

export function TripLengthStepper(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [settings, updateSettings, hasSaveFailed] = useSettings();
  return (
    <>
      <Stepper
        label={t('plan.tripLength')}
        values={TRIP_DURATIONS_H}
        value={settings.tripDurationH}
        formatValue={formatDuration}
        onChange={(tripDurationH) => updateSettings({ tripDurationH })}
      />
      {hasSaveFailed && <SaveFailedBanner />}
    </>
  );
}
