import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle all of the index. */
export type Glyph = LucideIcon;

export const BACK_GLYPHS = { ltr: ArrowLeft, rtl: ArrowRight };
export const FORWARD_GLYPHS = { ltr: ChevronRight, rtl: ChevronLeft };

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: GlyphComponent, color = 'text', size = 24 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <GlyphComponent color={colors[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
