import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Provider } from '../../core/providers/Provider';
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
  message: 'Its key is erased from this phone. Your chats stay.',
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
  testProvider: () => void;
  saveProvider: () => void;
  deleteProvider: () => void;
}

/** Calls `onFinish` after a save or a deletion. */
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
    defaultValues: { kind: stored?.kind ?? 'gemini', label: stored?.label ?? '', apiKey: '' },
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
    leaveForm(onFinish);
  }

  const submitSave = form.handleSubmit((input) =>
    storeChanges(input).then(() => leaveForm(onFinish)),
  );
  return {
    form,
    providerId,
    isTesting,
    testResult: isDirty ? null : testResult,
    testProvider: () => reportFailure(form.handleSubmit(storeAndTest)(), SAVE_FAILURE_MESSAGE),
    saveProvider: () => reportFailure(submitSave(), SAVE_FAILURE_MESSAGE),
    deleteProvider: () => reportFailure(confirmAndDelete(), 'Couldn’t remove it. Try again.'),
  };
}
