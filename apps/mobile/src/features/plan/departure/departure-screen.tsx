import { floorToHour, HORIZON_FUTURE_MS, HOUR_MS } from '@seasick/core';
import {
  canRateItinerary,
  createPassageItinerary,
  getDurationH,
  listExposures,
  rateDepartures,
  rateSegment,
  type Rating,
  sampleRoute,
  type Stage,
} from '@seasick/core/planning';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, useRouteParams } from '../../../services/navigation';
import { useBoat } from '../../../services/preferences';
import { Banner } from '../../../ui/banner';
import { HazardList } from '../../../ui/marine/hazard-list';
import { NotFoundState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import type { ColorName } from '../../../ui/theme';
import { type LoadedPassage, PassageLoader } from '../passage/passage-loader';
import { PassageProvenance } from '../passage/passage-provenance';
import { UnknownPointsBanner } from '../passage/unknown-points-banner';
import { SeasicknessCard } from '../seasickness-card';
import { useWeekHours } from '../week/use-week-hours';
import { DepartureSummary } from './departure-summary';
import { HourlyCard } from './hourly-card';
import { RouteMap } from '../passage/route-map';

export function DepartureScreen(): ReactNode {
  return <PassageLoader Content={LoadedDepartureScreen} />;
}

function LoadedDepartureScreen({ passage, outlooks }: LoadedPassage): ReactNode {
  const { time = '' } = useRouteParams<{ time?: string }>();
  const [boat] = useBoat();
  const { currentHourMs } = useWeekHours();
  const stages = useMemo(
    () => createPassageItinerary(sampleRoute(passage.waypoints), boat.speedKn, passage.stayH),
    [passage, boat.speedKn],
  );
  const departureMs = floorToHour(Date.parse(time));
  const arrivalMs = departureMs + getDurationH(stages) * HOUR_MS;
  // It stays open while the boat is under way. An invalid time is NaN, which fails both comparisons.
  const isCurrent = arrivalMs >= currentHourMs && departureMs <= currentHourMs + HORIZON_FUTURE_MS;
  const [departure] = useMemo(
    () =>
      isCurrent && canRateItinerary(stages)
        ? rateDepartures(stages, outlooks, boat, [departureMs])
        : [],
    [isCurrent, stages, outlooks, boat, departureMs],
  );

  return (
    <Screen title={passage.name} onBack={() => goBack('/passages')}>
      {departure ? (
        <DepartureSections
          passage={passage}
          outlooks={outlooks}
          stages={stages}
          departure={departure}
        />
      ) : (
        <NotFoundState />
      )}
    </Screen>
  );
}

interface DepartureSectionsProps extends LoadedPassage {
  stages: Stage[];
  departure: Rating;
}

function DepartureSections({
  passage,
  outlooks,
  stages,
  departure,
}: DepartureSectionsProps): ReactNode {
  const { t } = useTranslation();
  const [boat] = useBoat();
  const exposures = useMemo(() => listExposures(departure, boat), [departure, boat]);
  return (
    <>
      <HazardList hazards={departure.hazards} />
      <UnknownPointsBanner stages={stages} outlooks={outlooks} />
      {!departure.worst && (
        <Banner
          tone="caution"
          message={t('passage.trip.unknown')}
          detail={t('passage.trip.unknownDetail')}
        />
      )}
      <DepartureSummary
        departure={departure}
        stages={stages}
        isReturnTrip={passage.stayH !== null}
      />
      <RouteMap
        label={t('passage.mapLabel')}
        waypoints={passage.waypoints}
        getColor={(segment) => getSegmentColor(rateSegment(departure, segment))}
      />
      <HourlyCard departure={departure} />
      {departure.worst && (
        <SeasicknessCard
          exposures={exposures}
          formatShare={(share) => t(`passage.trip.sickShare.${share.kind}`, share)}
        />
      )}
      <PassageProvenance outlooks={outlooks} />
    </>
  );
}

/** A hazard overrides the verdict's colour, and null draws a dashed line. */
function getSegmentColor({ worst, hazards }: Rating): ColorName | null {
  if (!worst) return null;
  return hazards.length > 0 ? 'error' : worst.comfort.verdict;
}
