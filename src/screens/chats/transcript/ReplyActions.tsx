import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { SPACING } from '../../../ui/theme';
import { CopyButton } from '../../markdown/CopyButton';
import { useFailureToast } from '../../services/useFailureToast';
import { useServices } from '../../services/useServices';

export function ReplyActions({ text }: { text: string }): ReactElement {
  const { systemUi } = useServices().device;
  const reportFailure = useFailureToast();
  return (
    <View style={styles.actions}>
      <CopyButton label="Copy reply" text={text} />
      <IconButton
        icon={Share}
        iconSize={18}
        label="Share reply"
        variant="plain"
        onPress={() => reportFailure(systemUi.shareText(text), 'Couldn’t share that.')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginLeft: -SPACING.md } });
