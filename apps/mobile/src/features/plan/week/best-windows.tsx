import { findBestWindows, type Rating } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../../services/preferences';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Deferred } from '../../../ui/deferred';
import { Column, Divider } from '../../../ui/layout';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Heading, Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { WindowRow } from './window-row';

interface BestWindowsProps {
  titles: { daylight: string; anyTime: string };
  departures: Rating[];
  durationH: number;
  onSelect: (departure: Rating) => void;
  /** A control that sets `durationH`. */
  durationControl?: ReactNode;
  /** The chart. It follows the best window directly, so that both fit on one screen. */
  children: ReactNode;
}

export function BestWindows({
  titles,
  departures,
  durationControl,
  children,
  ...rowProps
}: BestWindowsProps): ReactNode {
  const { t } = useTranslation();
  const [{ allowsNight }, updateSettings, hasSaveFailed] = useSettings();
  const windows = findBestWindows(departures, allowsNight);
  const [best] = windows;

  return (
    <>
      {best ? (
        <Card isList testID="best-window" style={{ paddingTop: SPACE.m }}>
          <Heading variant="caption" color="secondary">
            {allowsNight ? titles.anyTime : titles.daylight}
          </Heading>
          <WindowRow isProminent window={best} {...rowProps} />
        </Card>
      ) : (
        <NoWindowBanner
          departures={departures}
          onAllowNight={() => updateSettings({ allowsNight: true })}
        />
      )}
      {children}
      <Deferred>
        <Card>
          {durationControl}
          <Checkbox
            label={t('plan.week.allowNight')}
            isChecked={allowsNight}
            onChange={(isChecked) => updateSettings({ allowsNight: isChecked })}
          />
          {hasSaveFailed && <SaveFailedBanner />}
          {best && (
            <Column>
              {windows.map((window) => (
                <Column key={window.timeMs}>
                  <Divider />
                  <WindowRow window={window} {...rowProps} />
                </Column>
              ))}
              <Text variant="caption" color="secondary">
                {t('plan.week.scoreMeaning')}
              </Text>
            </Column>
          )}
        </Card>
      </Deferred>
    </>
  );
}

function NoWindowBanner({
  departures,
  onAllowNight,
}: {
  departures: Rating[];
  onAllowNight: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const hasNightWindow = findBestWindows(departures, true).length > 0;
  const reason = hasNightWindow ? 'noDaylightWindow' : 'noWindow';
  return (
    <Banner tone="info" message={t(`plan.week.${reason}`)} detail={t(`plan.week.${reason}Detail`)}>
      {hasNightWindow && (
        <Button isCompact label={t('plan.week.allowNight')} onPress={onAllowNight} />
      )}
    </Banner>
  );
}
