import { type ReactNode, useId } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { detectStrayTap } from './double-tap';
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  role: Role;
  style?: StyleProp<ViewStyle>;
}

// iOS has no trait for `tab`, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The base of every control: a role, a thumb-sized target, and pressed and disabled states. */
export function Touchable({ role, style, onPress, ...props }: TouchableProps): ReactNode {
  const controlId = useId();

  function handlePress(event?: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no touch.
    const touch = event?.nativeEvent.changedTouches?.[0];
    if (!touch || !detectStrayTap(touch, controlId)) onPress?.();
  }

  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      onPress={handlePress}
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
