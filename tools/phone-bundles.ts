import { readFileSync } from 'node:fs';
import path from 'node:path';

import { exportProject } from '../dev/scripts/expo-cli';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

/** Reserved names that never resolve. The DSN is set so that the minifier keeps the Sentry branch. */
const RELEASE_ENV = {
  EXPO_PUBLIC_API_URL: 'https://forecast.invalid',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
};

/** Compiles a project to Hermes bytecode. Returns the bundles' paths; each has a `.map` beside it. */
export function exportPhoneBundles(
  projectDirectory: string,
  outputName: string,
): Record<Platform, string> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputDirectory = exportProject(
    projectDirectory,
    outputName,
    [...platformArguments, '--source-maps'],
    RELEASE_ENV,
  );
  const { fileMetadata }: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return {
    ios: path.join(outputDirectory, fileMetadata.ios.bundle),
    android: path.join(outputDirectory, fileMetadata.android.bundle),
  };
}
