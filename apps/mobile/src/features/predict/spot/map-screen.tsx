import { floorToHour, hasWaves } from '@seasick/core';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { PositionPicker } from '../../../map/position-picker';
import { goBack } from '../../../services/navigation';
import { useNowMs } from '../../../services/use-now';
import { Column } from '../../../ui/layout';
import { CreditLink } from '../../../ui/marine/credit-link';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { MAX_PINNED_FONT_SCALE } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useIsKeyboardVisible } from '../../../ui/use-is-keyboard-visible';
import { useSeaForm } from '../sea-form-context';
import { TimeButtons } from './time-buttons';
import { useForecastRequests } from './use-forecast-requests';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [{ request, status, forecast }] = useSeaForm();
  const { pickSpot } = useForecastRequests();
  const isFocused = useIsFocused();
  const [initialRequest] = useState(request);

  // A new pick returns to Predict when its request settles. A time change stays on the map.
  const isPickSettled = request !== initialRequest && request?.isPick && status !== 'loading';
  useEffect(() => {
    if (isPickSettled && isFocused) goBack('/');
  }, [isPickSettled, isFocused]);

  return (
    <Screen
      title={t('map.title')}
      layout="fill"
      onBack={() => goBack('/')}
      headerActions={
        forecast && (
          <Column style={styles.credit}>
            <CreditLink credit={forecast.credit} />
          </Column>
        )
      }
      // The search results need the room that the keyboard leaves.
      footer={
        !isKeyboardVisible && (
          <>
            <ForecastSummary />
            <TimeButtons />
          </>
        )
      }
    >
      <PositionPicker
        markers={request ? [{ id: 'pin', position: request.spot, isSelected: true }] : []}
        onPick={pickSpot}
      />
    </Screen>
  );
}

/** The target time, and in one line what the pin's forecast says for it. */
function ForecastSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatCompassPoint, formatQuantity, formatZonedTime } = useFormatter();
  const [{ request, selectedTimeMs, status, forecast }] = useSeaForm();
  const currentHourMs = floorToHour(useNowMs());
  const hasFailed = status !== 'ready' && status !== 'loading';

  function getSummary(): string {
    if (status === 'loading') return t('forecast.fetching');
    if (hasFailed) return t(`forecast.failures.${status}`);
    if (!forecast || !hasWaves(forecast)) return t('predict.mapHint');
    return t('predict.waveSummary', {
      height: formatQuantity('length', forecast.waveHeightM),
      period: formatQuantity('period', forecast.wavePeriodS),
      direction: formatCompassPoint(forecast.waveFromDeg),
    });
  }

  const summary = getSummary();
  useAnnouncement(summary);
  return (
    <Column>
      <Text isBold isCentered maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {formatZonedTime(request?.timeMs ?? selectedTimeMs ?? currentHourMs, 'dayTime')}
      </Text>
      <Text
        role="status"
        variant="caption"
        color={hasFailed ? 'error' : 'text'}
        isBold={hasFailed}
        isCentered
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {summary}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ credit: { maxWidth: '50%' } });
