import { BehaviorSubject } from 'rxjs';
import type { Permission, PermissionStatus } from '../../src/core/integrations/Permission';

export interface FakePermission extends Permission {
  readonly status$: BehaviorSubject<PermissionStatus>;
}

/** Like the system, it prompts only while the status is undetermined. */
export function createFakePermission(
  status$ = new BehaviorSubject<PermissionStatus>('undetermined'),
  showPrompt: () => Promise<boolean> = async () => true,
): FakePermission {
  return {
    status$,
    getPermissionStatus: async () => status$.value,
    async requestPermission() {
      if (status$.value === 'undetermined')
        status$.next((await showPrompt()) ? 'granted' : 'denied');
      return status$.value;
    },
  };
}
