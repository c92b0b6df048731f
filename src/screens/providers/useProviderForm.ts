import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Provider, ProviderKind } from '../../core/providers/Provider';
import { providerDefinitions } from '../../core/providers/providerDefinitions';
import {
  providerEditInputSchema,
  providerInputSchema,
  type ProviderInput,
} from '../../core/providers/providerInputSchema';
import type { ProviderTestResult } from '../../core/providers/ProviderService';
import { useDiscardConfirmation } from '../navigation/useDiscardConfirmation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save your key. Try again.';
const REMOVAL_DIALOG = {
  title: 'Remove this provider?',
  message:
    'Its key is erased from this phone. Your chats and tasks stay, and wait for you to choose another model.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export interface ProviderForm {
  form: UseFormReturn<ProviderInput>;
  /** Set once the provider is stored, which a test also does. */
  providerId: string | undefined;
  isTesting: boolean;
  /** Null until a test ends, and while the form differs from what was tested. */
  testResult: ProviderTestResult | null;
  /** Clears the key and the address, which belong to the previous kind. */
  selectKind: (kind: ProviderKind) => void;
  testProvider: () => void;
  saveProvider: () => void;
  deleteProvider: () => void;
}

function getDefaultValues(stored: Provider | undefined): ProviderInput {
  if (!stored) return { kind: 'gemini', label: '', apiKey: '', baseUrl: '' };
  const { kind, label, baseUrl } = stored;
  return {
    kind,
    label,
    apiKey: '',
    baseUrl: providerDefinitions[kind].baseUrl === '' ? baseUrl : '',
  };
}

/** Calls `onFinish` after a save, or after the deletion of `stored`. */
export function useProviderForm(stored: Provider | undefined, onFinish: () => void): ProviderForm {
  const { providers, device } = useServices();
  const reportFailure = useFailureToast();
  const [providerId, setProviderId] = useState(stored?.id);
  const [isTesting, setIsTesting] = useState(false);
  const [testResult, setTestResult] = useState<ProviderTestResult | null>(
    stored?.lastFailure ? { kind: 'failed', failure: stored.lastFailure } : null,
  );
  const form = useForm<ProviderInput>({
    resolver: zodResolver(providerId ? providerEditInputSchema : providerInputSchema),
    defaultValues: getDefaultValues(stored),
  });
  const { isDirty } = form.formState;
  const leaveForm = useDiscardConfirmation(isDirty);

  async function storeChanges(input: ProviderInput): Promise<string> {
    if (providerId && !isDirty) return providerId;
    const { id } = await providers.saveProvider(input, providerId);
    setProviderId(id);
    setTestResult(null);
    form.reset(input);
    return id;
  }

  async function storeAndTest(input: ProviderInput): Promise<void> {
    Keyboard.dismiss();
    setIsTesting(true);
    setTestResult(null);
    try {
      const result = await providers.testProvider(await storeChanges(input));
      setTestResult(result);
      device.systemUi.playHaptic(result.kind === 'ok' ? 'success' : 'warning');
    } finally {
      setIsTesting(false);
    }
  }

  async function confirmAndDelete(): Promise<void> {
    if (!providerId || !(await device.systemUi.showConfirmation(REMOVAL_DIALOG))) return;
    await providers.deleteProvider(providerId);
    if (stored) return leaveForm(onFinish);
    setProviderId(undefined);
    setTestResult(null);
    form.reset(getDefaultValues(undefined));
  }

  async function storeAndFinish(input: ProviderInput): Promise<void> {
    const isUntested = isDirty || !testResult;
    const id = await storeChanges(input);
    // The test loads the live model list, without which a custom server has no models.
    if (isUntested) reportFailure(providers.testProvider(id), 'Couldn’t test this provider.');
    leaveForm(onFinish);
  }

  return {
    form,
    providerId,
    isTesting,
    testResult: isDirty ? null : testResult,
    selectKind: (kind) => form.reset({ ...getDefaultValues(undefined), kind }),
    testProvider: () => reportFailure(form.handleSubmit(storeAndTest)(), SAVE_FAILURE_MESSAGE),
    saveProvider: () => reportFailure(form.handleSubmit(storeAndFinish)(), SAVE_FAILURE_MESSAGE),
    deleteProvider: () => reportFailure(confirmAndDelete(), 'Couldn’t remove it. Try again.'),
  };
}
