import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from './blocks/article';
import { Tip } from './blocks/tip';
import { GuideText } from './font/guide-text';

/** Names of publications and organizations, which are the same in every language. */
const SOURCES = [
  {
    topic: 'causes',
    names: [
      'CDC Yellow Book',
      'NHS',
      'NOAA',
      'American Family Physician 2014',
      'Lawther & Griffin 1988',
      'Golding et al. 2001',
    ],
  },
  {
    topic: 'medicines',
    names: [
      'DailyMed',
      'FDA',
      'Electronic Medicines Compendium',
      'Rote Liste',
      'Farmacotherapeutisch Kompas',
      'pro.medicin.dk',
      'BCFI',
    ],
  },
  {
    topic: 'remedies',
    names: ['EMA', 'Health Canada', 'Grøntved et al. 1988', 'Miller & Muth 2004'],
  },
  { topic: 'care', names: ['IMO', 'Cleveland Clinic', 'UF Health', 'Yachting Monthly'] },
] as const;

export function SourcesArticle(): ReactNode {
  const { t } = useTranslation();
  const text = t('guide.sources', { returnObjects: true });
  return (
    <Article icon={BookOpen} text={text}>
      {SOURCES.map(({ topic, names }) => (
        <Tip key={topic} lead={text.topics[topic]} text={names.join(' · ')} />
      ))}
      <GuideText variant="caption" color="secondary">
        {text.note}
      </GuideText>
    </Article>
  );
}
