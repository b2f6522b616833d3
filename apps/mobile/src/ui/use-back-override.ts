import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Returns the function that ends the override. */
type OverrideBack = (onBack: () => void) => (() => void) | undefined;

const overrideScreenBack: OverrideBack = (onBack) => {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};

/** A modal provides its own, because `BackHandler` receives no events while one is open. */
export const BackOverrideContext = createContext(overrideScreenBack);

/** While `isActive`, Android's Back calls `onBack` in place of leaving the screen. */
export function useBackOverride(isActive: boolean, onBack: () => void): void {
  const overrideBack = use(BackOverrideContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isActive) return overrideBack(() => handleBack());
  }, [isActive, overrideBack]);
}
