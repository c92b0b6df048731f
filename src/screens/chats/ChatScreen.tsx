import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ModelPill } from '../models/ModelPill';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useObservable } from '../services/useObservable';
import { usePagedObservable } from '../services/usePagedObservable';
import { useServices } from '../services/useServices';
import { ChatEmptyState } from './ChatEmptyState';
import { ChatFooter } from './ChatFooter';
import { ChatMenu } from './ChatMenu';
import { Transcript } from './transcript/Transcript';
import { useDraftStore } from './useDraftStore';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  const { chats } = useServices();
  const chat = useObservable(() => chats.observeChat(chatId), [chats, chatId]);
  if (chat && !chat.isPendingDeletion) return <ChatContent key={chat.id} chat={chat} />;
  return (
    <Screen header={<Header center={<></>} onBack={navigation.goBack} />}>
      {chat !== undefined && (
        <EmptyState
          icon={MessageCircle}
          tone="neutral"
          title="This chat was deleted"
          description="Your other chats are in the Chats tab."
        />
      )}
    </Screen>
  );
}

function ChatContent({ chat }: { chat: Chat }): ReactElement {
  const { chats, runs } = useServices();
  const navigation = useAppNavigation();
  const { items: messages, loadNextPage } = usePagedObservable(
    (limit) => chats.observeMessages(chat.id, limit),
    [chats, chat.id],
  );
  const chatRuns = useObservable(() => runs.observeChatRuns(chat.id), [runs, chat.id]);
  const isTranscriptEmpty = messages?.length === 0;
  const draftStore = useDraftStore(chat, isTranscriptEmpty);

  return (
    <Screen
      layout="fixed"
      header={
        <Header
          center={<ModelPill chat={chat} />}
          onBack={navigation.goBack}
          trailing={<ChatMenu chat={chat} />}
        />
      }
      footer={
        <ChatFooter
          chat={chat}
          latestRun={chatRuns?.at(-1)}
          lastMessage={messages?.at(-1)}
          draftStore={draftStore}
        />
      }
    >
      {isTranscriptEmpty && (
        <ChatEmptyState
          modelId={chat.modelId}
          onSelect={(text) => draftStore.editDraft({ ...draftStore.draft$.value, text })}
        />
      )}
      {messages && chatRuns && !isTranscriptEmpty && (
        <Transcript messages={messages} runs={chatRuns} onStartReached={loadNextPage} />
      )}
    </Screen>
  );
}
