import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption" isBold>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.tint, borderColor: colors.outline }]}>
        <View style={{ width: `${percent}%`, backgroundColor: colors.action }} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 12, borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
});
