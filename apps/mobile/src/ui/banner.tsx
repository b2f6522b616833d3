import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type ColorName, RADIUS, SPACE, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

const TONES = {
  info: { glyph: Info, fill: 'tint', content: 'text', border: 'outline' },
  success: { glyph: CircleCheck, fill: 'tint', content: 'text', border: 'outline' },
  caution: { glyph: TriangleAlert, fill: 'banner', content: 'text', border: 'outline' },
  error: { glyph: CircleAlert, fill: 'card', content: 'error', border: 'error' },
  danger: { glyph: OctagonAlert, fill: 'error', content: 'onError', border: 'error' },
} satisfies Record<
  string,
  { glyph: Glyph; fill: ColorName; content: ColorName; border: ColorName }
>;

interface BannerProps {
  /** `error` is for a failure of the app; `danger` is reserved for hazards at sea. */
  tone: keyof typeof TONES;
  message: string;
  detail?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Banner({ tone, message, detail, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { glyph, fill, content, border } = TONES[tone];
  useAnnouncement(message);
  return (
    <Column
      gap="m"
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Row role="alert" accessible style={styles.content}>
        <Icon glyph={glyph} color={content} />
        <Column fills>
          <Text color={content} isBold>
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={content}>
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: RADIUS.control, padding: SPACE.m },
  content: { alignItems: 'flex-start' },
});
