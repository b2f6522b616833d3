import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { BACK_GLYPHS } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, MAX_PINNED_FONT_SCALE, SPACE, TOUCH_SIZE, useTheme } from './theme';
import { useRevealFocusedInput } from './use-reveal-focused-input';

interface ScreenProps {
  title: string;
  /** Shows a Back button. */
  onBack?: () => void;
  /** Controls at the end of the title row. */
  headerActions?: ReactNode;
  /** Pinned above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  /** `fill` hands the whole area to a child that scrolls or pans by itself. */
  layout?: 'scroll' | 'fill';
  /** A modal screen is a dialog, so the screen behind it stays the main landmark. */
  isModal?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerActions,
  footer,
  layout = 'scroll',
  isModal,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const revealFocusedInput = useRevealFocusedInput(scrollRef);
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <Column
      role={isModal ? undefined : 'main'}
      fills
      style={[safeArea, { backgroundColor: colors.background }]}
    >
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row gap="xs" style={[styles.column, styles.header, onBack && styles.headerWithBack]}>
          {onBack && (
            <IconButton
              variant="plain"
              icon={BACK_GLYPHS[direction]}
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <Column fills>
            <Text
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {title}
            </Text>
          </Column>
          {headerActions}
        </Row>
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            onContentSizeChange={revealFocusedInput}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
          >
            {children}
          </ScrollView>
        ) : (
          <Column fills>{children}</Column>
        )}
        {footer && (
          <View style={[styles.footer, { borderColor: colors.divider }]}>
            <Column gap="s" style={styles.column}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
  },
  header: { minHeight: TOUCH_SIZE.comfortable + SPACE.xs, paddingVertical: SPACE.xs },
  headerWithBack: { paddingStart: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.m, paddingBottom: SPACE.xl },
  footer: { borderTopWidth: 1, paddingVertical: SPACE.s },
});

/** The centred column, for the `contentContainerStyle` of a list in a `fill` screen. */
export const SCREEN_CONTENT_STYLE = [styles.column, styles.content];
