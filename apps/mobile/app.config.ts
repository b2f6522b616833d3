// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import { LANGUAGES } from '@seasick/core';
import type { ExpoConfig } from 'expo/config';

import { FONT_PLUGIN_OPTIONS } from './fonts.config';
import { buildLocales, readNativeTexts } from './locales.config';
import { version } from './package.json';
import { assertReleaseApiUrl } from './release-check';
import { COLORS } from './src/ui/theme';

// Fails before any native code is compiled. metro.config.js covers builds that set neither variable.
const easProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
if (easProfile !== 'development' || process.env.NODE_ENV === 'production') {
  assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}

const appIdentifier = process.env.APP_IDENTIFIER ?? 'com.example.seasickness';
const texts = readNativeTexts('en');

// This plugin only uploads source maps, and fails a build that has no Sentry account.
const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : [];

const config: ExpoConfig = {
  name: texts.homeScreenName,
  slug: 'seasickness-comfort-calculator',
  scheme: 'seasickness',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: buildLocales(),
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'NSPrivacyCollectedDataTypeCoarseLocation',
        'NSPrivacyCollectedDataTypeCrashData',
      ].map((dataType) => ({
        NSPrivacyCollectedDataType: dataType,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: appIdentifier,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.light.background,
    },
    permissions: [
      // Without it, expo-sensors delivers about 5 Hz on Android 12 and later.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // Without it, the vibration that ends a measurement throws a SecurityException.
      'android.permission.VIBRATE',
    ],
    // Expo's template and the libraries' manifests declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-font', FONT_PLUGIN_OPTIONS],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.locationPermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: texts.motionPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    ['react-native-localize', { locales: LANGUAGES }],
    ...sentryPlugins,
  ],
};

export default config;
