import { type ErrorBoundaryProps, router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/services';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { reportError } = useServices();
  useEffect(() => reportError(error), [reportError, error]);

  async function returnToStart(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <Button
          variant="primary"
          label={t('common.backToStart')}
          onPress={() => void returnToStart()}
        />
      }
    >
      <EmptyState
        icon={LifeBuoy}
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
      />
    </Screen>
  );
}
