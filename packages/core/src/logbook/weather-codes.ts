export type WeatherKind =
  | 'clear'
  | 'partlyCloudy'
  | 'overcast'
  | 'haze'
  | 'wind'
  | 'funnel'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'snow'
  | 'hail'
  | 'thunder';

const CODE_COUNT = 100;
const COMMON_CODES = [0, 1, 2, 3, 5, 10, 45, 51, 61, 63, 65, 80, 81, 18, 95];

/** Every code of WMO table 4677, with those most often logged at sea first. */
export const WEATHER_CODES = [
  ...new Set([...COMMON_CODES, ...Array.from({ length: CODE_COUNT }, (_, code) => code)]),
];

/** Each kind applies from its code up to the next pair's code. */
// prettier-ignore
const KIND_RANGES: [firstCode: number, kind: WeatherKind][] = [
  [0, 'clear'], [2, 'partlyCloudy'], [3, 'overcast'], [4, 'haze'], [7, 'wind'],
  [10, 'fog'], [13, 'thunder'], [14, 'rain'], [17, 'thunder'], [18, 'wind'], [19, 'funnel'],
  [20, 'drizzle'], [21, 'rain'], [22, 'snow'], [24, 'rain'], [26, 'snow'], [27, 'hail'],
  [28, 'fog'], [29, 'thunder'], [30, 'wind'], [36, 'snow'], [40, 'fog'], [50, 'drizzle'],
  [60, 'rain'], [68, 'snow'], [79, 'hail'], [80, 'rain'], [83, 'snow'], [87, 'hail'],
  [91, 'rain'], [93, 'snow'], [95, 'thunder'],
];

export function getWeatherKind(wmoCode: number): WeatherKind {
  const range = KIND_RANGES.findLast(([firstCode]) => wmoCode >= firstCode);
  return range?.[1] ?? 'clear';
}
