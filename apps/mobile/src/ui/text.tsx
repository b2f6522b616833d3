import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS, useTheme } from './theme';

/** As in the systems' own text styles, text that is already large grows less. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_VARIANTS, number>> = {
  title: 1.5,
  heading: 1.75,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, direction } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        styles[direction],
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

/** A heading below the screen's title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 2 | 3 }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={level === 2 ? 'heading' : 'body'}
      isBold
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  ltr: { fontFamily: FONT_FAMILIES.ltr, writingDirection: 'ltr' },
  rtl: { fontFamily: FONT_FAMILIES.rtl, writingDirection: 'rtl' },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
