import { type LiveReading, RUN_DURATION_S } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { GMeter } from './g-meter';

export function RecordingProgress({ reading }: { reading: LiveReading }): ReactNode {
  const { t } = useTranslation();
  const remainingS = Math.ceil(RUN_DURATION_S - reading.elapsedS);
  useAnnouncement(t('measure.recording.started'));
  return (
    <>
      <Column accessible role="timer">
        {/* The numerals are already far larger than body text at 200%. */}
        <Text variant="countdown" allowFontScaling={false} isCentered>
          {remainingS}
        </Text>
        <Text color="secondary" isCentered>
          {t('measure.recording.secondsLeft', { count: remainingS })}
        </Text>
      </Column>
      <GMeter magnitudeG={reading.magnitudeG} />
      <Column accessible>
        <Text variant="heading" isCentered>
          {t('measure.recording.lookUp')}
        </Text>
        <Text color="secondary" isCentered>
          {t('measure.recording.buzz')}
        </Text>
      </Column>
    </>
  );
}
