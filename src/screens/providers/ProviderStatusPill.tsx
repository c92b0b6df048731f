import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { describeModelFailure } from '../../core/models/describeModelFailure';
import type { Provider } from '../../core/providers/Provider';
import { StatusPill } from '../../ui/StatusPill';

export function ProviderStatusPill({ provider }: { provider: Provider }): ReactElement {
  if (provider.status === 'ok') return <StatusPill label="Connected" tone="accent" icon={Check} />;
  if (!provider.lastFailure) return <StatusPill label="Not tested" />;
  const { title } = describeModelFailure(provider.lastFailure);
  return <StatusPill label={title} tone="danger" icon={CircleAlert} />;
}
