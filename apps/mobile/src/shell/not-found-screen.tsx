import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import { NotFoundState } from '../ui/query-state';
import { Screen } from '../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      footer={
        <Button
          variant="primary"
          label={t('common.backToStart')}
          onPress={() => router.replace('/')}
        />
      }
    >
      <NotFoundState />
    </Screen>
  );
}
