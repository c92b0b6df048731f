import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../services/useServices';
import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before a form with unsaved changes is left. Returns `allowRemoval`, which the form calls
 * after a save and before it navigates.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const { systemUi } = useServices().device;
  const isRemovalAllowed = useRef(false);

  async function confirmRemoval(): Promise<boolean> {
    if (isRemovalAllowed.current) return true;
    return systemUi.showConfirmation({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmRemoval().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
