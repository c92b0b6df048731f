import { useEffect } from 'react';
import type { StorageOperation } from '../../core/erasure/DataControls';
import { useToast } from '../../ui/Toast';

const MESSAGES = {
  erase: 'All data was deleted from this phone.',
  restore: 'Backup restored. Enter your keys again in Settings.',
};

/** Confirms the operation that produced the current services. */
export function OperationNotice({ operation }: { operation: StorageOperation }): null {
  const showToast = useToast();
  useEffect(() => {
    if (operation !== 'open') showToast({ message: MESSAGES[operation] });
  }, [operation, showToast]);
  return null;
}
