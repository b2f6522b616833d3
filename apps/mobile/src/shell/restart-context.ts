import { createContext } from 'react';

/**
 * Discards the navigation state and opens Predict. The router's own `retry` keeps that state, and
 * so renders the failed screen again.
 */
export const RestartContext = createContext<(() => void) | null>(null);
