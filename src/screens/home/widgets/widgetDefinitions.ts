import Calendar from 'lucide-react-native/icons/calendar';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Hand from 'lucide-react-native/icons/hand';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import type { WidgetType } from '../../../core/home/widgetSettings';
import type { IconComponent } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme';

export const WIDGET_DEFINITIONS: Record<
  WidgetType,
  { title: string; description: string; icon: IconComponent; tone: Tone }
> = {
  needs_you: {
    title: 'Needs you',
    description: 'Approvals, sign-ins and failed checks',
    icon: Hand,
    tone: 'warning',
  },
  next_meeting: {
    title: 'Next meeting',
    description: 'What’s next and when to leave',
    icon: Calendar,
    tone: 'info',
  },
  weather: {
    title: 'Weather',
    description: 'Now and the next few hours',
    icon: CloudSun,
    tone: 'info',
  },
  prices: {
    title: 'Followed prices',
    description: 'The latest price and its trend',
    icon: Tag,
    tone: 'accent',
  },
  tasks: { title: 'Scheduled', description: 'What runs next', icon: Repeat, tone: 'accent' },
};
