import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Leaf from 'lucide-react-native/icons/leaf';
import Pill from 'lucide-react-native/icons/pill';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from './blocks/article';
import { Callout } from './blocks/callout';
import { BoatMotionDrawing } from './drawings/boat-motion-drawing';
import { WristPointDrawing } from './drawings/wrist-point-drawing';
import { FirstStepsCard } from './first-steps-card';
import type { MedicineId } from './medicines/dosages';
import { MedicineList } from './medicines/medicine-list';
import { RadioScript } from './radio-script';

/** The medicines whose cards cover use after nausea has begun. */
const MEDICINE_IDS: MedicineId[] = ['dimenhydrinate', 'hyoscineTablets'];

export function ReliefArticles(): ReactNode {
  const { t } = useTranslation();
  const articles = t('guide.relief', { returnObjects: true });
  const { mayday, panPan } = articles.help;
  const { recipe } = articles.diet;
  return (
    <>
      <FirstStepsCard {...articles.now} />
      <Article icon={RadioTower} iconColor="error" text={articles.help}>
        <Callout tone="danger" title={mayday.title} items={mayday.signs} />
        <Callout tone="caution" title={panPan.title} items={panPan.signs} />
        <RadioScript />
      </Article>
      <Article icon={AlarmSmoke} iconColor="error" text={articles.carbonMonoxide} />
      <Article icon={Eye} text={articles.behavior}>
        <BoatMotionDrawing />
      </Article>
      <Article icon={HeartHandshake} text={articles.care} />
      <Article icon={GlassWater} text={articles.diet}>
        <Callout tone="info" title={recipe.title} items={recipe.ingredients} note={recipe.note} />
      </Article>
      <Article icon={Pill} text={articles.medication}>
        <MedicineList medicineIds={MEDICINE_IDS} />
      </Article>
      <Article icon={Users} text={articles.risks} />
      <Article icon={Leaf} text={articles.remedies}>
        <WristPointDrawing />
      </Article>
      <Article icon={Ear} text={articles.causes} />
    </>
  );
}
