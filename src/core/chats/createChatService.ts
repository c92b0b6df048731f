import { map } from 'rxjs';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Clock } from '../device/Clock';
import type { Cryptography, FileStorage } from '../device/DevicePlatform';
import type { Chat } from './Chat';
import type { ChatService } from './ChatService';
import { createPreviewText } from './createPreviewText';
import { deleteChatRecords } from './deleteChatRecords';
import { getMessageText } from './getMessageText';
import type { Message } from './Message';

const TITLE_LENGTH = 60;

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
  clock: Clock;
  cryptography: Cryptography;
}

export function createChatService(dependencies: Dependencies): ChatService {
  const { database, clock, cryptography } = dependencies;
  const { chats, messages } = database;

  async function modifyChat(chatId: string, modify: (chat: Chat) => Chat): Promise<void> {
    await (await chats.findOne(chatId).exec())?.incrementalModify(modify);
  }

  const queryLatestMessages = (chatId: string, limit?: number): ReturnType<typeof messages.find> =>
    messages.find({ selector: { chatId }, sort: [{ chatId: 'desc' }, { index: 'desc' }], limit });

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
        .find({ sort: [{ updatedAt: 'desc' }], limit })
        .$.pipe(map((documents) => documents.map(toRecord))),

    async appendMessage(newMessage) {
      const [lastMessage] = await queryLatestMessages(newMessage.chatId, 1).exec();
      const index = lastMessage ? lastMessage.index + 1 : 0;
      const message = toRecord(
        await messages.insert({ ...newMessage, index, createdAt: clock.getNow() }),
      );
      await modifyChat(message.chatId, (chat) => applyMessage(chat, message));
      return message;
    },
    listMessages: async (chatId) =>
      (await queryLatestMessages(chatId).exec()).map(toRecord).reverse(),
    observeMessages: (chatId, limit) =>
      queryLatestMessages(chatId, limit).$.pipe(
        map((documents) => documents.map(toRecord).reverse()),
      ),
    async deleteMessagesFrom(chatId, firstIndex) {
      await messages.find({ selector: { chatId, index: { $gte: firstIndex } } }).remove();
    },
  };
}

function applyMessage(chat: Chat, message: Message): Chat {
  const previewText = createPreviewText(getMessageText(message));
  const attachmentName = message.parts.find((part) => part.kind === 'attachment')?.name;
  return {
    ...chat,
    title: chat.title || createTitle(previewText || (attachmentName ?? '')),
    previewText: previewText || chat.previewText,
    updatedAt: message.createdAt,
  };
}

function createTitle(text: string): string {
  const characters = [...text];
  if (characters.length <= TITLE_LENGTH) return text;
  return `${characters
    .slice(0, TITLE_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}
