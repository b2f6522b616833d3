import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FORWARD_GLYPHS, type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACE, TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: Glyph;
  /** Shown before the chevron. */
  trailing?: ReactNode;
  /** When given, the row is a radio button with a tick in place of the chevron. */
  isSelected?: boolean;
  onPress: () => void;
  /** Shown below the title. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isSelected,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const { direction } = useTheme();
  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        {icon && <Icon glyph={icon} color="action" />}
        <Column fills>
          <Text isBold={isSelected ?? true}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {trailing}
        {isSelected && <Icon glyph={Check} color="action" />}
        {!isChoice && <Icon glyph={FORWARD_GLYPHS[direction]} color="secondary" size={20} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE.comfortable, paddingVertical: SPACE.s },
});
