// The browser's entry point. SQLite's worker starts while the rest of the app is still loading.
import '@expo/metro-runtime';
// Installs the loader that `import()` needs.
import 'expo';

import { preopenDatabase } from './browser/database';

preopenDatabase();
void import('./browser/start-app');
