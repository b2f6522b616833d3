import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it must not add it again.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} insets={insets} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
