import type { StoredFile } from '../../core/files/StoredFile';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

export const VIEWER_FAILURE_MESSAGE = 'No app on this phone opens this type of file.';

export interface FileActions {
  shareFile(file: StoredFile): void;
  viewFile(file: StoredFile): void;
  /** Deletes after confirmation, then calls `onDeleted`. */
  deleteFile(file: StoredFile, onDeleted?: () => void): void;
}

export function useFileActions(): FileActions {
  const { files, device } = useServices();
  const reportFailure = useFailureToast();

  async function confirmAndDelete(file: StoredFile, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await device.systemUi.showConfirmation({
      title: `Delete “${file.name}”?`,
      message: 'It is erased from this phone. Copies that you shared stay where they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await files.deleteFile(file.id);
    onDeleted?.();
  }

  return {
    shareFile: (file) =>
      reportFailure(files.shareFile(file), 'Couldn’t share the file. Try again.'),
    viewFile: (file) => reportFailure(files.viewFile(file), VIEWER_FAILURE_MESSAGE),
    deleteFile: (file, onDeleted) =>
      reportFailure(confirmAndDelete(file, onDeleted), 'Couldn’t delete the file. Try again.'),
  };
}
