import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { GuideText } from './font/guide-text';

/** Large numbered lines that need no tap, for someone too sick to read an article. */
export function FirstStepsCard({ title, steps }: { title: string; steps: string[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.tint, borderColor: colors.action }]}>
      <GuideText role="heading" aria-level={2} variant="heading" color="action">
        {title}
      </GuideText>
      <Column role="list" aria-label={title} gap="m">
        {steps.map((step, index) => (
          <Row key={step} role="listitem" accessible style={styles.step}>
            <GuideText variant="heading" color="action">
              {index + 1}
            </GuideText>
            <Column fills>
              <GuideText variant="heading">{step}</GuideText>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  step: { alignItems: 'flex-start' },
});
