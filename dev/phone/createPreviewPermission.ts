import type { PermissionStatus } from '../../src/core/integrations/Permission';
import { createFakePermission, type FakePermission } from '../fakes/createFakePermission';
import { createStoredValue } from './createStoredValue';
import { showConfirmation } from './systemOverlays';

/** A permission that shows a system-style prompt and survives a reload. */
export function createPreviewPermission(name: string): FakePermission {
  return createFakePermission(
    createStoredValue<PermissionStatus>(`${name}Permission`, 'undetermined'),
    () =>
      showConfirmation({
        title: `Allow “Ai Task Agent” to use ${name}?`,
        confirmLabel: 'Allow',
        cancelLabel: 'Don’t Allow',
      }),
  );
}
