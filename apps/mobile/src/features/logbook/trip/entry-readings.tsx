import type { LogEntry } from '@seasick/core/logbook';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { type Glyph, Icon } from '../../../ui/icon';
import { Figure, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';

/** The wind and waves of an entry row. */
export function EntryReadings({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatCompassPoint, formatQuantity, formatWind } = useFormatter();
  const { windFromDeg, windSpeedMs, waveHeightM, wavePeriodS } = entry;
  const wind = [
    windFromDeg !== null && formatCompassPoint(windFromDeg),
    windSpeedMs !== null && formatWind(windSpeedMs),
  ]
    .filter(Boolean)
    .join(' ');
  const waves = [
    waveHeightM !== null && formatQuantity('length', waveHeightM),
    wavePeriodS !== null && formatQuantity('period', wavePeriodS),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));
  if (wind === '' && waves === '') return null;

  return (
    <View style={styles.readings}>
      {wind !== '' && (
        <IconText glyph={Wind} label={t('logbook.entry.sections.wind')} text={wind} />
      )}
      {waves !== '' && (
        <IconText glyph={Waves} label={t('logbook.entry.sections.waves')} text={waves} />
      )}
    </View>
  );
}

function IconText({
  glyph,
  label,
  text,
}: {
  glyph: Glyph;
  label: string;
  text: string;
}): ReactNode {
  return (
    <Row gap="xs" style={styles.shrink}>
      {/* Not focusable by itself: its label becomes part of the row's name. */}
      <Figure label={label} accessible={false}>
        <Icon glyph={glyph} color="action" size={18} />
      </Figure>
      <Text variant="caption" isBold style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l },
  shrink: { flexShrink: 1 },
});
