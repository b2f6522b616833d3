import { findForecast, getPositionKey, hasWaves, type Spot, WAVE_KEYS } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import {
  createSpotItinerary,
  isExpired,
  rateDepartures,
  rateFirstHour,
  type Rating,
} from '@seasick/core/planning';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { useOpenResult } from '../../../services/predictions';
import { useBoat, useSettings } from '../../../services/preferences';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { ForecastProvenance } from '../../../ui/marine/forecast-provenance';
import { Text } from '../../../ui/text';
import { TripLengthStepper } from '../trip-length-stepper';
import { BestWindows } from '../week/best-windows';
import { useWeekHours } from '../week/use-week-hours';
import { WeekChart } from '../week/week-chart';

export function SpotWeek({ spot, outlook }: { spot: Spot; outlook: Outlook }): ReactNode {
  const { t } = useTranslation();
  const { formatDirection, formatQuantity, formatSpot } = useFormatter();
  const [boat] = useBoat();
  const [{ tripDurationH }] = useSettings();
  const { currentHourMs, weekHoursMs } = useWeekHours();
  const openResult = useOpenResult();

  const { hours, trips } = useMemo(() => {
    const stages = createSpotItinerary(spot, boat.headingDeg, tripDurationH);
    const departures = rateDepartures(
      stages,
      { [getPositionKey(spot)]: outlook },
      boat,
      weekHoursMs,
    );
    return { hours: departures.map(rateFirstHour), trips: departures };
  }, [spot, outlook, boat, weekHoursMs, tripDurationH]);

  function openHour({ timeMs }: Rating): void {
    const forecast = findForecast(outlook, timeMs);
    if (!forecast || !hasWaves(forecast)) return;
    const { waveHeightM, wavePeriodS, waveFromDeg, time } = forecast;
    openResult({
      waveHeightM,
      wavePeriodS,
      waveFromDeg,
      targetTime: time,
      spot,
      boat,
      forecast,
      fetchedFields: [...WAVE_KEYS],
    });
  }

  if (isExpired(outlook, currentHourMs)) {
    return (
      <EmptyState
        icon={CalendarX}
        title={t('plan.week.expired')}
        message={t('plan.week.expiredDetail')}
      />
    );
  }
  if (!outlook.hours.some(hasWaves)) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('forecast.failures.noWaves')}
        message={t('forecast.noWavesHint')}
      />
    );
  }

  return (
    <>
      <Column>
        <Text isBold>{formatSpot(spot)}</Text>
        <Text variant="caption" color="secondary">
          {t('plan.boatSummary', {
            type: t(`fields.boatTypes.${boat.type}`),
            length: formatQuantity('length', boat.lengthM),
            speed: formatQuantity('boatSpeed', boat.speedKn),
            heading: formatDirection(boat.headingDeg),
          })}
        </Text>
        <ForecastProvenance source={outlook} pin={spot} />
      </Column>
      <BestWindows
        titles={{ daylight: t('plan.week.bestDaylightWindow'), anyTime: t('plan.week.bestWindow') }}
        departures={trips}
        durationH={tripDurationH}
        onSelect={openHour}
        durationControl={<TripLengthStepper />}
      >
        <WeekChart
          title={t('plan.week.chartTitle')}
          ratings={hours}
          nowMs={currentHourMs}
          getAction={(hour) => (hour.worst ? () => openHour(hour) : undefined)}
        />
      </BestWindows>
    </>
  );
}
