import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACE } from './theme';

interface DetailRowProps {
  label: string;
  value: string;
  /** What the value means. */
  explanation?: string;
}

export function DetailRow({ label, value, explanation }: DetailRowProps): ReactNode {
  return (
    <View accessible>
      <View style={styles.line}>
        <Text color="secondary" style={styles.cell}>
          {label}
        </Text>
        <Text isBold style={styles.cell}>
          {value}
        </Text>
      </View>
      {explanation !== undefined && (
        <Text variant="caption" color="secondary">
          {explanation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  cell: { maxWidth: '100%' },
});
