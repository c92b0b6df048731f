import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_MESSAGE_LENGTH, type Draft } from '../../../core/chats/Chat';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { useServices } from '../../services/useServices';
import { isDraftEmpty } from '../drafts';
import { AttachButton } from './AttachButton';
import { ComposerInput } from './ComposerInput';
import { findAttachmentProblem } from '../../../core/attachments/findAttachmentProblem';
import { AttachmentStrip } from '../../attachments/AttachmentStrip';
import { useModel } from '../../models/useModel';

interface ComposerProps {
  draft: Draft;
  /** The model that will receive the draft. Null selects the default model. */
  modelId?: string | null;
  placeholder: string;
  onChange: (draft: Draft) => void;
  onSend: () => void;
  /** Set during a run. The button then stops the run while the draft is empty. */
  onStop?: () => void;
}

export function Composer({
  draft,
  modelId = null,
  placeholder,
  onChange,
  onSend,
  onStop,
}: ComposerProps): ReactElement {
  const { colors } = useTheme();
  const { systemUi, locale } = useServices().device;
  const isEmpty = isDraftEmpty(draft);
  const isTooLong = draft.text.length > MAX_MESSAGE_LENGTH;
  const model = useModel(modelId);
  const hasAttachmentProblem = Boolean(model && findAttachmentProblem(draft.attachments, model));
  const frameStyle = {
    backgroundColor: colors.surface,
    borderColor: isTooLong ? colors.danger : colors.border,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };

  function sendDraft(): void {
    systemUi.playHaptic('impact');
    onSend();
  }

  return (
    <>
      {isTooLong && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.error}>
          {`This message is too long. Shorten it to ${MAX_MESSAGE_LENGTH.toLocaleString(locale.languageTag)} characters.`}
        </Text>
      )}
      <AttachmentStrip
        attachments={draft.attachments}
        model={model}
        onChange={(attachments) => onChange({ ...draft, attachments })}
      />
      <View style={[styles.frame, frameStyle]}>
        <AttachButton
          onAttach={(added) =>
            onChange({ ...draft, attachments: [...draft.attachments, ...added] })
          }
        />
        <ComposerInput
          text={draft.text}
          placeholder={placeholder}
          onChangeText={(text) => onChange({ ...draft, text })}
        />
        {onStop && isEmpty ? (
          <IconButton
            icon={Square}
            iconSize={16}
            isFilled
            label="Stop"
            variant="primary"
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Send"
            variant="primary"
            isDisabled={isEmpty || isTooLong || hasAttachmentProblem}
            onPress={sendDraft}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 5,
    paddingLeft: 8,
    borderWidth: 1,
    borderRadius: 28,
  },
  error: { paddingHorizontal: SPACING.lg },
});
