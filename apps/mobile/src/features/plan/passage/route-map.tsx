import type { Position } from '@seasick/core';
import { sampleRoute, type Segment } from '@seasick/core/planning';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView } from '../../../map/map-view';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';

interface RouteMapProps {
  label?: string;
  waypoints: Position[];
  getColor?: (segment: Segment) => ColorName | null;
}

export const RouteMap = memo(function RouteMap({
  label,
  waypoints,
  getColor = () => 'action',
}: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MapView
        isStatic
        label={label}
        fitTo={waypoints}
        lines={sampleRoute(waypoints).map((segment) => ({ ...segment, color: getColor(segment) }))}
        markers={waypoints.map((position, index) => ({
          id: String(index),
          position,
          label: String(index + 1),
        }))}
      />
      <Text variant="caption" color="secondary">
        {t('passage.notRouting')}
      </Text>
    </>
  );
});
