import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { TickRing } from './marine/compass-marks';
import { Heading, Text } from './text';
import { SPACE, useTheme } from './theme';

const ROSE_SIZE = 128;

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="m" style={styles.container}>
      <View aria-hidden style={styles.rose}>
        <Svg viewBox="-64 -64 128 128" style={StyleSheet.absoluteFill}>
          <TickRing radius={58} />
          <Circle r={49} fill={colors.tint} stroke={colors.outline} />
        </Svg>
        <View>
          <Icon glyph={icon} color="action" size={48} />
        </View>
      </View>
      <Heading isCentered>{title}</Heading>
      <Text color="secondary" isCentered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.l,
  },
  rose: {
    width: ROSE_SIZE,
    height: ROSE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
