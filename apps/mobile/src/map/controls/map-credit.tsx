import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE, useTheme } from '../../ui/theme';

/** The strip is always on screen, so it grows less than other text and leaves room for the map. */
const MAX_CREDIT_FONT_SCALE = 1.3;

export function MapCredit(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      gap="s"
      wraps
      style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.outline }]}
    >
      <Text variant="small" isBold maxFontSizeMultiplier={MAX_CREDIT_FONT_SCALE}>
        {t('map.notForNavigation')}
      </Text>
      <Text
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={MAX_CREDIT_FONT_SCALE}
        style={styles.credit}
      >
        {t('map.credit')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'space-between',
    rowGap: 0,
    borderTopWidth: 1,
    paddingHorizontal: SPACE.m,
    paddingVertical: 2,
  },
  credit: { writingDirection: 'ltr' },
});
