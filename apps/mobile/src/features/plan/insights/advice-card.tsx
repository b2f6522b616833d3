import { type Boat, type Comfort, findHazards, type Sea } from '@seasick/core';
import { findUsefulSlowdown, findUsefulTurn, rateTurn } from '@seasick/core/planning';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ScoreBadge } from '../../../ui/marine/score-badge';
import { Text } from '../../../ui/text';

export interface CourseCardProps {
  sea: Sea;
  boat: Boat;
  /** Opens the Result for a changed heading or speed. */
  onTry: (boat: Boat) => void;
}

export function AdviceCard({ sea, boat, onTry }: CourseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDirection, formatHazards, formatQuantity, formatScore } = useFormatter();
  const slowdown = findUsefulSlowdown(sea, boat);
  const turn = findUsefulTurn(sea, boat);
  const wayBack = rateTurn(sea, boat, 180);
  const hasHazard = findHazards(sea, boat).length > 0;

  function formatOutcome({ score, verdict }: Comfort): string {
    return t('plan.advice.outcome', {
      score: formatScore(score),
      verdict: t(`comfort.verdicts.${verdict}`),
    });
  }

  return (
    <Card title={t('plan.advice.title')} icon={Lightbulb}>
      {!slowdown && !turn && (
        <Text>{t(hasHazard ? 'plan.advice.noneWithHazard' : 'plan.advice.none')}</Text>
      )}
      <Column>
        {slowdown && (
          <ListRow
            icon={Gauge}
            title={t('plan.advice.slowDown', {
              speed: formatQuantity('boatSpeed', slowdown.boat.speedKn),
              score: formatScore(slowdown.comfort.score),
            })}
            subtitle={formatOutcome(slowdown.comfort)}
            onPress={() => onTry(slowdown.boat)}
          />
        )}
        {turn && (
          <ListRow
            icon={turn.turnDeg > 0 ? RotateCw : RotateCcw}
            title={t(turn.turnDeg > 0 ? 'plan.advice.turnToStarboard' : 'plan.advice.turnToPort', {
              angle: formatQuantity('direction', Math.abs(turn.turnDeg)),
              score: formatScore(turn.comfort.score),
            })}
            subtitle={formatOutcome(turn.comfort)}
            onPress={() => onTry(turn.boat)}
          />
        )}
        <Divider />
        <ListRow
          icon={Undo}
          title={t('plan.advice.wayBack')}
          subtitle={
            formatHazards(wayBack.hazards) ||
            t('plan.advice.wayBackDetail', { heading: formatDirection(wayBack.boat.headingDeg) })
          }
          trailing={
            <ScoreBadge score={wayBack.comfort.score} hasHazard={wayBack.hazards.length > 0} />
          }
          onPress={() => onTry(wayBack.boat)}
        />
      </Column>
    </Card>
  );
}
