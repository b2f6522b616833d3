import { getWaveSector, wrapDegrees } from '@seasick/core';
import { HEADING_STEP_DEG, rateCourse } from '@seasick/core/planning';
import Compass from 'lucide-react-native/icons/compass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Button, IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, DirectionView, Row } from '../../../ui/layout';
import { ScoreBadge } from '../../../ui/marine/score-badge';
import { Text } from '../../../ui/text';
import { TOUCH_SIZE } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { CourseCardProps } from './advice-card';
import { HeadingDial } from './heading-dial';

export function HeadingCard({ sea, boat, onTry }: CourseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDirection, formatHazards, formatScore } = useFormatter();
  const [headingDeg, setHeadingDeg] = useState(boat.headingDeg);
  const course = rateCourse(sea, { ...boat, headingDeg });
  const isTurned = headingDeg !== boat.headingDeg;
  const hasHazard = course.hazards.length > 0;
  const description = hasHazard
    ? formatHazards(course.hazards)
    : t(`comfort.waveSectors.${getWaveSector(sea.waveFromDeg, headingDeg)}`);
  const scoreLabel = t('comfort.scoreLabel', { score: formatScore(course.comfort.score) });
  useAnnouncement(
    isTurned ? `${formatDirection(headingDeg)}. ${scoreLabel}. ${description}` : undefined,
  );

  const turnBy = (turnDeg: number): void => setHeadingDeg(wrapDegrees(headingDeg + turnDeg));

  return (
    <Card title={t('plan.dial.title')} icon={Compass}>
      <HeadingDial sea={sea} boat={boat} headingDeg={headingDeg} onTurn={setHeadingDeg} />
      {/* Port stays on the left in every language. */}
      <DirectionView direction="ltr">
        <Row gap="xs">
          <IconButton
            icon={RotateCcw}
            label={t('plan.dial.turnToPort')}
            onPress={() => turnBy(-HEADING_STEP_DEG)}
          />
          <Column fills>
            <Text testID="dial-heading" variant="heading" isCentered maxFontSizeMultiplier={1.2}>
              {formatDirection(headingDeg)}
            </Text>
          </Column>
          <IconButton
            icon={RotateCw}
            label={t('plan.dial.turnToStarboard')}
            onPress={() => turnBy(HEADING_STEP_DEG)}
          />
        </Row>
      </DirectionView>
      <Row testID="dial-readout" style={{ minHeight: TOUCH_SIZE.min }}>
        <ScoreBadge score={course.comfort.score} hasHazard={hasHazard} />
        <Column fills>
          <Text variant="caption" color={hasHazard ? 'error' : 'text'} isBold>
            {description}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('plan.dial.apply')}
        isDisabled={!isTurned}
        onPress={() => onTry(course.boat)}
      />
    </Card>
  );
}
