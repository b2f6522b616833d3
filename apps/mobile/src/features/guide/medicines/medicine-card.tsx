import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider } from '../../../ui/layout';
import { Callout } from '../blocks/callout';
import { Disclosure } from '../blocks/disclosure';
import { Tip } from '../blocks/tip';
import { GuideText } from '../font/guide-text';
import { MEDICINE_DOSAGES, type MedicineId } from './dosages';
import { useFormattedDosage } from './use-formatted-dosage';

const ROW_NAMES = ['dose', 'timing', 'limit', 'contraindications', 'cautions'] as const;

export function MedicineCard({ medicineId }: { medicineId: MedicineId }): ReactNode {
  const { t } = useTranslation();
  const dosage = useFormattedDosage(MEDICINE_DOSAGES[medicineId]);
  const text = t(`guide.medicines.${medicineId}`, { returnObjects: true, replace: dosage });
  return (
    <Column>
      <Disclosure headingLevel={3} title={text.name}>
        {ROW_NAMES.map((rowName) => (
          <Tip key={rowName} lead={t(`guide.medicineLabels.${rowName}`)} text={text[rowName]} />
        ))}
        {'warning' in text && (
          <Callout tone="caution" title={text.warning.title} items={text.warning.signs} />
        )}
        <GuideText color="action" isBold>
          {t('guide.askPharmacist')}
        </GuideText>
      </Disclosure>
      <Divider />
    </Column>
  );
}
