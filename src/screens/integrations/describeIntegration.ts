import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Folder from 'lucide-react-native/icons/folder';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lamp from 'lucide-react-native/icons/lamp';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Users from 'lucide-react-native/icons/users';
import type { IntegrationName } from '../../core/integrations/integrationGrants';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

interface IntegrationDescription {
  icon: IconComponent;
  tone: Tone;
  /** What the assistant can do, and which service other than the provider receives data. */
  text: string;
}

const DESCRIPTIONS: Record<IntegrationName, IntegrationDescription> = {
  calendar: { icon: CalendarDays, tone: 'accent', text: 'Find free time, add and move events' },
  reminders: { icon: ListChecks, tone: 'accent', text: 'List, add and tick off reminders' },
  contacts: { icon: Users, tone: 'accent', text: 'Look up and add people' },
  maps: {
    icon: MapPin,
    tone: 'info',
    text: 'Places and travel times. Apple Maps gets your location.',
  },
  weather: {
    icon: CloudSun,
    tone: 'info',
    text: 'Forecasts. Open-Meteo gets your rough location.',
  },
  health: { icon: HeartPulse, tone: 'accent', text: 'Read steps, sleep, heart rate and workouts' },
  music: { icon: Music, tone: 'accent', text: 'Find, play and pause Apple Music' },
  home: {
    icon: Lamp,
    tone: 'accent',
    text: 'Lights and scenes. Locks, doors and alarms need your approval.',
  },
  files: { icon: Folder, tone: 'accent', text: 'Read and save in one folder that you choose' },
};

const ANDROID_TEXTS: Partial<Record<IntegrationName, string>> = {
  maps: 'Travel times. FOSSGIS (OpenStreetMap routing) gets your location. Directions open in Google Maps.',
  music: 'Play and pause in your music app',
};

export function describeIntegration(
  name: IntegrationName,
  operatingSystem: 'ios' | 'android',
): IntegrationDescription {
  const androidText = operatingSystem === 'android' ? ANDROID_TEXTS[name] : undefined;
  return { ...DESCRIPTIONS[name], ...(androidText && { text: androidText }) };
}
