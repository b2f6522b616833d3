import { router, useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useRouteParams } from '../../services/navigation';

export const GUIDE_TABS = ['prevent', 'relief'] as const;
type GuideTab = (typeof GUIDE_TABS)[number];

interface GuideTabState {
  selectedTab: GuideTab;
  /** Also scrolls the view behind `scrollRef` to the top. */
  selectTab: (tab: GuideTab) => void;
  scrollRef: RefObject<ScrollView | null>;
}

/** The selected tab, which a press or a link such as `/guide?tab=relief` changes. */
export function useGuideTab(): GuideTabState {
  const params = useRouteParams<{ tab?: string }>();
  const linkedTab = GUIDE_TABS.find((tab) => tab === params.tab);
  const [selectedTab, setSelectedTab] = useState(linkedTab ?? 'prevent');
  const scrollRef = useRef<ScrollView>(null);

  const selectTab = useCallback((tab: GuideTab): void => {
    setSelectedTab(tab);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (linkedTab === undefined) return;
      selectTab(linkedTab);
      // The screen stays mounted. Without this, every return to it would apply the link again.
      router.setParams({ tab: undefined });
    }, [linkedTab, selectTab]),
  );

  return { selectedTab, selectTab, scrollRef };
}
