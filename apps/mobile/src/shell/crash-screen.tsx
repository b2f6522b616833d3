import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/services';
import { useRequiredContext } from '../services/use-required-context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { RestartContext } from './restart-context';

export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const restart = useRequiredContext(RestartContext, 'RestartContext');
  useEffect(() => reportError(error), [reportError, error]);

  return (
    <Screen
      title={t('common.appName')}
      footer={<Button variant="primary" label={t('common.backToStart')} onPress={restart} />}
    >
      <EmptyState
        icon={LifeBuoy}
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
      />
    </Screen>
  );
}
