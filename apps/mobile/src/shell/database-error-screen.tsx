import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NewerSchemaError } from '../data/migrate';
import { DatabaseInUseError } from '../data/sql-connection';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

function getCause(error: unknown): 'newer' | 'inUse' | 'unreadable' {
  if (error instanceof NewerSchemaError) return 'newer';
  return error instanceof DatabaseInUseError ? 'inUse' : 'unreadable';
}

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider>
      <Screen
        title={t('common.appName')}
        footer={<Button variant="primary" label={t('common.retry')} onPress={onRetry} />}
      >
        <EmptyState
          icon={DatabaseZap}
          title={t('common.databaseFailed.title')}
          message={t(`common.databaseFailed.${getCause(error)}`)}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
