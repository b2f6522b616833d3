import { TIME_SHIFTS } from '@seasick/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/layout';
import type { SeaForm } from '../sea-form';
import { useSeaForm } from '../sea-form-context';
import { useForecastRequests } from './use-forecast-requests';

export function TimeButtons(): ReactNode {
  const { t } = useTranslation();
  const [form] = useSeaForm();
  const { shiftTime } = useForecastRequests();
  // The refusal shows until the form next changes.
  const [refusedForm, setRefusedForm] = useState<SeaForm | null>(null);

  return (
    <>
      <ButtonRow gap="xs">
        {TIME_SHIFTS.map((shift) => (
          <Button
            key={shift}
            isCompact
            label={t(`forecast.timeShifts.${shift}`)}
            onPress={() => setRefusedForm(shiftTime(shift) ? null : form)}
          />
        ))}
      </ButtonRow>
      {refusedForm === form && <Banner tone="info" message={t('forecast.failures.outOfRange')} />}
    </>
  );
}
