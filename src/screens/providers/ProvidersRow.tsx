import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useProviders } from './useProviders';

export function ProvidersRow(): ReactElement {
  const navigation = useAppNavigation();
  const providerCount = useProviders()?.length;
  return (
    <ListRow
      title="Providers"
      icon={KeyRound}
      value={providerCount === 0 ? 'None' : providerCount?.toString()}
      onPress={() => navigation.navigate('ProviderList')}
    />
  );
}
