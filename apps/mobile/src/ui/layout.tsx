import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE, type Theme, useTheme } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Row({
  gap = 'm',
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactNode {
  return <View style={[styles.row, wraps && styles.wrap, { gap: SPACE[gap] }, style]} {...props} />;
}

/** `fills` takes the space that its siblings leave. */
export function Column({
  gap,
  fills,
  style,
  ...props
}: LayoutProps & { fills?: boolean }): ReactNode {
  return <View style={[fills && styles.fill, gap && { gap: SPACE[gap] }, style]} {...props} />;
}

/** Shares the width between its children, and wraps them when their labels do not fit. */
export function ButtonRow({
  gap = 's',
  children,
}: Pick<LayoutProps, 'gap' | 'children'>): ReactNode {
  return (
    <Row gap={gap} wraps>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </Row>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

/** Sets the layout direction of a subtree. Phones read the style and the browser reads `dir`. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & Pick<Theme, 'direction'>): ReactNode {
  return <View {...{ dir: direction }} style={[{ direction }, style]} {...props} />;
}

/** A drawing or chart. It does not mirror, and a screen reader reads `label` in its place. */
export function Figure({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return <DirectionView direction="ltr" accessible role="img" aria-label={label} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  share: { flexGrow: 1, maxWidth: '100%' },
});
