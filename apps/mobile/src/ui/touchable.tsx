import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE.min, minWidth: TOUCH_SIZE.min, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
