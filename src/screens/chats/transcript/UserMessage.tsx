import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../core/chats/Message';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { joinParts } from './buildTranscriptItems';
import { UserMessageMenu } from './UserMessageMenu';
import { AttachmentChip } from '../../attachments/AttachmentChip';

export function UserMessage({ message }: { message: Message }): ReactElement {
  const { colors } = useTheme();
  const text = joinParts(message, 'text');
  return (
    <View style={styles.message}>
      {message.parts.map(
        (part) => part.kind === 'attachment' && <AttachmentChip key={part.id} attachment={part} />,
      )}
      {text !== '' && (
        <UserMessageMenu message={message}>
          <View style={[styles.bubble, { backgroundColor: colors.fill }]}>
            <Text>{text}</Text>
          </View>
        </UserMessageMenu>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingLeft: 48,
    paddingVertical: SPACING.sm,
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
});
