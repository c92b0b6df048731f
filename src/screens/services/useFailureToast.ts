import { useCallback } from 'react';
import { useToast } from '../../ui/Toast';
import { describeStorageFault } from './describeStorageFault';

/** Returns a function that shows `message` as a toast when `operation` rejects. */
export function useFailureToast(): (operation: Promise<unknown>, message: string) => void {
  const showToast = useToast();
  return useCallback(
    (operation, message) => {
      operation.catch((error: unknown) => {
        console.error(error);
        showToast({ message: describeStorageFault(error) ?? message });
      });
    },
    [showToast],
  );
}
