import type { ComponentProps, ReactNode } from 'react';

import { useSettings } from '../../../services/preferences';
import { Text } from '../../../ui/text';
import { TEXT_VARIANTS } from '../../../ui/theme';

const BODY_FONT_SIZE_BY_STEP: Record<number, number> = { 1: 16, 2: 18, 3: 21, 4: 24, 5: 28 };
/** Offsets, not ratios: a heading in proportion to the largest step would not fit a small phone. */
const FONT_SIZE_OFFSETS = { heading: 2, body: 0, caption: -2 };
const LINE_HEIGHT_RATIO = 1.45;

interface GuideTextProps extends Omit<ComponentProps<typeof Text>, 'variant' | 'style'> {
  variant?: keyof typeof FONT_SIZE_OFFSETS;
}

/** Text at the stored guide font step. The system's text size applies on top of it. */
export function GuideText({ variant = 'body', ...props }: GuideTextProps): ReactNode {
  const [{ guideFontStep }] = useSettings();
  const bodyFontSize = BODY_FONT_SIZE_BY_STEP[guideFontStep] ?? TEXT_VARIANTS.body.fontSize;
  const fontSize = bodyFontSize + FONT_SIZE_OFFSETS[variant];
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return <Text variant={variant} style={{ fontSize, lineHeight }} {...props} />;
}
