import cors from '@fastify/cors';
import { buildServer } from '@seasick/server/src/build-server';
import type { WeatherProvider } from '@seasick/server/src/provider/provider';
import type { FastifyInstance } from 'fastify';

import { ensureDatabase, findPostgresUrl, MIGRATIONS_DIRECTORY, POSTGRES_HELP } from './postgres';

const DEFAULT_PORT = 8787;
const DATABASE_NAME = 'seasick_dev';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevServerOptions {
  provider: WeatherProvider;
  registerRoutes?: (app: FastifyInstance) => void;
}

/** The browser preview runs on another port. Phones need no CORS, so production has none. */
export async function allowBrowserPreview(app: FastifyInstance): Promise<void> {
  await app.register(cors, { origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'] });
}

export async function startDevServer({
  provider,
  registerRoutes,
}: DevServerOptions): Promise<void> {
  const app = await buildServer({
    provider,
    databaseUrl: await resolveDatabaseUrl(),
    migrationsDirectory: MIGRATIONS_DIRECTORY,
    rateLimitPerMinute: 600,
    trustedProxies: [],
    logger: { level: 'error' },
  });
  await allowBrowserPreview(app);
  registerRoutes?.(app);
  const url = await app.listen({
    host: 'localhost',
    port: Number(process.env.PORT || DEFAULT_PORT),
  });
  console.log(`Listening on port ${new URL(url).port}. Weather data by ${provider.credit.name}.`);
}

async function resolveDatabaseUrl(): Promise<string> {
  const { DATABASE_URL } = process.env;
  const serverUrl = await findPostgresUrl();
  if (serverUrl && DATABASE_URL) return DATABASE_URL;
  const localUrl = serverUrl && (await ensureDatabase(serverUrl, DATABASE_NAME).catch(() => null));
  if (localUrl) return localUrl;
  console.warn(POSTGRES_HELP);
  // The server answers from the provider, and keeps trying this address.
  return DATABASE_URL || `postgresql://localhost/${DATABASE_NAME}`;
}
