import { VERDICTS } from '@seasick/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { DirectionView, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { Bar } from './comfort-bars';

const SWATCH = 'M1 1h16v16H1z';

export const BarsLegend = memo(function BarsLegend(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row wraps aria-hidden>
      <DirectionView direction="ltr">
        <Row gap="xs">
          <Text variant="small">{t('plan.week.smooth')}</Text>
          <Svg width={62} height={18}>
            {VERDICTS.map((verdict, index) => (
              <Bar
                key={verdict}
                kind={verdict}
                path={`M${1 + 12 * index} 17V${13 - 3 * index}h12V17z`}
              />
            ))}
          </Svg>
          <Text variant="small">{t('plan.week.rough')}</Text>
        </Row>
      </DirectionView>
      <LegendItem label={t('plan.week.warning')}>
        <Bar kind="hazard" path={SWATCH} />
      </LegendItem>
      <LegendItem label={t('plan.week.night')}>
        <Path d={SWATCH} fill={colors.night} />
      </LegendItem>
      <LegendItem label={t('plan.week.noData')}>
        <Bar kind="unknown" path={SWATCH} />
      </LegendItem>
    </Row>
  );
});

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={18} height={18}>
        {children}
      </Svg>
      <Text variant="small">{label}</Text>
    </Row>
  );
}
