import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSettings } from '../../services/preferences';
import { SaveFailedBanner } from '../../ui/save-failed-banner';
import { Screen, SCREEN_CONTENT_STYLE } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACE } from '../../ui/theme';
import { FontStepButtons } from './font/font-step-buttons';
import { GuideText } from './font/guide-text';
import { PreventArticles } from './prevent-articles';
import { ReliefArticles } from './relief-articles';
import { SourcesArticle } from './sources-article';
import { GUIDE_TABS, useGuideTab } from './use-guide-tab';

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ guideFontStep }, updateSettings, hasSaveFailed] = useSettings();
  const { selectedTab, selectTab, scrollRef } = useGuideTab();
  return (
    <Screen
      title={t('common.tabs.guide')}
      layout="fill"
      headerActions={
        <FontStepButtons
          step={guideFontStep}
          onChange={(step) => updateSettings({ guideFontStep: step })}
        />
      }
      footer={hasSaveFailed && <SaveFailedBanner />}
    >
      {/* Pinned, so that Relief is one tap away from anywhere in Prevent. */}
      <View style={[SCREEN_CONTENT_STYLE, styles.tabs]}>
        <SegmentedControl
          role="tab"
          label={t('common.tabs.guide')}
          values={GUIDE_TABS}
          selected={selectedTab}
          getLabel={(tab) => t(`guide.tabs.${tab}`)}
          onSelect={selectTab}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        role="tabpanel"
        tabIndex={0}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        {selectedTab === 'prevent' ? <PreventArticles /> : <ReliefArticles />}
        <SourcesArticle />
        <GuideText variant="caption" color="secondary">
          {t('guide.disclaimer')}
        </GuideText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
});
