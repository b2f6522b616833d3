import { type LiveReading, RUN_DURATION_S } from '@seasick/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { GMeter } from './g-meter';

export function RecordingProgress({ reading }: { reading: LiveReading }): ReactNode {
  return (
    <>
      <Countdown remainingS={Math.ceil(RUN_DURATION_S - reading.elapsedS)} />
      <GMeter magnitudeG={reading.magnitudeG} />
      <HorizonHint />
    </>
  );
}

const Countdown = memo(function Countdown({ remainingS }: { remainingS: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="timer">
      {/* The numerals are already far larger than body text at 200%. */}
      <Text variant="countdown" allowFontScaling={false} isCentered>
        {remainingS}
      </Text>
      <Text color="secondary" isCentered>
        {t('measure.recording.secondsLeft', { count: remainingS })}
      </Text>
    </Column>
  );
});

const HorizonHint = memo(function HorizonHint(): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('measure.recording.started'));
  return (
    <Column accessible>
      <Text variant="heading" isCentered>
        {t('measure.recording.lookUp')}
      </Text>
      <Text color="secondary" isCentered>
        {t('measure.recording.buzz')}
      </Text>
    </Column>
  );
});
