import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { type ColorName, SPACE, TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { GuideText } from '../font/guide-text';

export interface DisclosureProps {
  title: string;
  headingLevel: 2 | 3;
  /** Shown under the title, also while collapsed. */
  summary?: string;
  icon?: Glyph;
  iconColor?: ColorName;
  children: ReactNode;
}

/** A heading that expands its content in place, with no animation. */
export function Disclosure({
  title,
  headingLevel,
  summary,
  icon,
  iconColor = 'action',
  children,
}: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View role="heading" aria-level={headingLevel}>
        <Touchable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Row gap="s">
            {icon && <Icon glyph={icon} color={iconColor} />}
            <Column fills>
              <GuideText variant="heading" color={headingLevel === 2 ? 'text' : 'action'}>
                {title}
              </GuideText>
            </Column>
            <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondary" size={20} />
          </Row>
          {summary !== undefined && (
            <GuideText variant="caption" color="secondary">
              {summary}
            </GuideText>
          )}
        </Touchable>
      </View>
      {isExpanded && (
        <Column gap="l" style={styles.content}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_SIZE.comfortable, paddingVertical: SPACE.s, gap: SPACE.xs },
  content: { paddingTop: SPACE.xs, paddingBottom: SPACE.m },
});
