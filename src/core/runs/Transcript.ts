import type { ChatService, NewMessage } from '../chats/ChatService';
import type { ModelMessage } from '../models/ModelClient';
import type { ConversationFacts } from '../tools/Tool';
import { askUserTool } from './askUserTool';

export type TranscriptMessage = Omit<NewMessage, 'chatId' | 'runId'>;

/** The append-only history of one run: a chat's messages, or a scheduled check's. */
export interface Transcript {
  readonly messages: readonly ModelMessage[];
  appendMessage(message: TranscriptMessage): Promise<void>;
  getFacts(): Promise<ConversationFacts>;
  markPrivateData(): Promise<void>;
  addConsentKey(consentKey: string): Promise<void>;
}

export async function openChatTranscript(
  chats: ChatService,
  chatId: string,
  runId: string,
): Promise<Transcript> {
  const messages = await chats.listMessages(chatId);
  return {
    messages,
    async appendMessage(message) {
      messages.push(await chats.appendMessage({ ...message, chatId, runId }));
    },
    async getFacts() {
      const chat = await chats.findChat(chatId);
      if (!chat) throw new Error(`Chat ${chatId} does not exist`);
      const { hasPrivateData, consentKeys } = chat;
      return { userTexts: listUserTexts(messages), hasPrivateData, consentKeys };
    },
    markPrivateData: () => chats.updateChat(chatId, { hasPrivateData: true }),
    addConsentKey: (consentKey) => chats.addConsentKey(chatId, consentKey),
  };
}

/** A scheduled check keeps its result and its steps, and not its messages. */
export function createMemoryTranscript(): Transcript {
  const messages: ModelMessage[] = [];
  const consentKeys: string[] = [];
  let hasPrivateData = false;
  return {
    messages,
    async appendMessage(message) {
      messages.push(message);
    },
    getFacts: async () => ({ userTexts: listUserTexts(messages), hasPrivateData, consentKeys }),
    async markPrivateData() {
      hasPrivateData = true;
    },
    async addConsentKey(consentKey) {
      consentKeys.push(consentKey);
    },
  };
}

function listUserTexts(messages: readonly ModelMessage[]): string[] {
  return messages.flatMap(({ role, parts }) =>
    parts.flatMap((part) => {
      const isMessageText = role === 'user' && part.kind === 'text';
      const isAnswer =
        part.kind === 'tool_result' && part.toolName === askUserTool.name && !part.isError;
      return isMessageText || isAnswer ? [part.text] : [];
    }),
  );
}
