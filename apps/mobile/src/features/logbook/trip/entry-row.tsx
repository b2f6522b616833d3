import { getWeatherKind, isDaylight, type LogEntry } from '@seasick/core/logbook';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { Column, Figure, Row } from '../../../ui/layout';
import { WeatherIcon } from '../../../ui/marine/weather-icon';
import { Heading, Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { EntryReadings } from './entry-readings';
import { EntryTags } from './entry-tags';

interface EntryRowProps {
  entry: LogEntry;
  /** Shows the day's heading above the row. */
  startsDay: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, startsDay }: EntryRowProps): ReactNode {
  const { formatQuantity, formatSpot, formatTime, formatWeatherCode, formatZonedTime } =
    useFormatter();
  const { id, utcOffsetMin, wmoCode, airTempC, notes } = entry;
  const timeMs = Date.parse(entry.time);

  return (
    <Column gap="s">
      {startsDay && (
        <Heading level={3} color="secondary">
          {formatTime(timeMs, 'fullDate', utcOffsetMin)}
        </Heading>
      )}
      <Touchable
        role="button"
        testID="entry-row"
        onPress={() => router.navigate({ pathname: '/entry', params: { entryId: id } })}
      >
        <Card style={styles.card}>
          <Row gap="s">
            <Column fills>
              <Text isBold>{formatZonedTime(timeMs, 'time', utcOffsetMin)}</Text>
              <Text variant="caption" color="secondary">
                {formatSpot(entry)}
              </Text>
            </Column>
            <View style={styles.weather}>
              {wmoCode !== null && (
                <Figure label={formatWeatherCode(wmoCode)} accessible={false}>
                  <WeatherIcon
                    kind={getWeatherKind(wmoCode)}
                    isNight={!isDaylight(entry, timeMs)}
                    size={30}
                  />
                </Figure>
              )}
              {airTempC !== null && (
                <Text variant="caption" color="secondary">
                  {formatQuantity('temperature', airTempC)}
                </Text>
              )}
            </View>
          </Row>
          <EntryReadings entry={entry} />
          <EntryTags entry={entry} />
          {notes !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {notes}
            </Text>
          )}
        </Card>
      </Touchable>
    </Column>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.m, gap: SPACE.xs },
  weather: { alignItems: 'center' },
});
