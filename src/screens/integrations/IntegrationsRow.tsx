import Blocks from 'lucide-react-native/icons/blocks';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useGrants } from './useGrants';

export function IntegrationsRow(): ReactElement {
  const navigation = useAppNavigation();
  const enabledCount = useGrants()?.filter(({ isEnabled }) => isEnabled).length;
  const value = enabledCount ? `${enabledCount} on` : 'Off';
  return (
    <ListRow
      title="Integrations"
      icon={Blocks}
      value={enabledCount === undefined ? undefined : value}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}
