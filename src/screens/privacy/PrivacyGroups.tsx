import Archive from 'lucide-react-native/icons/archive';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services/useServices';
import { confirmErasure } from './confirmErasure';
import { useDataControls } from './useDataControls';

export function PrivacyGroups(): ReactElement {
  const { operatingSystem, systemUi } = useServices().device;
  const { deleteAllData } = useDataControls();
  const navigation = useAppNavigation();
  const systemBackupName = operatingSystem === 'ios' ? 'iCloud Backup' : 'Android’s backup';

  async function requestErasure(): Promise<void> {
    if (await confirmErasure(systemUi)) await deleteAllData();
  }

  return (
    <>
      <ListGroup
        footer={`No account, no analytics, no ads. Your data is stored on this phone and left out of ${systemBackupName}.`}
      >
        <ListRow
          title="What left this phone"
          icon={ReceiptText}
          onPress={() => navigation.navigate('AuditLog')}
        />
        <ListRow
          title="Back up and restore"
          icon={Archive}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Delete all data"
          icon={Trash}
          isDestructive
          onPress={() => void requestErasure()}
        />
      </ListGroup>
    </>
  );
}
