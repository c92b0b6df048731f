import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { RecipientKind } from '../../core/audit/AuditLog';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

interface RecipientStyle {
  label: string;
  icon: IconComponent;
  tone: Tone;
  emptyDescription: string;
}

export const RECIPIENT_STYLES: Record<RecipientKind, RecipientStyle> = {
  provider: {
    label: 'Providers',
    icon: Sparkle,
    tone: 'info',
    emptyDescription: 'Each request to your AI provider appears here.',
  },
  site: {
    label: 'Sites',
    icon: Globe,
    tone: 'neutral',
    emptyDescription: 'Each site that the assistant opens appears here.',
  },
  approval: {
    label: 'Approvals',
    icon: ShieldCheck,
    tone: 'accent',
    emptyDescription: 'Each action that you approve or decline appears here.',
  },
  tool_server: {
    label: 'Tool servers',
    icon: Server,
    tone: 'neutral',
    emptyDescription: 'Each request to a tool server that you added appears here.',
  },
  service: {
    label: 'Services',
    icon: CloudSun,
    tone: 'neutral',
    emptyDescription: 'Each weather or travel time request appears here.',
  },
};
