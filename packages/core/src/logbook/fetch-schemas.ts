import { z } from 'zod';

import { creditSchema, utcTimeSchema } from '../api/responses';
import { WEATHER_KEYS } from '../weather';
import type { FetchOrigin } from './records';

export const fetchedFieldsSchema = z.array(z.enum(WEATHER_KEYS));

export const fetchOriginSchema: z.ZodType<FetchOrigin> = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  time: utcTimeSchema,
  credit: creditSchema,
});
