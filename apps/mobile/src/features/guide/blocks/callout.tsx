import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../../ui/layout';
import { type ColorName, RADIUS, SPACE, useTheme } from '../../../ui/theme';
import { GuideText } from '../font/guide-text';

const TONES = {
  info: { fill: 'tint', content: 'text' },
  caution: { fill: 'banner', content: 'text' },
  danger: { fill: 'error', content: 'onError' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface CalloutProps {
  tone: keyof typeof TONES;
  title: string;
  items: string[];
  note?: string;
}

/** A highlighted list. Unlike `Banner`, it is reading matter and is not announced as an alert. */
export function Callout({ tone, title, items, note }: CalloutProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <Column gap="s" style={[styles.callout, { backgroundColor: colors[fill] }]}>
      <GuideText role="heading" aria-level={3} color={content} isBold>
        {title}
      </GuideText>
      <Column role="list" gap="s">
        {items.map((item) => (
          <Row key={item} role="listitem" gap="s" style={styles.item}>
            <GuideText aria-hidden color={content}>
              •
            </GuideText>
            <Column fills>
              <GuideText color={content}>{item}</GuideText>
            </Column>
          </Row>
        ))}
      </Column>
      {note !== undefined && (
        <GuideText color={content} isBold>
          {note}
        </GuideText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: RADIUS.control, padding: SPACE.m },
  item: { alignItems: 'flex-start' },
});
