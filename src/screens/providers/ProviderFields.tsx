import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { providerDefinitions } from '../../core/providers/providerDefinitions';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useOpenUrl } from '../services/useOpenUrl';
import { ProviderTestBanner } from './ProviderTestBanner';
import { ProviderTile } from './ProviderTile';
import type { ProviderForm } from './useProviderForm';

export function ProviderFields({ providerForm }: { providerForm: ProviderForm }): ReactElement {
  const { form, providerId, testResult, testProvider } = providerForm;
  const kind = useWatch({ control: form.control, name: 'kind' });
  const definition = providerDefinitions[kind];
  const openUrl = useOpenUrl();
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          title={definition.label}
          subtitle={definition.keyLinkLabel}
          leading={<ProviderTile kind={kind} />}
          trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
          hasChevron={false}
          onPress={() => openUrl(definition.keyUrl)}
        />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="apiKey"
        label="API key"
        placeholder={providerId ? 'Saved. Paste a new key to replace it' : 'Paste your key'}
        hint="Stored only in this phone’s keychain."
        secureTextEntry={!isKeyVisible}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={testProvider}
        trailing={
          <IconButton
            icon={isKeyVisible ? EyeOff : Eye}
            label={isKeyVisible ? 'Hide key' : 'Show key'}
            variant="plain"
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
        }
      />
      {testResult && <ProviderTestBanner result={testResult} />}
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
