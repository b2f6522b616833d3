import type { Credit } from '@seasick/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink } from '../external-link';
import { Text } from '../text';

/** The provider's licence requires this wherever its data is shown. */
export function CreditLink({ credit }: { credit: Credit }): ReactNode {
  const { t } = useTranslation();
  const label = t('forecast.credit', { name: credit.name });
  if (credit.url !== null) return <ExternalLink label={label} url={credit.url} />;
  return (
    <Text variant="caption" color="secondary">
      {label}
    </Text>
  );
}
