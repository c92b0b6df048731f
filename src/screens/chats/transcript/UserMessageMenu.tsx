import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { canReplaceMessage, resendMessage } from '../../../core/chats/chatCommands';
import { getMessageText } from '../../../core/chats/getMessageText';
import type { Message } from '../../../core/chats/Message';
import { ActionMenu } from '../../../ui/ActionMenu';
import { ScalePressable } from '../../../ui/ScalePressable';
import { TextPromptSheet } from '../../../ui/TextPromptSheet';
import { SIZE } from '../../../ui/theme';
import { useCopyText } from '../../markdown/useCopyText';
import { useFailureToast } from '../../services/useFailureToast';
import { useServices } from '../../services/useServices';
import { REWRITE_MESSAGES } from '../rewriteMessages';

const REPLACEMENT_HINT = 'This replaces your message and everything after it.';
const ADDITION_HINT =
  'You approved something after this message, so that stays and this is sent as a new message.';

/** Makes `children`, the message's bubble, open Edit and Copy. */
export function UserMessageMenu({
  message,
  children,
}: {
  message: Message;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const copyText = useCopyText();
  const reportFailure = useFailureToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  // The editor is open while it has a hint.
  const [editorHint, setEditorHint] = useState<string>();
  const text = getMessageText(message);
  const openMenu = (): void => setIsMenuVisible(true);

  async function openEditor(): Promise<void> {
    setEditorHint((await canReplaceMessage(services, message)) ? REPLACEMENT_HINT : ADDITION_HINT);
  }

  return (
    <>
      <ScalePressable
        accessibilityHint="Edit or copy this message"
        onPress={openMenu}
        onLongPress={openMenu}
        style={styles.bubble}
      >
        {children}
      </ScalePressable>
      <ActionMenu
        isVisible={isMenuVisible}
        title="Your message"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: 'Edit and resend',
            icon: Pencil,
            onPress: () => reportFailure(openEditor(), 'Couldn’t open that.'),
          },
          { label: 'Copy', icon: Copy, onPress: () => copyText(text) },
        ]}
      />
      {editorHint && (
        <TextPromptSheet
          title="Edit message"
          label="Edited message"
          hint={editorHint}
          multiline
          initialText={text}
          submitLabel="Send again"
          onSubmit={async (editedText) =>
            REWRITE_MESSAGES[await resendMessage(services, message, editedText)]
          }
          onClose={() => setEditorHint(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bubble: { maxWidth: '100%', minWidth: SIZE.target } });
