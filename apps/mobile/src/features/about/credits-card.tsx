import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { ExternalLink } from '../../ui/external-link';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { CREDITS } from './credits';

export function CreditsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('about.credits.title')} icon={ScrollText}>
      {CREDITS.map(({ key, source, license }) => (
        <Column key={key}>
          <Heading level={3}>{t(`about.credits.${key}.title`)}</Heading>
          <Text variant="caption">{t(`about.credits.${key}.text`)}</Text>
          <Row gap="l" wraps style={styles.links}>
            <ExternalLink label={source.name} url={source.url} />
            <ExternalLink
              label={t('about.credits.license', { name: license.name })}
              url={license.url}
            />
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ links: { rowGap: 0 } });
