import { getVerdict } from '@seasick/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../i18n/formatter';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { ON_VERDICT_COLORS, SPACE, useTheme } from '../theme';

interface ScoreBadgeProps {
  /** Null is unknown: an empty dashed cell. */
  score: number | null;
  /** A hazard overrides the verdict's colour. */
  hasHazard?: boolean;
}

export function ScoreBadge({ score, hasHazard }: ScoreBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { formatScore } = useFormatter();
  const verdict = score === null || hasHazard ? null : getVerdict(score);
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        score === null && styles.unknown,
        {
          backgroundColor: colors[verdict ?? 'card'],
          borderColor: hasHazard ? colors.error : colors.outline,
        },
      ]}
    >
      {hasHazard && <Icon glyph={TriangleAlert} color="error" size={18} />}
      <Text isBold style={verdict && { color: ON_VERDICT_COLORS[verdict] }}>
        {score === null ? '–' : formatScore(score)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.s,
    borderWidth: 1,
  },
  unknown: { borderStyle: 'dashed' },
});
