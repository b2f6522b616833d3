import { LOG_FIELD_KEYS, type LogFieldKey } from '@seasick/core';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../ui/card';
import type { DraftProps } from './draft-props';
import { ReadingField } from './reading-field';

/** A section holds the fields of `LOG_FIELDS` from its `firstKey` up to the next section's. */
const SECTIONS = [
  { name: 'waves', icon: Waves, firstKey: 'waveHeightM' },
  { name: 'wind', icon: Wind, firstKey: 'windSpeedMs' },
  { name: 'seaAndSky', icon: Thermometer, firstKey: 'seaTempC' },
  { name: 'boat', icon: Sailboat, firstKey: 'headingDeg' },
] as const;

const START_INDEXES = SECTIONS.map(({ firstKey }) => LOG_FIELD_KEYS.indexOf(firstKey));

export function ReadingCards({ draft, updateDraft }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const fetchedKeys: LogFieldKey[] = draft.fetchedFields;
  return SECTIONS.map(({ name, icon }, index) => (
    <Card key={name} title={t(`logbook.entry.sections.${name}`)} icon={icon}>
      {LOG_FIELD_KEYS.slice(START_INDEXES[index], START_INDEXES[index + 1]).map((key) => (
        <ReadingField
          key={key}
          fieldKey={key}
          input={draft.inputs[key]}
          isFetched={fetchedKeys.includes(key)}
          updateDraft={updateDraft}
        />
      ))}
    </Card>
  ));
}
