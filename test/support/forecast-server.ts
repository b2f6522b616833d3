import { buildServer } from '../../apps/server/src/build-server';
import { MIGRATIONS_DIRECTORY } from '../../dev/server/postgres';
import { createSampleProvider, type WeatherFunction } from '../../dev/server/sample-provider';
import { allowBrowserPreview } from '../../dev/server/start-dev-server';
import { createPostgresDatabase } from './test-postgres';

interface ForecastServerOptions {
  /** Called for every hour on a spot's first request, which is then cached. Throw to get a 503. */
  getWeather?: WeatherFunction;
  getNowMs?: () => number;
}

/** Starts the real server on an ephemeral port, with a new database and a stand-in provider. */
export async function startForecastServer({ getWeather, getNowMs }: ForecastServerOptions = {}) {
  const database = await createPostgresDatabase();
  const app = await buildServer({
    provider: createSampleProvider(getWeather, getNowMs),
    databaseUrl: database.url,
    migrationsDirectory: MIGRATIONS_DIRECTORY,
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    trustedProxies: [],
    logger: { level: 'silent' },
    getNowMs,
  });
  await allowBrowserPreview(app);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      // Chromium opens spare connections, which a graceful close would wait for.
      app.server.closeAllConnections();
      await app.close();
      await database.drop();
    },
  };
}
