import type { Position } from '@seasick/core';
import type { Forecast } from '@seasick/core/api';
import { getBearingDeg, getDistanceM } from '@seasick/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/formatter';
import { useNowMs } from '../../services/use-now';
import { Text } from '../text';
import { SPACE } from '../theme';
import { CreditLink } from './credit-link';

const MAX_SILENT_CELL_DISTANCE_M = 5000;

interface ForecastProvenanceProps {
  source: Pick<Forecast, 'credit' | 'fetchedAt' | 'waveCell' | 'unavailable'>;
  /** The position that the forecast was requested for. */
  pin?: Position;
}

/** A forecast's age and credit, and how far its wave cell is from the pin when that matters. */
export function ForecastProvenance({
  source: { credit, fetchedAt, waveCell, unavailable },
  pin,
}: ForecastProvenanceProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatCompassPoint, formatQuantity } = useFormatter();
  const nowMs = useNowMs();
  return (
    <View>
      {unavailable.includes('atmosphere') && (
        <Text variant="caption" color="error" isBold>
          {t('forecast.noWind')}
        </Text>
      )}
      {pin && waveCell && getDistanceM(pin, waveCell) > MAX_SILENT_CELL_DISTANCE_M && (
        <Text variant="caption">
          {t('forecast.waveCellOffset', {
            distance: formatQuantity('distance', getDistanceM(pin, waveCell)),
            direction: formatCompassPoint(getBearingDeg(pin, waveCell)),
          })}
        </Text>
      )}
      <View style={styles.line}>
        <Text variant="caption" color="secondary">
          {t('forecast.fetchedAge', { age: formatAge(nowMs - Date.parse(fetchedAt)) })}
        </Text>
        <CreditLink credit={credit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
});
