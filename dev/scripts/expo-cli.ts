import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, '.build');

/** Keeps the Expo CLI off the network. */
export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `expo export` for a project, given relative to the root. Returns the output directory. */
export function exportProject(
  projectDirectory: string,
  outputName: string,
  exportArguments: string[],
  env: Record<string, string> = {},
): string {
  const outputDirectory = path.join(BUILD_DIRECTORY, outputName);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--output-dir',
      outputDirectory,
      ...exportArguments,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, projectDirectory),
      env: { ...process.env, ...OFFLINE_EXPO_ENV, ...env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return outputDirectory;
}

/** The production build that the browser tests and the bench run. */
export function exportBrowserBuild(): string {
  return exportProject('dev', 'web', ['--platform', 'web']);
}
