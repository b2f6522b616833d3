import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Button, IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { LiveText } from '../../../ui/live-text';
import { ForecastProvenance } from '../../../ui/marine/forecast-provenance';
import { Text } from '../../../ui/text';
import { useSeaForm } from '../sea-form-context';
import { ForecastStatusBanner } from './forecast-status-banner';
import { TimeButtons } from './time-buttons';

export function SpotSection(): ReactNode {
  const { t } = useTranslation();
  const { formatSpot, formatZonedTime } = useFormatter();
  const [{ request, forecast, status }, dispatch] = useSeaForm();
  const mapButton = (
    <Button icon={MapIcon} label={t('predict.pickOnMap')} onPress={() => router.navigate('/map')} />
  );

  if (!request) {
    return (
      <Card>
        <Text>{t('predict.pickHint')}</Text>
        {mapButton}
      </Card>
    );
  }

  return (
    <>
      <Card>
        <Row gap="s">
          <Icon glyph={MapPin} color="action" />
          <Column fills>
            <Text isBold>{formatSpot(request.spot)}</Text>
            <LiveText>{formatZonedTime(request.timeMs, 'dayTime')}</LiveText>
          </Column>
          <IconButton
            variant="plain"
            icon={X}
            label={t('predict.clearSpot')}
            onPress={() => dispatch({ type: 'reset' })}
          />
        </Row>
        {mapButton}
      </Card>
      <TimeButtons />
      {/* What changes height stays below the buttons, so that they do not move between taps. */}
      <ForecastStatusBanner />
      {forecast && <ForecastProvenance source={forecast} pin={request.spot} />}
      {status === 'loading' && (
        <Text variant="caption" color="secondary">
          {t('forecast.fetching')}
        </Text>
      )}
    </>
  );
}
