import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '../ui/theme';
import { StackLayout } from './stack-layout';

export function RootLayout(): ReactNode {
  const { colorScheme, direction } = useTheme();
  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
        <StackLayout />
      </ThemeProvider>
    </LocaleProvider>
  );
}
