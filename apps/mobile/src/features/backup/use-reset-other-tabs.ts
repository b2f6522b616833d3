import { useNavigation } from 'expo-router';

/** Returns a function that discards the other tabs' screens, which may be showing deleted records. */
export function useResetOtherTabs(): () => void {
  const tabs = useNavigation('/(tabs)');
  // The current tab keeps its key and state. The router recreates the omitted ones with neither.
  return () =>
    tabs.dispatch(({ routes, index }) => ({ type: 'RESET', payload: { routes: [routes[index]] } }));
}
