import type { Observable } from 'rxjs';
import type { Chat, Draft } from './Chat';
import type { Message } from './Message';

export type NewMessage = Omit<Message, 'index' | 'createdAt'>;
export type ChatChanges = Partial<Pick<Chat, 'title' | 'modelId' | 'hasPrivateData'>>;

export interface ChatService {
  createChat(options?: { modelId?: string | null; draft?: Draft }): Promise<Chat>;
  findChat(chatId: string): Promise<Chat | null>;
  updateChat(chatId: string, changes: ChatChanges): Promise<void>;
  saveDraft(chatId: string, draft: Draft): Promise<void>;
  addConsentKey(chatId: string, consentKey: string): Promise<void>;
  /** Deletes the chat with its messages, runs, steps, screenshots and attachments. */
  deleteChat(chatId: string): Promise<void>;
  observeChat(chatId: string): Observable<Chat | null>;
  /** The `limit` most recently updated chats, newest first. */
  observeChats(limit: number): Observable<Chat[]>;

  appendMessage(message: NewMessage): Promise<Message>;
  /** Oldest first. */
  listMessages(chatId: string): Promise<Message[]>;
  /** The latest `limit` messages, oldest first. */
  observeMessages(chatId: string, limit: number): Observable<Message[]>;
  /** Deletes the messages whose index is at least `firstIndex`. */
  deleteMessagesFrom(chatId: string, firstIndex: number): Promise<void>;
}
