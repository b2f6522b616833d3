import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export function MapFailureBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="error" message={t('map.loadFailed')}>
      <Button label={t('common.retry')} onPress={onRetry} isCompact />
    </Banner>
  );
}
