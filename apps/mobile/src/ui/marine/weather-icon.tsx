import type { WeatherKind } from '@seasick/core/logbook';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Tornado from 'lucide-react-native/icons/tornado';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { type Glyph, Icon } from '../icon';

export const WEATHER_GLYPHS: Record<WeatherKind, Glyph> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloudy,
  haze: Haze,
  wind: Wind,
  funnel: Tornado,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  hail: CloudHail,
  thunder: CloudLightning,
};
const NIGHT_GLYPHS = { ...WEATHER_GLYPHS, clear: Moon, partlyCloudy: CloudMoon };

interface WeatherIconProps {
  kind: WeatherKind;
  isNight?: boolean;
  size?: number;
}

export function WeatherIcon({ kind, isNight, size }: WeatherIconProps): ReactNode {
  return (
    <Icon glyph={(isNight ? NIGHT_GLYPHS : WEATHER_GLYPHS)[kind]} color="action" size={size} />
  );
}
