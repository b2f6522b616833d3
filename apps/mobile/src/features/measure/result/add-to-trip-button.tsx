import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/button';

export function AddToTripButton({ measurementId }: { measurementId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('measure.result.addToTrip')}
      onPress={() => router.navigate({ pathname: '/add-to-trip', params: { measurementId } })}
    />
  );
}
