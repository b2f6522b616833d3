import { MINUTE_MS } from '@seasick/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

/** The time for rendering ages: refreshed every minute and on return from the background. */
export function useNowMs(): number {
  const { getNowMs } = useServices();
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const refreshTime = (): void => setNowMs(getNowMs());
    const timer = setInterval(refreshTime, MINUTE_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNowMs]);

  return nowMs;
}
