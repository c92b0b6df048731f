import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMessageText } from '../../../core/chats/getMessageText';
import type { Message } from '../../../core/chats/Message';
import { formatCost } from '../../../core/money/formatCost';
import type { Run } from '../../../core/runs/Run';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { CopyButton } from '../../markdown/CopyButton';
import { useFailureToast } from '../../services/useFailureToast';
import { useServices } from '../../services/useServices';
import { useRegenerateReply } from '../useRegenerateReply';

interface ReplyActionsProps {
  /** The run's final reply. */
  message: Message;
  run: Run | undefined;
  isLatest: boolean;
}

export function ReplyActions({ message, run, isLatest }: ReplyActionsProps): ReactElement {
  const { systemUi, locale } = useServices().device;
  const reportFailure = useFailureToast();
  const regenerateReply = useRegenerateReply();
  const text = getMessageText(message).trim();
  const cost =
    run &&
    run.tokenCount > 0 &&
    (run.costMicros === 0 ? 'Free' : formatCost(run, locale.languageTag));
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
      {isLatest && (
        <IconButton
          icon={RotateCw}
          iconSize={18}
          label="Regenerate reply"
          variant="plain"
          onPress={() => regenerateReply(message.chatId)}
        />
      )}
      <Text variant="caption" color="textSecondary" align="right" style={styles.note}>
        {[message.isInterrupted && 'Interrupted', cost].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
  note: { flex: 1 },
});
