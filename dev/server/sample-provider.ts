import { DAY_MS, floorToHour, HOUR_MS, type Position, type Weather } from '@seasick/core';
import type { Series } from '@seasick/server/src/forecast/series';
import { ENDPOINTS } from '@seasick/server/src/provider/open-meteo-endpoints';
import type { WeatherProvider } from '@seasick/server/src/provider/provider';

import { getSampleWeather } from './sample-weather';

const PAST_DAY_COUNT = 2;
const HOUR_COUNT = 12 * 24;

export type WeatherFunction = (position: Position, timeMs: number) => Weather;

/** A stand-in provider whose values come from `getWeather`. A call fails if that throws. */
export function createSampleProvider(
  getWeather: WeatherFunction = getSampleWeather,
  getNowMs: () => number = Date.now,
): WeatherProvider {
  return {
    credit: { name: 'Sample data (not a real forecast)', url: null },
    async fetchSeries({ part, position }) {
      const startMs = floorToHour(getNowMs()) - PAST_DAY_COUNT * DAY_MS;
      const hours = Array.from({ length: HOUR_COUNT }, (_, index) =>
        getWeather(position, startMs + index * HOUR_MS),
      );
      const columns: Series['columns'] = Object.fromEntries(
        ENDPOINTS[part].variables.map(({ key }) => [key, hours.map((weather) => weather[key])]),
      );
      const hasWaveData = columns.waveHeightM?.some((height) => height !== null);
      return { startMs, columns, waveCell: hasWaveData ? position : null };
    },
  };
}
