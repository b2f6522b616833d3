// Compiles the phone's entry point, and fails if a bundle holds a module that must not ship.
import { readFileSync } from 'node:fs';

import { exportPhoneBundles } from './phone-bundles';

// A source map's paths start at the workspace root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test)\//;

/** CommonJS modules whose ES build is also in the bundle: `cjs/a.js` and `esm/a.js`, or `a.cjs` and `a.js`. */
function findDuplicateSources(sources: string[]): string[] {
  return sources.filter((source) => {
    const esSource = source.replace('/cjs/', '/esm/').replace(/\.cjs$/, '.js');
    return esSource !== source && sources.includes(esSource);
  });
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // If Metro changed its path format, the pattern would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  }

  const forbiddenSources = [
    ...sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    ...findDuplicateSources(sources),
  ];
  if (forbiddenSources.length > 0) {
    console.error(`${platform}: the bundle must not contain ${forbiddenSources.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sources.length} modules, none duplicated or from dev/ or test/`);
  }
}

for (const [platform, bundlePath] of Object.entries(exportPhoneBundles('apps/mobile', 'phone'))) {
  checkBundle(platform, bundlePath);
}
