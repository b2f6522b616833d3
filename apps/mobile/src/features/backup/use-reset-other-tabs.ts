import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** Returns a function that discards the other tabs' screens, which may be showing deleted records. */
export function useResetOtherTabs(): () => void {
  const tabs = useNavigation('/(tabs)');
  return () =>
    tabs.dispatch(({ routes, index }) =>
      // The tab router recreates the omitted tabs with new keys and no state.
      CommonActions.reset({
        routes: routes.slice(index, index + 1).map(({ key, name }) => ({ key, name })),
      }),
    );
}
