import { getDisplayUnit, THEME_SETTINGS, UNIT_SYSTEMS, WIND_UNITS } from '@seasick/core';
import { router } from 'expo-router';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_DETAILS } from '../../i18n/languages';
import { useSettings } from '../../services/preferences';
import { Card, ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SaveFailedBanner } from '../../ui/save-failed-banner';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';

const THEME_GLYPHS = { system: Smartphone, light: Sun, dark: Moon };

/** `children` are the sections that other features contribute. */
export function SettingsScreen({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings, hasSaveFailed] = useSettings();
  return (
    <Screen title={t('common.tabs.settings')} footer={hasSaveFailed && <SaveFailedBanner />}>
      <ListCard>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={
            settings.language === 'system'
              ? t('settings.systemLanguage')
              : LANGUAGE_DETAILS[settings.language].name
          }
          onPress={() => router.navigate('/settings/language')}
        />
      </ListCard>
      <Card>
        <SegmentedControl
          label={t('settings.units')}
          values={UNIT_SYSTEMS}
          selected={settings.units}
          getLabel={(units) => t(`settings.unitSystems.${units}`)}
          onSelect={(units) => updateSettings({ units })}
        />
        <SegmentedControl
          label={t('settings.windUnit')}
          values={WIND_UNITS}
          selected={settings.windUnit}
          getLabel={(windUnit) => getDisplayUnit('windSpeed', { ...settings, windUnit }).symbol}
          onSelect={(windUnit) => updateSettings({ windUnit })}
        />
        <SegmentedControl
          label={t('settings.theme')}
          values={THEME_SETTINGS}
          selected={settings.theme}
          getLabel={(theme) => t(`settings.themes.${theme}`)}
          renderPicture={(theme, color) => <Icon glyph={THEME_GLYPHS[theme]} color={color} />}
          onSelect={(theme) => updateSettings({ theme })}
        />
      </Card>
      {children}
      <ListCard>
        <ListRow
          icon={DraftingCompass}
          title={t('model.title')}
          onPress={() => router.navigate('/model')}
        />
        <ListRow
          icon={Info}
          title={t('settings.about')}
          onPress={() => router.navigate('/settings/about')}
        />
      </ListCard>
    </Screen>
  );
}
