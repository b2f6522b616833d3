import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { type ColorName, CONTROL_BORDER_WIDTH, RADIUS, SPACE, TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selected: Value | undefined;
  onSelect: (value: Value) => void;
  getLabel: (value: Value) => string;
  renderPicture?: (value: Value, color: ColorName) => ReactNode;
  /** `tab` switches the content below it, and shows no label. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selected,
  onSelect,
  getLabel,
  renderPicture,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      {role === 'radio' && (
        <Text variant="caption" isBold>
          {label}
        </Text>
      )}
      <Row
        role={role === 'radio' ? 'radiogroup' : 'tablist'}
        aria-label={label}
        gap="xs"
        wraps
        style={styles.group}
      >
        {values.map((value) => {
          const isSelected = value === selected;
          const color = isSelected ? 'onAction' : 'text';
          return (
            <Touchable
              key={value}
              role={role}
              aria-checked={role === 'radio' ? isSelected : undefined}
              aria-selected={role === 'tab' ? isSelected : undefined}
              onPress={() => onSelect(value)}
              style={[
                styles.segment,
                {
                  backgroundColor: isSelected ? colors.action : colors.card,
                  borderColor: isSelected ? colors.action : colors.outline,
                },
              ]}
            >
              {renderPicture?.(value, color)}
              <Text variant={role === 'tab' ? 'body' : 'caption'} color={color} isBold isCentered>
                {getLabel(value)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    minHeight: TOUCH_SIZE.comfortable,
    paddingHorizontal: 2,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: CONTROL_BORDER_WIDTH,
  },
});
