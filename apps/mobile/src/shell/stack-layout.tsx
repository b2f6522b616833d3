import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '../ui/theme';

/** Screens draw their own header, and fade: sliding is unkind to someone who is seasick. */
export function StackLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        animationDuration: 150,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}

/** A link into a tab opens with that tab's first screen behind it. */
export const TAB_STACK_SETTINGS = { anchor: 'index' };
