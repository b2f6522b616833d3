import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ENGLISH_CATALOG } from '../../i18n/catalog';
import { isolateLtr } from '../../i18n/format-context';
import { LANGUAGE_DETAILS } from '../../i18n/languages';
import { useTheme } from '../../ui/theme';
import { Callout } from './blocks/callout';

/** The call in the app's language, followed by the English one that is used abroad. */
export function RadioScript(): ReactNode {
  const { t, i18n } = useTranslation();
  const { direction } = useTheme();
  const script = t('guide.relief.help.script', { returnObjects: true });
  const englishScript = ENGLISH_CATALOG.guide.relief.help.script;
  const isEnglish = i18n.language === LANGUAGE_DETAILS.en.defaultLocale;
  return (
    <>
      <Callout tone="info" title={script.title} items={script.lines} note={script.note} />
      {!isEnglish && (
        <Callout
          tone="info"
          title={script.englishTitle}
          items={englishScript.lines.map((line) => isolateLtr(line, direction))}
        />
      )}
    </>
  );
}
