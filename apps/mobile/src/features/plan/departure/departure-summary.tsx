import { getDisplayedVerdict, HOUR_MS, roundToMinute } from '@seasick/core';
import { getDurationH, type Rating, type Stage, type TripWindow } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { useSpotAt } from '../../../map/use-place-lookup';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Column, Divider, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { RatingBadge } from '../week/rating-badge';

interface DepartureSummaryProps {
  departure: Rating;
  stages: Stage[];
  isReturnTrip: boolean;
}

export function DepartureSummary({
  departure,
  stages,
  isReturnTrip,
}: DepartureSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormatter();
  const { timeMs, worst } = departure;
  const outboundStages = isReturnTrip ? stages.slice(0, stages.length / 2) : stages;
  const formatElapsed = (elapsedH: number): string =>
    formatZonedTime(roundToMinute(timeMs + elapsedH * HOUR_MS), 'weekdayTime');

  return (
    <Card>
      {worst && <WorstStretch departure={{ ...departure, worst }} />}
      <DetailRow label={t('passage.trip.departure')} value={formatElapsed(0)} />
      <DetailRow
        label={t('passage.trip.arrival')}
        value={formatElapsed(getDurationH(outboundStages))}
      />
      {isReturnTrip && (
        <DetailRow
          label={t('passage.trip.returnArrival')}
          value={formatElapsed(getDurationH(stages))}
        />
      )}
    </Card>
  );
}

function WorstStretch({ departure }: { departure: TripWindow }): ReactNode {
  const { t } = useTranslation();
  const { formatPosition, formatTime } = useFormatter();
  const { stage, timeMs, comfort } = departure.worst;
  const spot = useSpotAt(stage.position);
  const time = formatTime(timeMs, 'weekdayTime');

  return (
    <>
      <Row>
        <Column fills>
          <Heading>
            {t(`comfort.verdicts.${getDisplayedVerdict(comfort.verdict, departure.hazards)}`)}
          </Heading>
        </Column>
        <RatingBadge rating={departure} />
      </Row>
      <Text>
        {t('passage.trip.worstStretch', {
          time,
          place: spot?.placeName ?? formatPosition(stage.position),
        })}
      </Text>
      <Divider />
    </>
  );
}
