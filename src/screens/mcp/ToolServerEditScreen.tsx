import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  toolServerInputSchema,
  type ToolServer,
  type ToolServerInput,
} from '../../core/mcp/ToolServer';
import { getLoopbackHint } from '../../core/network/serverUrlSchema';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDiscardConfirmation } from '../navigation/useDiscardConfirmation';
import { SecretField } from '../providers/SecretField';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useToolServers } from './useToolServers';

export function ToolServerEditScreen({
  route,
}: ScreenProps<'ToolServerEdit'>): ReactElement | null {
  const servers = useToolServers();
  if (!servers) return null;
  return <ToolServerForm stored={servers.find(({ id }) => id === route.params.serverId)} />;
}

function ToolServerForm({ stored }: { stored: ToolServer | undefined }): ReactElement {
  const { toolServers } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const { control, formState, handleSubmit } = useForm<ToolServerInput>({
    resolver: zodResolver(toolServerInputSchema),
    defaultValues: { name: stored?.name ?? '', url: stored?.url ?? '', token: '' },
  });
  const url = useWatch({ control, name: 'url' });
  const leaveForm = useDiscardConfirmation(formState.isDirty);

  async function saveAndTest(input: ToolServerInput): Promise<void> {
    const { id: serverId } = await toolServers.saveServer(input, stored?.id);
    await toolServers.testServer(serverId);
    if (!navigation.isFocused()) return;
    leaveForm(() =>
      stored ? navigation.goBack() : navigation.replace('ToolServer', { serverId }),
    );
  }
  const submitForm = (): void =>
    reportFailure(handleSubmit(saveAndTest)(), 'Couldn’t save this server. Try again.');

  return (
    <Screen
      header={
        <Header
          title={stored ? 'Edit tool server' : 'Add tool server'}
          onBack={navigation.goBack}
        />
      }
      contentStyle={styles.content}
      footer={<Button label="Connect" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Shopping list" />
      <FormTextField
        control={control}
        name="url"
        label="Address"
        placeholder="https://example.com/mcp"
        hint={getLoopbackHint(url) ?? 'The MCP address from the server’s instructions.'}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SecretField
        control={control}
        name="token"
        label="Access token (optional)"
        placeholder={stored?.url === url ? 'Leave empty to keep it' : 'Paste the token'}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
