import { FEELINGS } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Heading, Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { RunActor } from '../run/run-machine';
import { FeelingFace } from './feeling-face';

export function FeelingScreen({ actor }: { actor: RunActor }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('measure.feelingPrompt'));
  return (
    <Screen title={t('common.tabs.measure')}>
      <Column gap="m" style={styles.content}>
        <Heading variant="title" isCentered>
          {t('measure.feelingPrompt')}
        </Heading>
        {FEELINGS.map((feeling) => (
          <Touchable
            key={feeling}
            role="button"
            aria-label={t(`measure.feelings.${feeling}`)}
            accessibilityHint={t(`measure.feelingHints.${feeling}`)}
            onPress={() => actor.send({ type: 'selectFeeling', feeling })}
          >
            <Card>
              <Row gap="l">
                <FeelingFace feeling={feeling} />
                <Column fills>
                  <Text variant="heading">{t(`measure.feelings.${feeling}`)}</Text>
                  <Text variant="caption" color="secondary">
                    {t(`measure.feelingHints.${feeling}`)}
                  </Text>
                </Column>
              </Row>
            </Card>
          </Touchable>
        ))}
        <Button
          variant="plain"
          label={t('measure.discard')}
          onPress={() => actor.send({ type: 'dismiss' })}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
