import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { describeModelFailure } from '../../core/models/describeModelFailure';
import type { ProviderTestResult } from '../../core/providers/ProviderService';
import { Banner } from '../../ui/Banner';
import { formatModelCount } from './formatModelCount';

export function ProviderTestBanner({ result }: { result: ProviderTestResult }): ReactElement {
  if (result.kind === 'ok') {
    const description = `Your key works with ${formatModelCount(result.modelCount)}.`;
    return <Banner tone="accent" icon={CircleCheck} title="Connected" description={description} />;
  }
  const { title, description } = describeModelFailure(result.failure);
  return <Banner tone="danger" icon={CircleAlert} title={title} description={description} />;
}
