// Runs before the tests, so that a missing prerequisite is one line and not many failures.
import { findPostgresUrl, POSTGRES_HELP } from '../server/postgres';
import { findChromium } from './chromium';
import { exitIfNodeIsTooOld } from './node-version';

function reportMissing(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function checkPrerequisites(): Promise<void> {
  if (!findChromium())
    reportMissing('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  if (!(await findPostgresUrl())) reportMissing(POSTGRES_HELP);
}

exitIfNodeIsTooOld();
void checkPrerequisites();
