import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { TaskCheck } from '../../core/tasks/TaskCheck';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

export const CHECK_STYLES: Record<TaskCheck['state'], { icon: IconComponent; tone: Tone }> = {
  ok: { icon: Check, tone: 'neutral' },
  condition_met: { icon: BellRing, tone: 'accent' },
  failed: { icon: TriangleAlert, tone: 'warning' },
  skipped: { icon: WifiOff, tone: 'neutral' },
};
