import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../services/useServices';
import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before a form with unsaved changes is left. Returns `leaveForm`, which runs a
 * navigation without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): (navigate: () => void) => void {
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

  return (navigate) => {
    isRemovalAllowed.current = true;
    navigate();
    isRemovalAllowed.current = false;
  };
}
