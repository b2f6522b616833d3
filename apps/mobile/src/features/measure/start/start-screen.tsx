import { useSelector } from '@xstate/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Heading, Text } from '../../../ui/text';
import { ScreenWithHistory } from '../history/screen-with-history';
import type { RunActor } from '../run/run-machine';
import { FlatPhoneDrawing } from './flat-phone-drawing';

export function StartScreen({ actor }: { actor: RunActor }): ReactNode {
  const { t } = useTranslation();
  const isUnavailable = useSelector(actor, (run) => run.matches({ stopped: 'unavailable' }));
  const stopReason = useSelector(actor, (run) => run.context.stopReason);
  const startRun = (): void => actor.send({ type: 'start' });

  return (
    <ScreenWithHistory
      footer={
        <Button
          variant="primary"
          label={t('measure.start')}
          isDisabled={isUnavailable}
          onPress={startRun}
        />
      }
    >
      {isUnavailable && (
        <Banner
          tone="error"
          message={t('measure.unavailable.title')}
          detail={t('measure.unavailable.detail')}
        >
          <Button label={t('common.retry')} isCompact onPress={startRun} />
        </Banner>
      )}
      {stopReason && (
        <Banner
          tone={stopReason === 'sensorFailed' ? 'error' : 'info'}
          message={t(`measure.stopReasons.${stopReason}.title`)}
          detail={t(`measure.stopReasons.${stopReason}.detail`)}
        />
      )}
      <Card>
        <FlatPhoneDrawing />
        <Heading isCentered>{t('measure.instructions.title')}</Heading>
        <Text color="secondary" isCentered>
          {t('measure.instructions.detail')}
        </Text>
      </Card>
    </ScreenWithHistory>
  );
}
