import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" style={styles.link} onPress={() => void Linking.openURL(url)}>
      <Text variant="caption" color="action" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
