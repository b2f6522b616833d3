import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../services/navigation';
import { useServices } from '../../services/services';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { CreditsCard } from './credits-card';
import { PrivacyCard } from './privacy-card';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen title={t('settings.about')} onBack={() => goBack('/settings')}>
      <Card>
        <Column>
          <Heading>{t('common.appName')}</Heading>
          <Text color="secondary" selectable>
            {t('about.version', { version: appVersion })}
          </Text>
        </Column>
        <Text>{t('about.promise')}</Text>
        <Text>{t('about.disclaimer')}</Text>
      </Card>
      <PrivacyCard />
      <CreditsCard />
    </Screen>
  );
}
