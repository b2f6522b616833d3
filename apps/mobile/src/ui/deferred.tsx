import { type ReactNode, useDeferredValue } from 'react';

/** For content that starts off screen: it renders just after the rest, and does not delay that. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
