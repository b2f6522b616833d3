import path from 'node:path';

import { Registry } from 'prom-client';

import { buildServer } from './build-server';
import { buildMetricsServer } from './metrics';
import { createOpenMeteoProvider } from './provider/open-meteo';
import { parseSettings, SettingsError, type Settings } from './settings';
import { registerShutdownHandlers } from './shutdown';

function readSettingsOrExit(): Settings {
  try {
    return parseSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(`Invalid settings (see docs/server.md):\n${error.message}`);
    process.exit(1);
  }
}

const settings = readSettingsOrExit();
const metricsRegistry = new Registry();
const metricsServer = buildMetricsServer(metricsRegistry);
const server = await buildServer({
  provider: createOpenMeteoProvider(settings.openMeteo),
  databaseUrl: settings.databaseUrl,
  migrationsDirectory: path.join(import.meta.dirname, '../migrations'),
  rateLimitPerMinute: settings.rateLimitPerMinute,
  trustedProxies: settings.trustedProxies,
  logger: { level: settings.logLevel },
  metricsRegistry,
});
server.addHook('onClose', () => metricsServer.close());
registerShutdownHandlers(server);

if (settings.metricsPort !== undefined) {
  const address = await metricsServer.listen({ host: settings.host, port: settings.metricsPort });
  server.log.info(`Serving metrics on port ${new URL(address).port}`);
}
await server.listen({
  host: settings.host,
  port: settings.port,
  listenTextResolver: (address) => `Listening on port ${new URL(address).port}`,
});
