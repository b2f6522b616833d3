import type { ForecastHour, Outlook } from '../api/responses';
import type { Boat } from '../boat';
import { findHazards, findWeatherHazards, type Hazard } from '../comfort/hazards';
import { type Comfort, predictComfort } from '../comfort/predict-comfort';
import { memoize } from '../memoize';
import { isDaylight } from '../time/daylight';
import { HOUR_MS } from '../time/durations';
import { hasWaves, type Sea } from '../weather';
import type { Stage } from './itinerary';

/** One forecast hour on one stage. Without wave data, `sea` and `comfort` are null. */
export interface StageHour {
  stage: Stage;
  timeMs: number;
  sea: Sea | null;
  comfort: Comfort | null;
  hazards: Hazard[];
  isDaylight: boolean;
}

export interface StageForecast {
  /** False where no hour has waves, as in a harbour or after a failed request. */
  hasWaveData: boolean;
  /** Every forecast hour that is the nearest one at some moment on the stage. */
  listHours: (departureMs: number) => StageHour[];
}

export function createStageForecast(
  stage: Stage,
  outlook: Outlook | undefined,
  boat: Boat,
): StageForecast {
  const forecastHours = outlook?.hours ?? [];
  const forecastByHourIndex = new Map(
    forecastHours.map((hour) => [Date.parse(hour.time) / HOUR_MS, hour]),
  );
  const boatOnCourse = { ...boat, headingDeg: stage.headingDeg };
  // Neighbouring departures share most of their hours.
  const getRatedHour = memoize((hourIndex: number) =>
    rateHour(stage, hourIndex * HOUR_MS, forecastByHourIndex.get(hourIndex), boatOnCourse),
  );

  return {
    hasWaveData: forecastHours.some(hasWaves),
    listHours(departureMs) {
      const departureH = departureMs / HOUR_MS;
      const lastIndex = Math.round(departureH + stage.endH);
      const hours: StageHour[] = [];
      for (let index = Math.round(departureH + stage.startH); index <= lastIndex; index++) {
        hours.push(getRatedHour(index));
      }
      return hours;
    },
  };
}

function rateHour(
  stage: Stage,
  timeMs: number,
  forecast: ForecastHour | undefined,
  boat: Boat,
): StageHour {
  const sea = forecast && hasWaves(forecast) ? forecast : null;
  return {
    stage,
    timeMs,
    sea,
    comfort: sea && predictComfort(sea, boat),
    hazards: sea ? findHazards(sea, boat) : findWeatherHazards(forecast ?? {}),
    isDaylight: isDaylight(stage.position, timeMs),
  };
}
