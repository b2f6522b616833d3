import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { SPACE, useTheme } from './theme';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // On phones, ActivityIndicator ignores `aria-label`.
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
    </View>
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}

/** What a screen shows while its query has no data: it is loading, it failed, or the record is gone. */
export function QueryState({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <LoadingState />;
  if (query.isSuccess) return <NotFoundState />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
});
