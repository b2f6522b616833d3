import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/layout';
import type { PositionFailure } from './use-current-position';

interface LocationFailureBannerProps {
  failure: PositionFailure;
  onDismiss: () => void;
}

export function LocationFailureBanner({
  failure,
  onDismiss,
}: LocationFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { message, detail, openSettings } = failure;
  return (
    <Banner tone="caution" message={message} detail={detail}>
      <ButtonRow>
        {openSettings && (
          <Button label={t('map.location.openSettings')} onPress={openSettings} isCompact />
        )}
        <Button label={t('map.location.dismiss')} onPress={onDismiss} isCompact />
      </ButtonRow>
    </Banner>
  );
}
