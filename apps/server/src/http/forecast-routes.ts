import { HORIZON_FUTURE_MS, HORIZON_PAST_MS, HOUR_MS } from '@seasick/core';
import {
  apiErrorSchema,
  forecastQuerySchema,
  forecastSchema,
  outlookQuerySchema,
  outlookSchema,
  TIME_OUT_OF_RANGE,
} from '@seasick/core/api';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { ForecastService } from '../forecast/forecast-service';

const CLOCK_SKEW_TOLERANCE_MS = 2 * HOUR_MS;

const ERROR_RESPONSES = {
  400: apiErrorSchema.describe('A parameter is missing, malformed or out of range'),
  429: apiErrorSchema.describe('The client exceeded its rate limit; see Retry-After'),
  503: apiErrorSchema.describe('The provider failed and nothing is cached; see Retry-After'),
};

export function registerForecastRoutes(
  app: FastifyInstance,
  service: ForecastService,
  getNowMs: () => number,
): void {
  const router = app.withTypeProvider<ZodTypeProvider>();

  router.get(
    '/api/forecast',
    {
      // The body fits in one packet.
      compress: false,
      schema: {
        summary: 'Waves and weather at a position, for the hour nearest to `time`',
        querystring: forecastQuerySchema,
        response: { 200: forecastSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ query }, reply) => {
      const { time: timeMs } = query;
      if (isWithinHorizon(timeMs - getNowMs())) return service.getForecast(query, timeMs);
      return reply.code(400).send({
        code: TIME_OUT_OF_RANGE,
        message: 'time must be from 24 hours ago to 7 days ahead',
      });
    },
  );

  router.get(
    '/api/outlook',
    {
      schema: {
        summary: 'Waves and weather at a position, hourly from 24 hours ago to 7 days ahead',
        querystring: outlookQuerySchema,
        response: { 200: outlookSchema, ...ERROR_RESPONSES },
      },
    },
    ({ query }) => service.getOutlook(query, getNowMs()),
  );
}

function isWithinHorizon(leadMs: number): boolean {
  return (
    leadMs >= -HORIZON_PAST_MS - CLOCK_SKEW_TOLERANCE_MS &&
    leadMs <= HORIZON_FUTURE_MS + CLOCK_SKEW_TOLERANCE_MS
  );
}
