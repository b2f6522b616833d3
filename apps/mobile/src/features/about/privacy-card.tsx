import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

const TOPICS = ['forecasts', 'errors', 'rest'] as const;

export function PrivacyCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('about.privacy.title')} icon={Lock}>
      {TOPICS.map((topic) => (
        <Column key={topic}>
          <Heading level={3}>{t(`about.privacy.${topic}.title`)}</Heading>
          <Text>{t(`about.privacy.${topic}.text`)}</Text>
        </Column>
      ))}
    </Card>
  );
}
