import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../services/navigation';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const SECTIONS = [
  { key: 'score', icon: Gauge },
  { key: 'blindSpots', icon: EyeOff },
  { key: 'warnings', icon: TriangleAlert },
  { key: 'seasickness', icon: Users },
] as const;

export function ModelScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('model.title')} onBack={() => goBack('/')}>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key} title={t(`model.${key}.title`)} icon={icon}>
          {t(`model.${key}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
