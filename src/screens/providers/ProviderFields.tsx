import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getLoopbackHint } from '../../core/network/serverUrlSchema';
import { isKeyRequired, providerDefinitions } from '../../core/providers/providerDefinitions';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useOpenUrl } from '../services/useOpenUrl';
import { ProviderKindGrid } from './ProviderKindGrid';
import { ProviderTestBanner } from './ProviderTestBanner';
import { ProviderTile } from './ProviderTile';
import { SecretField } from './SecretField';
import type { ProviderForm } from './useProviderForm';

export function ProviderFields({ providerForm }: { providerForm: ProviderForm }): ReactElement {
  const { form, providerId, testResult, testProvider } = providerForm;
  const [kind, baseUrl = ''] = useWatch({ control: form.control, name: ['kind', 'baseUrl'] });
  const definition = providerDefinitions[kind];
  const isOwnServer = kind === 'custom_openai';
  const openUrl = useOpenUrl();
  const isAddressChanged = baseUrl !== form.formState.defaultValues?.baseUrl;
  const storedKeyPlaceholder = isAddressChanged ? 'Paste the key again' : 'Paste a new key';
  return (
    <>
      {!providerId && <ProviderKindGrid value={kind} onChange={providerForm.selectKind} />}
      {isOwnServer && (
        <FormTextField
          control={form.control}
          name="baseUrl"
          label="Server address"
          placeholder="192.168.1.20:11434"
          hint={getLoopbackHint(baseUrl) ?? 'Ollama, LM Studio or any OpenAI-compatible server.'}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <SecretField
        control={form.control}
        name="apiKey"
        label={isKeyRequired(kind) ? 'API key' : 'API key (optional)'}
        placeholder={providerId ? storedKeyPlaceholder : 'Paste your key'}
        onSubmitEditing={testProvider}
      />
      {testResult && <ProviderTestBanner result={testResult} isOwnServer={isOwnServer} />}
      {isKeyRequired(kind) && (
        <ListGroup>
          <ListRow
            title={definition.keyLinkLabel}
            leading={<ProviderTile kind={kind} />}
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            hasChevron={false}
            onPress={() => openUrl(definition.keyUrl)}
          />
        </ListGroup>
      )}
      <FormTextField
        control={form.control}
        name="label"
        label="Name (optional)"
        placeholder={definition.label}
        enterKeyHint="done"
      />
      <PrivacyNote text={definition.privacyNote} />
    </>
  );
}

function PrivacyNote({ text }: { text: string }): ReactElement {
  return (
    <Card style={styles.note}>
      <Icon icon={ShieldCheck} color="accent" />
      <View style={styles.noteText}>
        <Text variant="small" weight="semibold">
          What this provider receives
        </Text>
        <Text variant="small" color="textSecondary">
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row' },
  noteText: { flex: 1, gap: SPACING.xs },
});
