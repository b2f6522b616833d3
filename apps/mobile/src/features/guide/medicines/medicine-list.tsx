import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider } from '../../../ui/layout';
import { Callout } from '../blocks/callout';
import type { MedicineId } from './dosages';
import { MedicineCard } from './medicine-card';

/** Medicine cards, always preceded by the cautions that apply to all of them. */
export function MedicineList({ medicineIds }: { medicineIds: MedicineId[] }): ReactNode {
  const { t } = useTranslation();
  const { title, rules } = t('guide.medicineRules', { returnObjects: true });
  return (
    <>
      <Callout tone="caution" title={title} items={rules} />
      <Column>
        <Divider />
        {medicineIds.map((medicineId) => (
          <MedicineCard key={medicineId} medicineId={medicineId} />
        ))}
      </Column>
    </>
  );
}
