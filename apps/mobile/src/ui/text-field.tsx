import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { Column, Row } from './layout';
import { Tag } from './tag';
import { Text } from './text';
import {
  CONTROL_BORDER_WIDTH,
  MAX_FONT_SCALE,
  RADIUS,
  SPACE,
  TEXT_VARIANTS,
  TOUCH_SIZE,
  useTheme,
} from './theme';
import { useAnnouncement } from './use-announcement';

/** Below this width, at the default text size, the actions wrap under the input. */
const MIN_INPUT_WIDTH = 110;

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shown beside the label. */
  tag?: string;
  /** Shown inside the box, after the text. */
  suffix?: string;
  /** Buttons beside the box. */
  actions?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  tag,
  suffix,
  actions,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme, direction, fontFamily } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.action : colors.outline;
  useAnnouncement(error);

  return (
    <Column gap="xs" role="group">
      <Row gap="s" wraps>
        <Text variant="caption" isBold style={styles.label}>
          {label}
        </Text>
        {tag !== undefined && <Tag label={tag} />}
      </Row>
      <Row gap="xs" wraps>
        <Row
          gap="xs"
          style={[
            styles.box,
            {
              flexBasis: MIN_INPUT_WIDTH * fontScale,
              backgroundColor: isFocused ? colors.card : colors.background,
              borderColor: error ? colors.error : validBorderColor,
            },
          ]}
        >
          <TextInput
            aria-label={label}
            aria-invalid={error !== undefined}
            accessibilityHint={error ?? hint}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.secondary}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            // Unlike Text, TextInput does not mirror `textAlign`.
            style={[
              styles.input,
              { color: colors.text, fontFamily, textAlign: direction === 'rtl' ? 'right' : 'left' },
              style,
            ]}
            {...inputProps}
          />
          {suffix !== undefined && (
            <Text variant="caption" color="secondary" isBold>
              {suffix}
            </Text>
          )}
        </Row>
        {actions && <Row gap="xs">{actions}</Row>}
      </Row>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error" isBold>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  box: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE.comfortable,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    borderWidth: CONTROL_BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACE.s,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
