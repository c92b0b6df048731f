import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { describeModelFailure } from '../../core/models/describeModelFailure';
import type { ModelFailure } from '../../core/models/ModelFailure';
import type { ProviderTestResult } from '../../core/providers/ProviderService';
import { Banner } from '../../ui/Banner';
import { formatModelCount } from './formatModelCount';

interface ProviderTestBannerProps {
  result: ProviderTestResult;
  isOwnServer: boolean;
}

function describeTestFailure(
  failure: ModelFailure,
  isOwnServer: boolean,
): { title: string; description: string } {
  if (isOwnServer && failure.kind === 'no_connection') {
    return {
      title: 'No connection',
      description: 'Check the address, and that the server accepts connections from other devices.',
    };
  }
  if (isOwnServer && (failure.kind === 'model_unavailable' || failure.kind === 'unknown')) {
    return {
      title: 'No models there',
      description: 'That address has no model list. It usually ends in /v1.',
    };
  }
  return describeModelFailure(failure);
}

export function ProviderTestBanner({ result, isOwnServer }: ProviderTestBannerProps): ReactElement {
  if (result.kind === 'failed') {
    const { title, description } = describeTestFailure(result.failure, isOwnServer);
    return <Banner tone="danger" icon={CircleAlert} title={title} description={description} />;
  }
  if (result.modelCount === 0) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        title="No chat models"
        description="Load a model there, then test again."
      />
    );
  }
  const description = `You can use ${formatModelCount(result.modelCount)}.`;
  return <Banner tone="accent" icon={CircleCheck} title="Connected" description={description} />;
}
