import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY } from 'rxjs';
import type { Chat } from '../../core/chats/Chat';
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
import { useOpenNewChat } from './useOpenNewChat';

const SEARCHED_CHAT_LIMIT = 5000;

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
  const { chats, models, runs } = useServices();
  const now = useNow();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const isSearching = searchText !== '';
  const allChats = useObservable(
    () => (isSearching ? chats.observeChats(SEARCHED_CHAT_LIMIT) : EMPTY),
    [chats, isSearching],
  );
  const availableModels = useObservable(() => models.observeModels(), [models]);
  const activeRuns = useObservable(() => runs.observeActiveRuns(), [runs]);
  const defaultModel = useModel(null);
  const matches = (allChats ?? recentChats).filter((chat) =>
    `${chat.title}\n${chat.previewText}\n${chat.draft.text}`.toLowerCase().includes(searchText),
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search chats" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(chat) => chat.id}
        renderItem={({ item: chat }) => (
          <ChatRow
            chat={chat}
            modelName={
              (availableModels?.find(({ id }) => id === chat.modelId) ?? defaultModel)?.displayName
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
            description="Try another word."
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
