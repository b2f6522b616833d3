import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { MAX_CONTENT_WIDTH, SPACE, TOUCH_SIZE, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export const TABS = [
  { routeName: '(predict)', labelKey: 'predict', glyph: Sailboat },
  { routeName: 'measure', labelKey: 'measure', glyph: Activity },
  { routeName: 'logbook', labelKey: 'logbook', glyph: NotebookPen },
  { routeName: 'guide', labelKey: 'guide', glyph: LifeBuoy },
  { routeName: 'settings', labelKey: 'settings', glyph: Settings },
] as const;

/** Tabs are as wide as their labels need: five equal ones clip "Einstellungen" at 320 pt. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // The focused tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ labelKey, glyph }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'action' : 'secondary';
          const label = t(`common.tabs.${labelKey}`);
          return (
            <Touchable
              key={labelKey}
              role="tab"
              aria-selected={isSelected}
              // As in system tab bars, labels keep their size and a long press shows them large.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(index)}
              style={[styles.tab, { borderColor: isSelected ? colors.action : colors.card }]}
            >
              <Icon glyph={glyph} color={color} />
              <Text variant="small" color={color} isBold allowFontScaling={false}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: TOUCH_SIZE.comfortable,
    paddingVertical: SPACE.xs,
    borderTopWidth: 3,
  },
});
