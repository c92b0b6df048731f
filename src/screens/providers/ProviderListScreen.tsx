import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import type { ScreenProps } from '../navigation/routes';
import { formatModelCount } from './formatModelCount';
import { ProviderStatusPill } from './ProviderStatusPill';
import { ProviderTile } from './ProviderTile';
import { useProviders } from './useProviders';

export function ProviderListScreen({ navigation }: ScreenProps<'ProviderList'>): ReactElement {
  const providers = useProviders();
  const hasProviders = providers !== undefined && providers.length > 0;
  const addAction = {
    label: 'Add provider',
    onPress: () => navigation.navigate('ProviderEdit', {}),
  };
  return (
    <Screen
      header={
        <Header
          title="Providers"
          onBack={navigation.goBack}
          trailing={hasProviders && <IconButton icon={Plus} {...addAction} />}
        />
      }
    >
      {!providers && <Skeleton rowCount={1} />}
      {providers?.length === 0 && (
        <EmptyState
          icon={KeyRound}
          title="No providers yet"
          description="Add a key from an AI provider. You pay them directly for what you use."
          action={addAction}
        />
      )}
      {hasProviders && (
        <ListGroup footer="Keys stay in this phone’s keychain and are sent only to their provider.">
          {providers.map((provider) => (
            <ListRow
              key={provider.id}
              title={provider.label}
              subtitle={formatModelCount(provider.models.length)}
              leading={<ProviderTile kind={provider.kind} />}
              badge={<ProviderStatusPill provider={provider} />}
              onPress={() => navigation.navigate('ProviderEdit', { providerId: provider.id })}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
