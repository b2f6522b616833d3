import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import {
  type ColorName,
  type Colors,
  CONTROL_BORDER_WIDTH,
  RADIUS,
  SPACE,
  TOUCH_SIZE,
  useTheme,
} from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

const CONTENT_COLORS: Record<Variant, ColorName> = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'error',
  plain: 'action',
};

function getSurfaceStyle(variant: Variant, colors: Colors): ViewStyle {
  return {
    primary: { backgroundColor: colors.action, borderColor: colors.action },
    secondary: { backgroundColor: colors.card, borderColor: colors.outline },
    danger: { backgroundColor: colors.card, borderColor: colors.error },
    plain: { borderColor: 'transparent', minHeight: TOUCH_SIZE.min, minWidth: TOUCH_SIZE.min },
  }[variant];
}

interface ButtonBaseProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  isDisabled?: boolean;
}

interface ButtonProps extends ButtonBaseProps {
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For rows of short choices. */
  isCompact?: boolean;
  /** Read by screen readers after a `label` that is only a symbol. */
  hint?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isBusy,
  isCompact,
  hint,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.padded,
        getSurfaceStyle(variant, colors),
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon glyph={icon} color={color} size={isCompact ? 18 : 22} />}
      <Text
        variant={isCompact ? 'caption' : 'body'}
        color={color}
        isBold
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  isDisabled,
}: ButtonBaseProps & { icon: Glyph }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, getSurfaceStyle(variant, colors)]}
    >
      <Icon glyph={icon} color={CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_SIZE.comfortable,
    minWidth: TOUCH_SIZE.comfortable,
    borderRadius: RADIUS.control,
    borderWidth: CONTROL_BORDER_WIDTH,
  },
  padded: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  compact: { minHeight: 48, minWidth: TOUCH_SIZE.min, paddingHorizontal: SPACE.xs, gap: SPACE.xs },
  label: { flexShrink: 1 },
});
