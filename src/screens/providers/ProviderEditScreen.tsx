import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Provider } from '../../core/providers/Provider';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ProviderFields } from './ProviderFields';
import { useProviderForm } from './useProviderForm';
import { useProviders } from './useProviders';

export function ProviderEditScreen({
  route,
  navigation,
}: ScreenProps<'ProviderEdit'>): ReactElement {
  const { providerId, isOnboarding = false } = route.params;
  const providers = useProviders();
  if (providerId && !providers) {
    return (
      <Screen header={<Header title="Provider" onBack={navigation.goBack} />}>
        <Skeleton />
      </Screen>
    );
  }
  const provider = providers?.find(({ id }) => id === providerId);
  return <ProviderEditor provider={provider} isOnboarding={isOnboarding} />;
}

interface ProviderEditorProps {
  provider: Provider | undefined;
  isOnboarding: boolean;
}

function ProviderEditor({ provider, isOnboarding }: ProviderEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const providerForm = useProviderForm(provider, () =>
    isOnboarding ? navigation.navigate('UserProfile', { isOnboarding }) : navigation.goBack(),
  );
  const label = useProviders()?.find(({ id }) => id === providerForm.providerId)?.label;
  const isVerified = providerForm.testResult?.kind === 'ok';
  return (
    <Screen
      header={
        <Header
          title={providerForm.providerId ? label : 'Add provider'}
          onBack={navigation.goBack}
        />
      }
      contentStyle={styles.content}
      footer={
        <View style={styles.actions}>
          <Button
            label="Test"
            variant={isVerified ? 'secondary' : 'primary'}
            isLoading={providerForm.isTesting}
            onPress={providerForm.testProvider}
            style={styles.action}
          />
          <Button
            label={isOnboarding ? 'Continue' : 'Save'}
            variant={isVerified ? 'primary' : 'secondary'}
            isDisabled={providerForm.isTesting}
            onPress={providerForm.saveProvider}
            style={styles.action}
          />
        </View>
      }
    >
      <ProviderFields providerForm={providerForm} />
      {providerForm.providerId && (
        <ListGroup>
          <ListRow
            title="Remove provider"
            icon={Trash2}
            isDestructive
            onPress={providerForm.deleteProvider}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
