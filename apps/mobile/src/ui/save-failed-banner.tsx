import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './banner';

export function SaveFailedBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      message={t('common.saveFailed.title')}
      detail={t('common.saveFailed.detail')}
    />
  );
}
