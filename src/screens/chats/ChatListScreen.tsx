import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../core/chats/Chat';
import type { ChatMatch } from '../../core/chats/ChatService';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Skeleton } from '../../ui/Skeleton';
import { SPACING } from '../../ui/theme';
import { useModel } from '../models/useModel';
import { useNow } from '../services/useNow';
import { useObservable } from '../services/useObservable';
import { usePagedObservable } from '../services/usePagedObservable';
import { useServices } from '../services/useServices';
import { ChatRow } from './ChatRow';
import { isDraftEmpty } from './drafts';
import { useChatSearch } from './useChatSearch';
import { useOpenNewChat } from './useOpenNewChat';

function hasContent(chat: Chat): boolean {
  return chat.previewText !== '' || !isDraftEmpty(chat.draft);
}

export function ChatListScreen(): ReactElement {
  const { chats } = useServices();
  const openNewChat = useOpenNewChat();
  const { items, loadNextPage } = usePagedObservable((limit) => chats.observeChats(limit), [chats]);
  const recentChats = items?.filter(hasContent);
  const header = (
    <LargeHeader
      title="Chats"
      trailing={<IconButton icon={SquarePen} label="New chat" onPress={() => openNewChat()} />}
    />
  );

  if (recentChats && recentChats.length > 0) {
    return (
      <Screen header={header} layout="fixed">
        <ChatList recentChats={recentChats} onEndReached={loadNextPage} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {recentChats ? (
        <EmptyState
          icon={MessageCircle}
          title="No chats yet"
          description="Ask a question or hand off an errand. Chats are stored on this phone."
          action={{ label: 'Start a chat', onPress: () => openNewChat() }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

interface ChatListProps {
  recentChats: Chat[];
  onEndReached: () => void;
}

function ChatList({ recentChats, onEndReached }: ChatListProps): ReactElement {
  const { models, runs } = useServices();
  const now = useNow();
  const { query, setQuery, matches } = useChatSearch();
  const availableModels = useObservable(() => models.observeModels(), [models]);
  const activeRuns = useObservable(() => runs.observeActiveRuns(), [runs]);
  const defaultModel = useModel(null);
  const rows: ChatMatch[] = matches ?? recentChats.map((chat) => ({ chat }));

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search chats" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={rows}
        keyExtractor={({ chat }) => chat.id}
        renderItem={({ item: { chat, excerpt } }) => (
          <ChatRow
            chat={chat}
            excerpt={excerpt}
            modelName={
              (chat.modelId === null
                ? defaultModel
                : availableModels?.find(({ id }) => id === chat.modelId)
              )?.displayName
            }
            activeRun={activeRuns?.find(({ chatId }) => chatId === chat.id)}
            now={now}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            tone="neutral"
            title="No chats found"
            description="No title or message has those words."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
