import { type Hazard, mergeHazards } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getHazardKey } from '../../i18n/hazard-key';
import { Banner } from '../banner';

export function HazardList({ hazards }: { hazards: Hazard[] }): ReactNode {
  const { t } = useTranslation();
  return mergeHazards(hazards).map((hazard) => (
    <Banner
      key={hazard.kind}
      tone={hazard.level}
      message={t(`${getHazardKey(hazard)}.title`)}
      detail={t(`${getHazardKey(hazard)}.detail`)}
    />
  ));
}
