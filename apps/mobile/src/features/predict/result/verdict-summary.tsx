import { getDisplayedVerdict, type Hazard, type Prediction } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Column } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { ScoreRing } from './score-ring';
import { VerdictDrawing } from './verdict-drawing';

/** The same prediction always gets the same joke. */
function selectJoke(jokes: string[], predictionId: string): string | undefined {
  const checksum = [...predictionId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return jokes[checksum % jokes.length];
}

export function VerdictSummary({
  prediction,
  hazards,
}: {
  prediction: Prediction;
  hazards: Hazard[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatHazards, formatScore, formatSpot, formatZonedTime } = useFormatter();
  const { id, score, spot, targetTime } = prediction;
  const hasHazard = hazards.length > 0;
  const verdict = getDisplayedVerdict(prediction.verdict, hazards);
  const verdictLabel = t(`comfort.verdicts.${verdict}`);
  const scoreLabel = t('comfort.scoreLabel', { score: formatScore(score) });

  // VoiceOver keeps only the last announcement, so this one repeats the warnings.
  useAnnouncement([formatHazards(hazards), scoreLabel, verdictLabel].filter(Boolean).join('. '));

  return (
    <Column gap="xs" style={styles.summary}>
      <ScoreRing
        score={score}
        color={hasHazard ? 'outline' : prediction.verdict}
        label={scoreLabel}
      >
        <VerdictDrawing subject={hasHazard ? 'hazard' : prediction.verdict} />
      </ScoreRing>
      <Heading variant="title" isCentered>
        {verdictLabel}
      </Heading>
      <Text testID="verdict-remark" color="secondary" isCentered>
        {hasHazard
          ? t('result.comfortIsNotSafety')
          : selectJoke(t(`result.jokes.${prediction.verdict}`, { returnObjects: true }), id)}
      </Text>
      {spot && (
        <Text variant="caption" color="secondary" isBold isCentered>
          {`${formatSpot(spot)}\n${formatZonedTime(Date.parse(targetTime), 'dayTime')}`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACE.s } });
