import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useSites } from './useSites';

export function SiteSessionsRow(): ReactElement {
  const navigation = useAppNavigation();
  const signedInCount = useSites()?.filter(({ isSignedIn }) => isSignedIn).length;
  return (
    <ListRow
      title="Site sessions"
      icon={Globe}
      value={signedInCount ? `${signedInCount} signed in` : undefined}
      onPress={() => navigation.navigate('SiteList')}
    />
  );
}
