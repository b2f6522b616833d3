import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TripSummary } from '../../../data/trip-repository';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useTripDescription } from '../use-trip-description';

interface TripCardProps {
  trip: TripSummary;
  onPress?: () => void;
  /** Controls at the end of the card. */
  children?: ReactNode;
}

export function TripCard({ trip, onPress, children }: TripCardProps): ReactNode {
  const description = useTripDescription(trip);
  return (
    <Card style={styles.card}>
      <Touchable role="button" onPress={onPress} style={styles.target}>
        <Row>
          <Icon glyph={Route} color="action" size={28} />
          <Column fills>
            <Text isBold>{trip.name}</Text>
            <Text variant="caption" color="secondary">
              {description.join('\n')}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACE.xs },
  target: { flex: 1, padding: SPACE.m },
});
