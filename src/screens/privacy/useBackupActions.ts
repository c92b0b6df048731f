import { useState } from 'react';
import type { Backup } from '../../core/backup/Backup';
import { BackupError } from '../../core/backup/BackupError';
import { describeStorageFault } from '../services/describeStorageFault';
import { useDateFormatter } from '../services/useDateFormatter';
import { useServices } from '../services/useServices';
import { useDataControls } from './useDataControls';

type BackupAction = 'backup' | 'restore';

interface BackupActions {
  pendingAction: BackupAction | null;
  failure: BackupError['explanation'] | null;
  startAction(action: BackupAction): void;
}

const FAILURE_TITLES = { backup: 'Couldn’t make a backup', restore: 'Couldn’t read that file' };

function describeContent({ records }: Backup): string {
  const formatCount = (noun: string, { length }: unknown[] = []): string =>
    `${length} ${noun}${length === 1 ? '' : 's'}`;
  return `${formatCount('chat', records.chats)}, ${formatCount('task', records.tasks)} and ${formatCount('file', records.files)}`;
}

export function useBackupActions(): BackupActions {
  const { backups, device } = useServices();
  const { restoreBackup } = useDataControls();
  const { formatDayAndTime } = useDateFormatter();
  const [pendingAction, setPendingAction] = useState<BackupAction | null>(null);
  const [failure, setFailure] = useState<BackupActions['failure']>(null);

  async function requestRestore(): Promise<void> {
    const backup = await backups.pickBackup();
    if (!backup) return;
    const createdText = formatDayAndTime(backup.createdAt, device.clock.getNow());
    const isConfirmed = await device.systemUi.showConfirmation({
      title: 'Replace everything in this app?',
      message: `This backup (${createdText}) has ${describeContent(backup)}. Your current data, keys and site sign-ins are erased. This can’t be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) await restoreBackup(backup);
  }

  async function runAction(action: BackupAction): Promise<void> {
    setFailure(null);
    setPendingAction(action);
    try {
      await (action === 'backup' ? backups.shareBackup() : requestRestore());
    } catch (error) {
      const description = describeStorageFault(error) ?? 'Nothing has changed. Try again.';
      setFailure(
        error instanceof BackupError
          ? error.explanation
          : { title: FAILURE_TITLES[action], description },
      );
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, failure, startAction: (action) => void runAction(action) };
}
