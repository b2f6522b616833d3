import {
  apiErrorSchema,
  type Forecast,
  forecastSchema,
  type Outlook,
  outlookSchema,
  TIME_OUT_OF_RANGE,
} from '@seasick/core/api';

import { ForecastError } from '../services/forecasts';

export function parseForecast(status: number, body: unknown): Forecast {
  return requireData(status, body, forecastSchema.safeParse(body).data);
}

export function parseOutlook(status: number, body: unknown): Outlook {
  return requireData(status, body, outlookSchema.safeParse(body).data);
}

/** Any body that is not ours, such as a Wi-Fi sign-in page, counts as unavailable. */
function requireData<Data>(status: number, body: unknown, data: Data | undefined): Data {
  if (status === 200 && data !== undefined) return data;
  const isOutOfRange = apiErrorSchema.safeParse(body).data?.code === TIME_OUT_OF_RANGE;
  throw new ForecastError(isOutOfRange ? 'outOfRange' : 'unavailable');
}
