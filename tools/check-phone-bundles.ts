// Compiles the phone's entry point, and fails if a bundle holds a module from dev/ or test/.
import { readFileSync } from 'node:fs';

import { exportPhoneBundles } from './phone-bundles';

// A source map's paths start at the workspace root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // If Metro changed its path format, the pattern would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    console.error(`${platform}: the bundle must not contain ${forbiddenSources.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

for (const [platform, bundlePath] of Object.entries(exportPhoneBundles('apps/mobile', 'phone'))) {
  checkBundle(platform, bundlePath);
}
