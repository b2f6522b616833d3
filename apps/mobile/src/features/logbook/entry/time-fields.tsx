import { formatUtcOffset } from '@seasick/core';
import { getClockTimeMs, setClockTime } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/services';
import { ButtonRow, Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { DraftProps } from './draft-props';

const MODES = ['date', 'time'] as const;

export function TimeFields({ draft, updateDraft }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  return (
    <ButtonRow>
      {MODES.map((mode) => (
        <Column key={mode} gap="xs">
          <Row gap="s">
            <Text variant="caption" isBold>
              {t(`logbook.entry.${mode}`)}
            </Text>
            {mode === 'time' && (
              <Text variant="caption" color="secondary">
                {formatUtcOffset(draft.utcOffsetMin)}
              </Text>
            )}
          </Row>
          <DateTimeInput
            mode={mode}
            label={t(`logbook.entry.${mode}`)}
            clockTimeMs={getClockTimeMs(draft)}
            onChange={(clockTimeMs) =>
              updateDraft((current) => ({ ...current, ...setClockTime(current, clockTimeMs) }))
            }
          />
        </Column>
      ))}
    </ButtonRow>
  );
}
