import { useSelector } from '@xstate/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { FlatCheck } from './flat-check';
import { RecordingProgress } from './recording-progress';
import type { RunActor } from './run-machine';

export function RunScreen({ actor }: { actor: RunActor }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.tabs.measure')}
      footer={<Button label={t('common.cancel')} onPress={() => actor.send({ type: 'cancel' })} />}
    >
      <Column gap="xl" style={styles.content}>
        <LivePanel actor={actor} />
      </Column>
    </Screen>
  );
}

/** The only subscriber to the live reading, so that the rest of the screen does not re-render. */
function LivePanel({ actor }: { actor: RunActor }): ReactNode {
  const reading = useSelector(actor, (run) => run.context.reading);
  const wasTilted = useSelector(actor, (run) => run.context.wasTilted);
  const isRecording = useSelector(actor, (run) => run.matches({ running: 'recording' }));

  if (isRecording && reading) return <RecordingProgress reading={reading} />;
  return <FlatCheck tilt={reading?.tilt} wasTilted={wasTilted} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
