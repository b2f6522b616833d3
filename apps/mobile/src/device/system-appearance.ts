import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from '../services/services';

export function setSystemAppearance({ theme, backgroundColor }: SystemAppearance): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(backgroundColor);
}
