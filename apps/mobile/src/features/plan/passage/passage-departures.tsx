import { getDurationH, rateDepartures, type Rating, type Stage } from '@seasick/core/planning';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoat } from '../../../services/preferences';
import { BestWindows } from '../week/best-windows';
import { useWeekHours } from '../week/use-week-hours';
import { WeekChart } from '../week/week-chart';
import type { LoadedPassage } from './passage-loader';
import { UnknownPointsBanner } from './unknown-points-banner';

export function PassageDepartures({
  passage,
  outlooks,
  stages,
}: LoadedPassage & { stages: Stage[] }): ReactNode {
  const { t } = useTranslation();
  const [boat] = useBoat();
  const { currentHourMs, weekHoursMs } = useWeekHours();
  const departures = useMemo(
    () => rateDepartures(stages, outlooks, boat, weekHoursMs),
    [stages, outlooks, boat, weekHoursMs],
  );

  function openDeparture({ timeMs }: Rating): void {
    router.navigate({
      pathname: '/departure',
      params: { id: passage.id, time: new Date(timeMs).toISOString() },
    });
  }

  return (
    <>
      <UnknownPointsBanner stages={stages} outlooks={outlooks} />
      <BestWindows
        titles={{
          daylight: t('passage.departures.bestDaylight'),
          anyTime: t('passage.departures.best'),
        }}
        departures={departures}
        durationH={getDurationH(stages)}
        onSelect={openDeparture}
      >
        <WeekChart
          title={t('passage.departures.chartTitle')}
          ratings={departures}
          nowMs={currentHourMs}
          getAction={(departure) => () => openDeparture(departure)}
        />
      </BestWindows>
    </>
  );
}
