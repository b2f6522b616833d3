import type { Place, Position } from '@seasick/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../i18n/formatter';
import { useSpotAt } from '../../../map/use-place-lookup';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';

interface PlaceNameProps {
  position: Position;
  /** When null, the place is looked up. */
  storedPlace: Place | null;
}

export function PlaceName({ position, storedPlace }: PlaceNameProps): ReactNode {
  const { formatPosition, formatSpot } = useFormatter();
  const foundSpot = useSpotAt(position, { enabled: storedPlace === null });
  const spot = storedPlace ? { ...position, ...storedPlace } : foundSpot;
  useAnnouncement(foundSpot && formatSpot(foundSpot));

  return (
    <Row gap="xs">
      <Icon glyph={MapPin} color="action" size={18} />
      <Column fills>
        <Text variant="caption" isBold>
          {spot ? formatSpot(spot) : formatPosition(position)}
        </Text>
      </Column>
    </Row>
  );
}
