import '@testing-library/react-native/dont-cleanup-after-each';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

// Hermes lacks these, so the app and its libraries must work without them.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  Reflect.deleteProperty(Intl, name);

// The automatic cleanup first yields to the event loop, where timers update the app outside act().
afterEach(cleanupAsync);

// Metro loads this entry's source. Its CommonJS build, which Jest would load, has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

// A native build embeds the app config, from which the router reads its URL scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'seasickness', version: '1.0.0' },
  },
}));

// The first render of a screen also transforms and loads its modules.
configure({ asyncUtilTimeout: 20_000 });

// TanStack Query delivers results from a timer, which can fire during any `await` in a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// TanStack Query's five-minute garbage collection timers would keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return delayMs > 0 ? timer.unref() : timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
