import { type Language, LANGUAGE_SETTINGS } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { getDirection, LANGUAGE_DETAILS } from '../../i18n/languages';
import { goBack } from '../../services/navigation';
import { useSettings } from '../../services/preferences';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SaveFailedBanner } from '../../ui/save-failed-banner';
import { Screen } from '../../ui/screen';
import { FONT_FAMILIES } from '../../ui/theme';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings, hasSaveFailed] = useSettings();
  return (
    <Screen
      title={t('settings.language')}
      onBack={() => goBack('/settings')}
      footer={hasSaveFailed && <SaveFailedBanner />}
    >
      <ListCard role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGE_SETTINGS.map((language) => (
          <ListRow
            key={language}
            title={
              language === 'system' ? (
                t('settings.systemLanguage')
              ) : (
                <LanguageName language={language} />
              )
            }
            isSelected={language === settings.language}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

/** Each name is set in the font that has its script, whatever language the app is in. */
function LanguageName({ language }: { language: Language }): ReactNode {
  return (
    <Text style={{ fontFamily: FONT_FAMILIES[getDirection(language)] }}>
      {LANGUAGE_DETAILS[language].name}
    </Text>
  );
}
