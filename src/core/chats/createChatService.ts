import { map, startWith, switchMap } from 'rxjs';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Clock } from '../device/Clock';
import type { Cryptography, FileStorage } from '../device/DevicePlatform';
import type { Chat } from './Chat';
import type { ChatService } from './ChatService';
import { createDeletionScheduler } from './createDeletionScheduler';
import { createPreviewText } from './createPreviewText';
import { createTitle } from './createTitle';
import { deleteChatRecords, deleteOrphanedRecords } from './deleteChatRecords';
import { getMessageText } from './getMessageText';
import type { Message } from './Message';
import { searchChats } from './searchChats';
import { toSearchText } from './searchText';

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
  clock: Clock;
  cryptography: Cryptography;
}

export function createChatService(dependencies: Dependencies): ChatService {
  const { database, clock, cryptography } = dependencies;
  const { chats } = database;

  async function modifyChat(chatId: string, modify: (chat: Chat) => Chat): Promise<void> {
    await (await chats.findOne(chatId).exec())?.incrementalModify(modify);
  }

  return {
    async createChat({ modelId = null, draft = { text: '', attachments: [] } } = {}) {
      const now = clock.getNow();
      const chat = await chats.insert({
        id: cryptography.createUuid(),
        title: '',
        modelId,
        draft,
        previewText: '',
        hasPrivateData: false,
        consentKeys: [],
        createdAt: now,
        updatedAt: now,
      });
      return toRecord(chat);
    },
    async findChat(chatId) {
      const chat = await chats.findOne(chatId).exec();
      return chat && toRecord(chat);
    },
    updateChat: (chatId, changes) => modifyChat(chatId, (chat) => ({ ...chat, ...changes })),
    saveDraft: (chatId, draft) => modifyChat(chatId, (chat) => ({ ...chat, draft })),
    addConsentKey: (chatId, consentKey) =>
      modifyChat(chatId, (chat) => ({ ...chat, consentKeys: [...chat.consentKeys, consentKey] })),
    deleteChat: (chatId) => deleteChatRecords(dependencies, chatId),
    observeChat: (chatId) => chats.findOne(chatId).$.pipe(map((chat) => chat && toRecord(chat))),
    observeChats: (limit) =>
      chats
        .find({
          selector: { isPendingDeletion: { $ne: true } },
          sort: [{ updatedAt: 'desc' }],
          limit,
        })
        .$.pipe(map((documents) => documents.map(toRecord))),
    observeMatches: (query) =>
      chats.eventBulks$.pipe(
        startWith(null),
        switchMap(() => searchChats(database, query)),
      ),
    ...createDeletionScheduler(dependencies),
    ...createMessageMethods(dependencies, modifyChat),
  };
}

function createMessageMethods(
  dependencies: Dependencies,
  modifyChat: (chatId: string, modify: (chat: Chat) => Chat) => Promise<void>,
): Pick<
  ChatService,
  'appendMessage' | 'listMessages' | 'observeMessages' | 'deleteMessagesFrom' | 'rewindChat'
> {
  const { messages } = dependencies.database;
  const queryLatestMessages = (chatId: string, limit?: number): ReturnType<typeof messages.find> =>
    messages.find({ selector: { chatId }, sort: [{ chatId: 'desc' }, { index: 'desc' }], limit });
  const listMessages = async (chatId: string): Promise<Message[]> =>
    (await queryLatestMessages(chatId).exec()).map(toRecord).reverse();

  async function deleteMessagesFrom(chatId: string, firstIndex: number): Promise<void> {
    await messages.find({ selector: { chatId, index: { $gte: firstIndex } } }).remove();
    const texts = (await listMessages(chatId)).map(getMessageText).filter(Boolean);
    await modifyChat(chatId, (chat) => ({
      ...chat,
      previewText: createPreviewText(texts.at(-1) ?? ''),
    }));
  }

  return {
    async appendMessage(newMessage) {
      const [lastMessage] = await queryLatestMessages(newMessage.chatId, 1).exec();
      const message = toRecord(
        await messages.insert({
          ...newMessage,
          index: lastMessage ? lastMessage.index + 1 : 0,
          searchText: toSearchText(getMessageText(newMessage)),
          createdAt: dependencies.clock.getNow(),
        }),
      );
      await modifyChat(message.chatId, (chat) => applyMessage(chat, message));
      return message;
    },
    listMessages,
    observeMessages: (chatId, limit) =>
      queryLatestMessages(chatId, limit).$.pipe(
        map((documents) => documents.map(toRecord).reverse()),
      ),
    deleteMessagesFrom,
    async rewindChat(chatId, firstIndex) {
      const allMessages = await listMessages(chatId);
      await deleteMessagesFrom(chatId, firstIndex);
      await deleteOrphanedRecords(dependencies, allMessages, firstIndex);
    },
  };
}

function applyMessage(chat: Chat, message: Message): Chat {
  const previewText = createPreviewText(getMessageText(message));
  const attachmentName = message.parts.find((part) => part.kind === 'attachment')?.name;
  return {
    ...chat,
    title: chat.title || createTitle(previewText || (attachmentName ?? '')),
    previewText: previewText || chat.previewText || (attachmentName ?? ''),
    updatedAt: message.createdAt,
  };
}
