import type { SystemUi } from '../../core/device/DevicePlatform';

export function confirmErasure(systemUi: SystemUi): Promise<boolean> {
  return systemUi.showConfirmation({
    title: 'Delete all data?',
    message:
      'This stops all work and erases your chats, tasks, files, details, keys and site sign-ins from this phone. It can’t be undone. Backups you saved elsewhere stay.',
    confirmLabel: 'Delete everything',
    isDestructive: true,
  });
}
