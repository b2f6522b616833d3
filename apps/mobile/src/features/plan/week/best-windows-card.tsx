import { HOUR_MS } from '@seasick/core';
import { findBestWindows, type Rating, type TripWindow } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { useSettings } from '../../../services/preferences';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Heading, Text } from '../../../ui/text';
import { RatingBadge } from './rating-badge';

interface BestWindowsCardProps {
  titles: { daylight: string; anyTime: string };
  departures: Rating[];
  durationH: number;
  onSelect: (departure: Rating) => void;
  children?: ReactNode;
}

export function BestWindowsCard({
  titles,
  departures,
  durationH,
  onSelect,
  children,
}: BestWindowsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatOffset, formatTimeRange } = useFormatter();
  const [{ allowsNight }, updateSettings] = useSettings();
  const [best, ...alternatives] = findBestWindows(departures, allowsNight);
  const formatWindow = ({ timeMs }: TripWindow): string =>
    formatTimeRange(timeMs, timeMs + durationH * HOUR_MS);

  return (
    <Card>
      <Column testID="best-windows">
        <Heading variant="caption" color="secondary">
          {allowsNight ? titles.anyTime : titles.daylight}
        </Heading>
        {best && (
          <ListRow
            title={<Text variant="heading">{formatWindow(best)}</Text>}
            subtitle={`${formatOffset(best.timeMs)} · ${t(`comfort.verdicts.${best.worst.comfort.verdict}`)}`}
            trailing={<RatingBadge rating={best} />}
            onPress={() => onSelect(best)}
          />
        )}
        {alternatives.map((window) => (
          <Column key={window.timeMs}>
            <Divider />
            <ListRow
              title={<Text>{formatWindow(window)}</Text>}
              trailing={<RatingBadge rating={window} />}
              onPress={() => onSelect(window)}
            />
          </Column>
        ))}
        {best && (
          <Text variant="caption" color="secondary">
            {t('plan.week.scoreMeaning')}
          </Text>
        )}
      </Column>
      {!best && <NoWindowBanner departures={departures} />}
      {children}
      <Checkbox
        label={t('plan.week.allowNight')}
        isChecked={allowsNight}
        onChange={(isChecked) => updateSettings({ allowsNight: isChecked })}
      />
    </Card>
  );
}

function NoWindowBanner({ departures }: { departures: Rating[] }): ReactNode {
  const { t } = useTranslation();
  const reason = findBestWindows(departures, true).length > 0 ? 'noDaylightWindow' : 'noWindow';
  return (
    <Banner
      tone="info"
      message={t(`plan.week.${reason}`)}
      detail={t(`plan.week.${reason}Detail`)}
    />
  );
}
