// The browser's entry point. While the app's own chunk loads, it prepares what a phone has built in.
import '@expo/metro-runtime';
// Installs the loader that `import()` needs.
import 'expo';

import { getDeviceLocale } from '@seasick/mobile/src/device/locale';

import { preopenDatabase } from './browser/database';
import { loadFonts } from './browser/fonts';

void import('./browser/start-app');
preopenDatabase();
loadFonts();
// The first call loads the browser's locale data.
getDeviceLocale();
