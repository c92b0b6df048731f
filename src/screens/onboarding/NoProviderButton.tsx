import type { ReactElement } from 'react';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';
import { Button } from '../../ui/Button';
import { useOnDeviceStatus } from '../models/useOnDeviceStatus';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useCompleteOnboarding } from './useCompleteOnboarding';

/** Finishes onboarding without a provider, with the on-device model where the phone has one. */
export function NoProviderButton(): ReactElement {
  const { models } = useServices();
  const completeOnboarding = useCompleteOnboarding();
  const reportFailure = useFailureToast();
  const status = useOnDeviceStatus();

  function selectOnDeviceModel(): void {
    reportFailure(
      models.setDefaultModel(ON_DEVICE_MODEL.id).then(completeOnboarding),
      'Couldn’t save your choice. Try again.',
    );
  }

  return status && status !== 'unsupported' ? (
    <Button label="Use on-device only" variant="secondary" onPress={selectOnDeviceModel} />
  ) : (
    <Button label="Look around first" variant="secondary" onPress={completeOnboarding} />
  );
}
