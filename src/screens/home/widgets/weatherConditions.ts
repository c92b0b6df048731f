import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { WeatherCondition, WeatherSample } from '../../../core/weather/Weather';
import type { IconComponent } from '../../../ui/Icon';

interface ConditionStyle {
  label: string;
  icon: IconComponent;
  nightIcon?: IconComponent;
  hasPrecipitation?: boolean;
}

export const WEATHER_CONDITIONS: Record<WeatherCondition, ConditionStyle> = {
  clear: { label: 'Clear', icon: Sun, nightIcon: Moon },
  partly_cloudy: { label: 'Partly cloudy', icon: CloudSun, nightIcon: CloudMoon },
  cloudy: { label: 'Cloudy', icon: Cloud },
  fog: { label: 'Fog', icon: CloudFog },
  drizzle: { label: 'Drizzle', icon: CloudDrizzle, hasPrecipitation: true },
  rain: { label: 'Rain', icon: CloudRain, hasPrecipitation: true },
  snow: { label: 'Snow', icon: CloudSnow, hasPrecipitation: true },
  thunderstorm: { label: 'Storms', icon: CloudLightning, hasPrecipitation: true },
};

export function getWeatherIcon({ condition, isDay }: WeatherSample): IconComponent {
  const { icon, nightIcon = icon } = WEATHER_CONDITIONS[condition];
  return isDay ? icon : nightIcon;
}
