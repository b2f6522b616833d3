import type { SystemAppearance } from '@seasick/mobile/src/services/services';

export function setSystemAppearance({ theme, backgroundColor, language }: SystemAppearance): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.backgroundColor = backgroundColor;
  root.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
