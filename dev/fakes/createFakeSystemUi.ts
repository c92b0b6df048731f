import type {
  ConfirmationDialog,
  HapticKind,
  SystemUi,
} from '../../src/core/device/DevicePlatform';

export type SystemUiCall =
  | { kind: 'confirmation'; dialog: ConfirmationDialog }
  | { kind: 'haptic'; hapticKind: HapticKind }
  | { kind: 'copy' | 'share'; text: string }
  | { kind: 'external_url'; url: string }
  | { kind: 'system_settings' };

export interface FakeSystemUi extends SystemUi {
  readonly calls: readonly SystemUiCall[];
  setConfirmationResult(isConfirmed: boolean): void;
}

export function createFakeSystemUi(): FakeSystemUi {
  const calls: SystemUiCall[] = [];
  let confirmationResult = true;
  return {
    calls,
    setConfirmationResult(isConfirmed) {
      confirmationResult = isConfirmed;
    },
    async showConfirmation(dialog) {
      calls.push({ kind: 'confirmation', dialog });
      return confirmationResult;
    },
    playHaptic: (hapticKind) => void calls.push({ kind: 'haptic', hapticKind }),
    copyText: async (text) => void calls.push({ kind: 'copy', text }),
    shareText: async (text) => void calls.push({ kind: 'share', text }),
    openExternalUrl: async (url) => void calls.push({ kind: 'external_url', url }),
    openSystemSettings: async () => void calls.push({ kind: 'system_settings' }),
  };
}
