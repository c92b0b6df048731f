import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function AddProviderBanner(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      title="Add a provider"
      description="The assistant needs your key to answer."
      action={{ label: 'Add key', onPress: () => navigation.navigate('ProviderEdit', {}) }}
    />
  );
}
