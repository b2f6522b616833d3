import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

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
