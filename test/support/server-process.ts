import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import serverPackage from '../../apps/server/package.json';

const SERVER_ENTRY = path.join(__dirname, '../../apps/server/src/main.ts');
/** The heap settings that production runs with. */
const HEAP_FLAGS = serverPackage.scripts.start.match(/--(max|no)-\S+/g) ?? [];

/** Runs a TypeScript server in a child process, on an ephemeral loopback port. */
export function spawnServer(settings: Record<string, string>, entryPath = SERVER_ENTRY) {
  // Only pg's own variables are inherited, so that a developer's API key never reaches a test.
  const pgVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [...HEAP_FLAGS, '--import', 'tsx', entryPath], {
    env: {
      ...Object.fromEntries(pgVariables),
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  async function waitForLoggedUrl(pattern: RegExp) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exitCode.then(() => true),
      ]);
      if (hasExited) throw new Error(`The server exited before it listened:\n${output}`);
    }
    return `http://127.0.0.1:${pattern.exec(output)?.[1]}`;
  }

  return {
    exitCode,
    getOutput: () => output,
    waitForUrl: () => waitForLoggedUrl(/Listening on port (\d+)/),
    waitForMetricsUrl: () => waitForLoggedUrl(/Serving metrics on port (\d+)/),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export function createServerSettings(databaseUrl: string, providerUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    OPEN_METEO_MARINE_URL: providerUrl,
    OPEN_METEO_FORECAST_URL: providerUrl,
    RATE_LIMIT_PER_MINUTE: '1000000000',
  };
}
