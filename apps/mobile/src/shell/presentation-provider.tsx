import type { Settings } from '@seasick/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';

import { createFormatter, FormatterContext } from '../i18n/formatter';
import { getDirection, resolveLocale } from '../i18n/languages';
import { createTranslator } from '../i18n/translator';
import { type DeviceLocale, useServices } from '../services/services';
import { DirectionView } from '../ui/layout';
import { createTheme, ThemeContext } from '../ui/theme';
import type { LoadedCatalog } from './use-catalog';

interface PresentationProviderProps extends LoadedCatalog {
  settings: Settings;
  deviceLocale: DeviceLocale;
  children?: ReactNode;
}

/** Derives the theme, layout direction, translations and formats from the settings and the device. */
export function PresentationProvider({
  language,
  catalog,
  settings,
  deviceLocale,
  children,
}: PresentationProviderProps): ReactNode {
  const { setSystemAppearance } = useServices();
  const { languageTags, uses24HourClock } = deviceLocale;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const { units, windUnit } = settings;
  const locale = resolveLocale(language, languageTags);
  const direction = getDirection(language);
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;

  const theme = useMemo(() => createTheme(colorScheme, direction), [colorScheme, direction]);
  const translator = useMemo(() => createTranslator(language, catalog), [language, catalog]);
  const formatter = useMemo(
    () =>
      createFormatter({
        t: translator.t,
        locale,
        direction,
        preferences: { units, windUnit },
        uses24HourClock,
      }),
    [translator, locale, direction, units, windUnit, uses24HourClock],
  );

  useEffect(() => {
    setSystemAppearance({
      theme: settings.theme,
      backgroundColor: theme.colors.background,
      language,
    });
  }, [setSystemAppearance, settings.theme, theme, language]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={translator}>
        <FormatterContext value={formatter}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
            {children}
          </DirectionView>
        </FormatterContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
