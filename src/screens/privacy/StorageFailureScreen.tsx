import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { StorageFault } from '../../core/device/classifyStorageFault';
import type { StorageOperation } from '../../core/erasure/DataControls';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

interface StorageFailureScreenProps {
  operation: StorageOperation;
  fault: StorageFault;
  onRetry: () => void;
  onErase: () => void;
}

const FAULT_TEXTS = {
  disk_full: {
    icon: HardDrive,
    title: 'Your phone’s storage is full',
    description: 'Free some space, then try again.',
  },
  keychain_locked: {
    icon: Lock,
    title: 'Your keys are locked',
    description: 'Unlock your phone, then try again. If it is unlocked, restart it.',
  },
  database_damaged: {
    icon: CircleAlert,
    title: 'Your data can’t be read',
    description:
      'Its file is damaged, and has been left as it is. To start over or restore a backup, delete all data first.',
  },
  unknown: {
    icon: CircleAlert,
    title: 'Your data couldn’t be opened',
    description:
      'Try again, and check that the app is up to date. It never deletes anything unless you ask.',
  },
};

const OPERATION_TITLES = { erase: 'Nothing was deleted', restore: 'The backup wasn’t restored' };

export function StorageFailureScreen({
  operation,
  fault,
  onRetry,
  onErase,
}: StorageFailureScreenProps): ReactElement {
  if (operation !== 'open') {
    const advice =
      fault === 'disk_full'
        ? 'Your phone’s storage is full. Free some space, then try again.'
        : 'Try again in a moment.';
    return (
      <Screen footer={<Button label="Back to the app" onPress={onRetry} />}>
        <EmptyState
          icon={FAULT_TEXTS[fault].icon}
          tone="danger"
          title={OPERATION_TITLES[operation]}
          description={`${advice} Your data is as it was.`}
        />
      </Screen>
    );
  }
  const isErasureOffered = fault === 'database_damaged' || fault === 'unknown';
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {isErasureOffered && (
            <Button label="Delete all data" variant="destructive" onPress={onErase} />
          )}
        </>
      }
    >
      <EmptyState tone="danger" {...FAULT_TEXTS[fault]} />
    </Screen>
  );
}
