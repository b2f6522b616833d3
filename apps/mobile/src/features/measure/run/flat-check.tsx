import { MAX_TILT_DEG, type Tilt } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Banner } from '../../../ui/banner';
import { Column } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { BubbleLevel } from './bubble-level';

interface FlatCheckProps {
  /** Undefined until the first reading. */
  tilt: Tilt | undefined;
  wasTilted: boolean;
}

export function FlatCheck({ tilt, wasTilted }: FlatCheckProps): ReactNode {
  const { t } = useTranslation();
  const { formatWithUnit } = useFormatter();
  const formatAngle = (angleDeg: number): string =>
    formatWithUnit(angleDeg, { symbol: '°', decimals: 0 });

  return (
    <>
      {wasTilted ? (
        <Banner
          tone="caution"
          message={t('measure.flatCheck.tilted')}
          detail={t('measure.flatCheck.tiltedDetail')}
        />
      ) : (
        <Column>
          <Heading isCentered>{t('measure.flatCheck.settling')}</Heading>
          <Text color="secondary" isCentered>
            {t('measure.flatCheck.settlingDetail')}
          </Text>
        </Column>
      )}
      <Column accessible>
        <BubbleLevel tilt={tilt} />
        <Text variant="title" isCentered>
          {t('measure.flatCheck.tilt', { angle: tilt ? formatAngle(tilt.angleDeg) : '–' })}
        </Text>
        <Text variant="caption" color="secondary" isCentered>
          {t('measure.flatCheck.limit', { angle: formatAngle(MAX_TILT_DEG) })}
        </Text>
      </Column>
    </>
  );
}
