import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Leaf from 'lucide-react-native/icons/leaf';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from './blocks/article';
import { BoatMotionDrawing } from './drawings/boat-motion-drawing';
import { HorizonDrawing } from './drawings/horizon-drawing';
import { WristPointDrawing } from './drawings/wrist-point-drawing';
import { GuideText } from './font/guide-text';
import { GINGER_DOSAGE, MEDICINE_DOSAGES, type MedicineId } from './medicines/dosages';
import { MedicineList } from './medicines/medicine-list';
import { useFormattedDosage } from './medicines/use-formatted-dosage';

const MEDICINE_IDS = Object.keys(MEDICINE_DOSAGES) as MedicineId[];

export function PreventArticles(): ReactNode {
  const { t } = useTranslation();
  const gingerDosage = useFormattedDosage(GINGER_DOSAGE);
  const articles = t('guide.prevent', { returnObjects: true, replace: { ginger: gingerDosage } });
  return (
    <>
      <Article icon={Ear} text={articles.causes}>
        <HorizonDrawing />
      </Article>
      <Article icon={Eye} text={articles.behavior}>
        <BoatMotionDrawing />
      </Article>
      <Article icon={Utensils} text={articles.diet} />
      <Article icon={Users} text={articles.risks} />
      <Article icon={Leaf} text={articles.remedies}>
        <WristPointDrawing />
      </Article>
      <Article icon={Backpack} text={articles.tools} />
      <Article icon={Pill} text={articles.medication}>
        <MedicineList medicineIds={MEDICINE_IDS} />
        <GuideText>{articles.medication.tradipitant}</GuideText>
      </Article>
      <Article icon={Baby} text={articles.family} />
    </>
  );
}
