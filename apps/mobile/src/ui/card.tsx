import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Column, Divider, Row } from './layout';
import { Heading } from './text';
import { RADIUS, SPACE, useTheme } from './theme';

interface CardProps extends ViewProps {
  title?: string;
  icon?: Glyph;
  /** Tighter spacing, for a stack of `ListRow`s. */
  isList?: boolean;
}

export function Card({ title, icon, isList, style, children, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isList && styles.list,
        { backgroundColor: colors.card, borderColor: colors.outline },
        style,
      ]}
      {...props}
    >
      {title !== undefined && (
        <Row gap="s">
          {icon && <Icon glyph={icon} color="action" />}
          <Column fills>
            <Heading>{title}</Heading>
          </Column>
        </Row>
      )}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. With no rows it renders nothing. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card isList {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.l, gap: SPACE.m },
  list: { paddingVertical: SPACE.xs, gap: 0 },
});
