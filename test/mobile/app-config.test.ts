import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { assertReleaseApiUrl } from '../../apps/mobile/release-check';
import { BUILD_DIRECTORY, OFFLINE_EXPO_ENV, ROOT_DIRECTORY } from '../../dev/scripts/expo-cli';

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const LANGUAGES = ['en', 'nl', 'de', 'fr', 'es', 'it', 'pt', 'pl', 'sv', 'nb', 'da', 'el', 'ar'];

function runExpo(cliArguments, env = {}) {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', ...OFFLINE_EXPO_ENV, ...env },
  });
}

describe('the introspected config', () => {
  let config, manifest, infoPlist;

  beforeAll(async () => {
    const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], {
      EAS_BUILD_PROFILE: 'production',
      APP_IDENTIFIER: 'org.example.comfort',
      EXPO_PUBLIC_API_URL: 'https://forecast.invalid',
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
    });
    config = JSON.parse(stdout);
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  function getAndroidPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  }

  test('declares only the Android permissions that the app uses', () => {
    expect(getAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('removes the permissions that Gradle would merge in from libraries', () => {
    expect(getAndroidPermissions({ isRemoved: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACTIVITY_RECOGNITION',
      'BIND_GET_INSTALL_REFERRER_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares only foreground location and motion on iOS', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      // expo-dev-launcher adds this, and its Xcode build phase deletes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('takes both identifiers from the environment', () => {
    expect(config.ios.bundleIdentifier).toBe('org.example.comfort');
    expect(config.android.package).toBe('org.example.comfort');
  });

  test('lists the 13 languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('has the name and the permission texts in %s', (language) => {
    // Expo writes these between double quotes, without escaping them.
    const text = expect.stringMatching(/^[^"\\\n]+$/);
    expect(config.locales[language]).toEqual({
      ios: {
        CFBundleDisplayName: text,
        NSLocationWhenInUseUsageDescription: text,
        NSMotionUsageDescription: text,
      },
      android: { app_name: text },
    });
  });

  test('lets Android views mirror', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
  });

  test("follows the system's dark mode", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('embeds two weights of both typefaces', () => {
    expect(infoPlist.UIAppFonts).toEqual([
      'IBMPlexSans_400Regular.ttf',
      'IBMPlexSans_600SemiBold.ttf',
      'IBMPlexSansArabic_400Regular.ttf',
      'IBMPlexSansArabic_600SemiBold.ttf',
    ]);
  });

  test('names five images that exist', () => {
    const imagePaths = new Set(JSON.stringify(config).match(/assets\/images\/[\w-]+\.png/g));
    const existingPaths = [...imagePaths].filter((imagePath) =>
      existsSync(path.join(PROJECT_DIRECTORY, imagePath)),
    );
    expect(existingPaths).toHaveLength(5);
  });

  test("turns off the router's sitemap", () => {
    expect(config.extra.router.sitemap).toBe(false);
  });
});

describe('a release build', () => {
  const EXPECTED_MESSAGE = 'requires EXPO_PUBLIC_API_URL to be an https URL';

  test.each([undefined, '', 'http://forecast.invalid', 'forecast.invalid', 'https://'])(
    'rejects the server address %p',
    (apiUrl) => expect(() => assertReleaseApiUrl(apiUrl)).toThrow(EXPECTED_MESSAGE),
  );

  test.each(['preview', 'production'])('fails on EAS profile %s without an address', (profile) =>
    expect(runExpo(['config'], { EAS_BUILD_PROFILE: profile })).rejects.toThrow(EXPECTED_MESSAGE),
  );

  test.each(['production', 'development'])(
    'fails in the bundling step of Xcode and Gradle without an address, with NODE_ENV=%s',
    async (nodeEnv) => {
      const bundlePath = path.join(BUILD_DIRECTORY, 'rejected.bundle');
      const bundling = runExpo(
        ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', bundlePath],
        { NODE_ENV: nodeEnv },
      );
      await expect(bundling).rejects.toThrow(EXPECTED_MESSAGE);
    },
  );
});

test('a development build accepts an http server address', async () => {
  const { stdout } = await runExpo(['config', '--json'], {
    EAS_BUILD_PROFILE: 'development',
    EXPO_PUBLIC_API_URL: 'http://forecast.invalid',
  });
  expect(JSON.parse(stdout).name).toBe('Seasickness');
});
