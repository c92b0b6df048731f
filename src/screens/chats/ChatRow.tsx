import Hand from 'lucide-react-native/icons/hand';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Chat } from '../../core/chats/Chat';
import type { Run } from '../../core/runs/Run';
import { IconButton } from '../../ui/IconButton';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDateFormatter } from '../services/useDateFormatter';
import { ChatActionMenu } from './ChatActionMenu';
import { useDeleteChat } from './useDeleteChat';

interface ChatRowProps {
  chat: Chat;
  /** Replaces the preview in search results. */
  excerpt?: string;
  modelName: string | undefined;
  activeRun: Run | undefined;
  now: number;
}

export const ChatRow = memo(function ChatRow(props: ChatRowProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const deleteChat = useDeleteChat();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isSwipedRef = useRef(false);
  const chatId = props.chat.id;
  return (
    <Swipeable
      key={chatId}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={[styles.deleteAction, { backgroundColor: colors.dangerFill }]}>
          <IconButton
            icon={Trash2}
            label="Delete chat"
            variant="plain"
            color="danger"
            onPress={() => deleteChat(chatId)}
          />
        </View>
      )}
    >
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'delete', label: 'Delete chat' }]}
        onAccessibilityAction={() => deleteChat(chatId)}
        onPress={() => {
          if (!isSwipedRef.current) navigation.navigate('Chat', { chatId });
        }}
        onLongPress={() => setIsMenuVisible(true)}
        style={({ pressed }) => [
          styles.row,
          { backgroundColor: pressed ? colors.fill : colors.surface },
        ]}
      >
        <ChatSummary {...props} />
      </Pressable>
      <ChatActionMenu
        chat={props.chat}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Swipeable>
  );
});

function ChatSummary({ chat, excerpt, modelName, activeRun, now }: ChatRowProps): ReactElement {
  const { formatTimeOrDay } = useDateFormatter();
  const draftText = chat.draft.text.trim();
  const details = [modelName, formatTimeOrDay(chat.updatedAt, now)].filter(Boolean).join(' · ');
  return (
    <>
      <Text weight="semibold" numberOfLines={1}>
        {chat.title || 'New chat'}
      </Text>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {excerpt ?? (draftText ? `Draft: ${draftText.slice(0, 200)}` : chat.previewText)}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        {activeRun && <RunPill run={activeRun} />}
      </View>
    </>
  );
}

function RunPill({ run }: { run: Run }): ReactElement {
  if (run.prompt) return <StatusPill label="Needs you" tone="warning" icon={Hand} />;
  if (run.state === 'paused') return <StatusPill label="Paused" />;
  return <StatusPill label="Working" tone="accent" isLoading />;
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm, borderRadius: RADIUS.card },
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 14, borderRadius: RADIUS.card },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
  },
  deleteAction: {
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
