import { setTimeout as delay } from 'node:timers/promises';

import { Registry } from 'prom-client';

import { buildServer } from '../../apps/server/src/build-server';
import { createOpenMeteoProvider } from '../../apps/server/src/provider/open-meteo';
import { parseSettings } from '../../apps/server/src/settings';
import { MIGRATIONS_DIRECTORY, runQuery } from '../../dev/server/postgres';
import { startOpenMeteoMock } from './open-meteo-mock';
import { createServerSettings, spawnServer } from './server-process';
import { createPostgresDatabase } from './test-postgres';

const START_TIME = '2025-06-01T14:10:00Z';
const WAIT_TIMEOUT_MS = 30_000;
const RESET_DATABASE =
  'DROP SCHEMA IF EXISTS drizzle CASCADE; DROP TABLE IF EXISTS forecast_series';

export async function waitUntil(isDone) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout while waiting for ${isDone}`);
    await delay(20);
  }
}

/** Requests default to one spot in the Solent, at the time that `getNowMs` returns. */
export function createApiClient(url, getNowMs = Date.now) {
  async function getPath(path, headers = {}) {
    const response = await fetch(`${url}${path}`, { headers });
    const body = JSON.parse(await response.text());
    return { status: response.status, headers: response.headers, body };
  }
  return {
    getPath,
    getForecast(parameters = {}, headers = {}) {
      const query = {
        lat: 50.79,
        lon: -1.37,
        time: new Date(getNowMs()).toISOString(),
        ...parameters,
      };
      return getPath(`/api/forecast?${new URLSearchParams(query)}`, headers);
    },
    getOutlook: () => getPath('/api/outlook?lat=50.79&lon=-1.37'),
  };
}

/** Gives each test of a file an empty database, a provider mock and a clock set to START_TIME. */
export function setUpServerFixture() {
  const cleanups = [];
  const getNowMs = () => fixture.nowMs;
  const getSettings = (overrides) => ({
    ...createServerSettings(fixture.database.url, fixture.provider.url),
    ...overrides,
  });

  const fixture = {
    nowMs: 0,
    database: undefined,
    provider: undefined,
    addCleanup: (cleanup) => cleanups.push(cleanup),
    runQuery: async (text) => (await runQuery(fixture.database.url, text)).rows,

    /** Starts a replica in this process, with the real Open-Meteo adapter. */
    async startServer(settingOverrides = {}, dependencyOverrides = {}) {
      const settings = parseSettings(getSettings(settingOverrides));
      const logLines = [];
      const metricsRegistry = new Registry();
      const app = await buildServer({
        ...settings,
        provider: createOpenMeteoProvider(settings.openMeteo),
        migrationsDirectory: MIGRATIONS_DIRECTORY,
        logger: { level: 'trace', stream: { write: (line) => logLines.push(JSON.parse(line)) } },
        metricsRegistry,
        getNowMs,
        ...dependencyOverrides,
      });
      fixture.addCleanup(() => app.close());
      const url = await app.listen({ host: '127.0.0.1', port: 0 });
      return { url, logLines, metricsRegistry, ...createApiClient(url, getNowMs) };
    },

    /** Starts a replica through the production entry point, which uses the real clock. */
    spawnServer(settingOverrides = {}) {
      fixture.nowMs = Date.now();
      const serverProcess = spawnServer(getSettings(settingOverrides));
      fixture.addCleanup(() => serverProcess.stop('SIGKILL'));
      return serverProcess;
    },
  };

  beforeAll(async () => {
    fixture.database = await createPostgresDatabase();
  });
  beforeEach(async () => {
    fixture.nowMs = Date.parse(START_TIME);
    fixture.provider = await startOpenMeteoMock(getNowMs);
  });
  afterEach(async () => {
    await fixture.provider.close();
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    await fixture.runQuery(RESET_DATABASE);
  });
  afterAll(() => fixture.database?.drop());
  return fixture;
}
