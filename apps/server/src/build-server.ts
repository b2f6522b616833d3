import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { HOUR_MS, MINUTE_MS } from '@seasick/core';
import Fastify, { LogController, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { Registry } from 'prom-client';

import { openDatabase } from './database/database';
import { createSeriesStore, type SeriesStore } from './database/series-store';
import { MAX_AGE_MS } from './forecast/cache-policy';
import { createForecastService } from './forecast/forecast-service';
import { addMemoryCache } from './forecast/memory-cache';
import { createSeriesLoader } from './forecast/series-loader';
import { handleError, handleNotFound } from './http/error-handlers';
import { registerForecastRoutes } from './http/forecast-routes';
import { registerServiceRoutes } from './http/service-routes';
import { LOG_SERIALIZERS } from './logging';
import { registerMetrics } from './metrics';
import type { WeatherProvider } from './provider/provider';
import { createProviderClient } from './provider/provider-client';

const CLEANUP_INTERVAL_MS = HOUR_MS;
const REQUEST_TIMEOUT_MS = 30_000;

export interface ServerDependencies {
  provider: WeatherProvider;
  databaseUrl: string;
  migrationsDirectory: string;
  rateLimitPerMinute: number;
  /** The addresses and ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  logger: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  metricsRegistry?: Registry;
  /** Returns the time in Unix milliseconds. */
  now?: () => number;
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { provider, databaseUrl, migrationsDirectory, now = Date.now } = dependencies;
  const app = await createHttpServer(dependencies);
  const { log } = app;
  const metrics = registerMetrics(app, dependencies.metricsRegistry ?? new Registry());

  const database = await openDatabase({ databaseUrl, migrationsDirectory, log, metrics });
  app.addHook('onClose', () => database.close());
  const store = createSeriesStore(database, provider.credit.name);
  await scheduleCleanup(app, store, now);

  const providerClient = createProviderClient({ provider, now, log, metrics });
  const loadSharedSeries = createSeriesLoader({ store, providerClient, now });
  const loadSeries = addMemoryCache(loadSharedSeries, { now, metrics });
  registerForecastRoutes(app, createForecastService(loadSeries, provider.credit), now);
  registerServiceRoutes(app, database);
  return app;
}

async function createHttpServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { ...dependencies.logger, serializers: LOG_SERIALIZERS },
    // Without a query or an address, an access log would say no more than the metrics do.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  await app.register(rateLimit, { max: dependencies.rateLimitPerMinute, timeWindow: MINUTE_MS });
  await app.register(compress, { globalDecompression: false });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Forecast API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  return app;
}

async function scheduleCleanup(
  app: FastifyInstance,
  store: SeriesStore,
  now: () => number,
): Promise<void> {
  const deleteExpiredRows = (): Promise<void> => store.deleteRowsFetchedBefore(now() - MAX_AGE_MS);
  await deleteExpiredRows();
  const timer = setInterval(() => void deleteExpiredRows(), CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
