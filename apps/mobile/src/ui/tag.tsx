import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACE, useTheme } from './theme';

export function Tag({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.tint }]}>
      <Text variant="caption" color="action">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { borderRadius: RADIUS.tag, paddingHorizontal: SPACE.s } });
