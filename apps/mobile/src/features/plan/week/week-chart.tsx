import { listWeekDays, type Rating } from '@seasick/core/planning';
import { type ComponentProps, Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { Deferred } from '../../../ui/deferred';
import { Text } from '../../../ui/text';
import { BarsLegend } from './bars-legend';
import { DAY_COLUMNS, DayRow } from './day-row';
import { HourGrid } from './hour-grid';

const AXIS_HOURS = [0, 6, 12, 18];

interface WeekChartProps extends Pick<ComponentProps<typeof HourGrid>, 'getAction'> {
  title: string;
  ratings: Rating[];
  nowMs: number;
}

export function WeekChart({ title, ratings, nowMs, getAction }: WeekChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatHourOfDay } = useFormatter();
  const [expandedDayMs, setExpandedDayMs] = useState<number | null>(null);

  return (
    <Card title={title}>
      <View>
        <View aria-hidden style={DAY_COLUMNS.row}>
          <View style={DAY_COLUMNS.day} />
          {AXIS_HOURS.map((hour) => (
            <Text
              key={hour}
              variant="small"
              color="secondary"
              allowFontScaling={false}
              style={styles.axisLabel}
            >
              {formatHourOfDay(hour)}
            </Text>
          ))}
          <Text
            isCentered
            style={DAY_COLUMNS.score}
            variant="small"
            color="secondary"
            allowFontScaling={false}
          >
            {t('plan.week.lowest')}
          </Text>
        </View>
        {listWeekDays(nowMs).map((day) => {
          const dayRatings = ratings.filter(
            ({ timeMs }) => timeMs >= day.startMs && timeMs < day.endMs,
          );
          const isExpanded = day.startMs === expandedDayMs;
          return (
            <Fragment key={day.startMs}>
              <DayRow
                day={day}
                ratings={dayRatings}
                isExpanded={isExpanded}
                onPress={() => setExpandedDayMs(isExpanded ? null : day.startMs)}
              />
              {isExpanded && <HourGrid ratings={dayRatings} getAction={getAction} />}
            </Fragment>
          );
        })}
      </View>
      <Deferred>
        <Text variant="caption" color="secondary">
          {t('plan.week.chartHint')}
        </Text>
        <BarsLegend />
      </Deferred>
    </Card>
  );
}

const styles = StyleSheet.create({ axisLabel: { flex: 1 } });
