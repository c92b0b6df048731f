import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../core/chats/Message';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { joinParts } from './buildTranscriptItems';

export function UserMessage({ message }: { message: Message }): ReactElement {
  const { colors } = useTheme();
  const text = joinParts(message, 'text');
  return (
    <View style={styles.message}>
      {message.parts.map(
        (part) =>
          part.kind === 'attachment' && (
            <StatusPill key={part.id} label={part.name} icon={Paperclip} />
          ),
      )}
      {text !== '' && (
        <View style={[styles.bubble, { backgroundColor: colors.fill }]}>
          <Text selectable>{text}</Text>
        </View>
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
