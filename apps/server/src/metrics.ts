import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, type Registry } from 'prom-client';

/** Every label takes its values from a fixed set, so that none can hold request data. */
export interface Metrics {
  providerCalls: Counter<'part' | 'outcome'>;
  refreshFailures: Counter<'code' | 'served'>;
  memoryCacheMisses: Counter;
  databaseUp: Gauge;
}

/** Times every request of `app`, and returns the metrics that other modules update. */
export function registerMetrics(app: FastifyInstance, registry: Registry): Metrics {
  const registers = [registry];
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration by route and status code',
    labelNames: ['route', 'status_code'],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unknown';
    requestDuration.observe({ route, status_code: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });

  return {
    providerCalls: new Counter({
      name: 'forecast_provider_calls_total',
      help: 'Calls made to the weather provider',
      labelNames: ['part', 'outcome'],
      registers,
    }),
    refreshFailures: new Counter({
      name: 'forecast_refresh_failures_total',
      help: 'Series that could not be refreshed, by cause and by what was served instead',
      labelNames: ['code', 'served'],
      registers,
    }),
    memoryCacheMisses: new Counter({
      name: 'forecast_memory_cache_misses_total',
      help: 'Series requested from PostgreSQL or the provider',
      registers,
    }),
    databaseUp: new Gauge({
      name: 'forecast_database_up',
      help: '1 while PostgreSQL is available, otherwise 0',
      registers,
    }),
  };
}

/** Serves `registry` and the process's own metrics, for a port that is not public. */
export function buildMetricsServer(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
