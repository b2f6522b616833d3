import { HOUR_MS } from '@seasick/core';
import type { FastifyInstance } from 'fastify';
import { Registry } from 'prom-client';

import { openDatabase } from './database/database';
import { createSeriesStore, type SeriesStore } from './database/series-store';
import { MAX_AGE_MS } from './forecast/cache-policy';
import { createForecastService } from './forecast/forecast-service';
import { createMemoryCache } from './forecast/memory-cache';
import { createSeriesLoader } from './forecast/series-loader';
import { registerForecastRoutes } from './http/forecast-routes';
import { createHttpServer, type HttpServerOptions } from './http/http-server';
import { registerServiceRoutes } from './http/service-routes';
import { registerMetrics } from './metrics';
import type { WeatherProvider } from './provider/provider';
import { createProviderClient } from './provider/provider-client';

const CLEANUP_INTERVAL_MS = HOUR_MS;

interface ServerDependencies extends HttpServerOptions {
  provider: WeatherProvider;
  databaseUrl: string;
  migrationsDirectory: string;
  metricsRegistry?: Registry;
  getNowMs?: () => number;
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { provider, databaseUrl, migrationsDirectory, getNowMs = Date.now } = dependencies;
  const app = await createHttpServer(dependencies);
  const { log } = app;
  const metrics = registerMetrics(app, dependencies.metricsRegistry ?? new Registry());

  const database = await openDatabase({ databaseUrl, migrationsDirectory, log, metrics });
  app.addHook('onClose', () => database.close());
  const store = createSeriesStore(database, provider.credit.name);
  await scheduleCleanup(app, store, getNowMs);

  const providerClient = createProviderClient({ provider, getNowMs, log, metrics });
  const loadSeries = createSeriesLoader({ store, providerClient, getNowMs });
  const cache = createMemoryCache({ loadSeries, getNowMs, metrics });
  registerForecastRoutes(app, createForecastService(cache, provider.credit), getNowMs);
  registerServiceRoutes(app, database);
  return app;
}

async function scheduleCleanup(
  app: FastifyInstance,
  store: SeriesStore,
  getNowMs: () => number,
): Promise<void> {
  const deleteExpiredRows = (): Promise<void> =>
    store.deleteRowsFetchedBefore(getNowMs() - MAX_AGE_MS);
  await deleteExpiredRows();
  const timer = setInterval(() => void deleteExpiredRows(), CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
