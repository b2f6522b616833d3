import { z } from 'zod';

import { WEATHER_KEYS, type WeatherKey } from '../weather';

/** Not `z.string().datetime()`, which compiles its pattern for every value and makes seconds optional. */
export const utcTimeSchema = z
  .string()
  .regex(z.datetimeRegex({}))
  .regex(/T\d\d:\d\d:\d\d/)
  .describe('ISO 8601 in UTC');

const readingSchema = z.number().finite().nullable();
const weatherShape = Object.fromEntries(WEATHER_KEYS.map((key) => [key, readingSchema])) as Record<
  WeatherKey,
  typeof readingSchema
>;

const forecastHourSchema = z.object({ time: utcTimeSchema, ...weatherShape });
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const creditSchema = z.object({
  /** Shown as "Weather data by <name>". */
  name: z.string(),
  url: z
    .string()
    .url()
    .regex(/^https?:\/\/[!-~]+$/i)
    .nullable(),
});
export type Credit = z.infer<typeof creditSchema>;

const provenanceShape = {
  credit: creditSchema,
  /** When the server fetched the data from its provider. */
  fetchedAt: utcTimeSchema,
  /** The centre of the wave model's cell, which near a coast can be far from the request. */
  waveCell: z.object({ lat: z.number().finite(), lon: z.number().finite() }).nullable(),
  /** The provider calls that failed. Their fields are null because they are unknown, not absent. */
  unavailable: z.array(z.enum(['marine', 'atmosphere'])),
};

export const forecastSchema = forecastHourSchema.extend(provenanceShape);
export type Forecast = z.infer<typeof forecastSchema>;

export const outlookSchema = z.object({ hours: z.array(forecastHourSchema), ...provenanceShape });
export type Outlook = z.infer<typeof outlookSchema>;
