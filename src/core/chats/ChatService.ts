import type { Observable } from 'rxjs';
import type { Chat, Draft } from './Chat';
import type { Message } from './Message';

export type NewMessage = Omit<Message, 'index' | 'searchText' | 'createdAt'>;
export type ChatChanges = Partial<Pick<Chat, 'title' | 'modelId' | 'hasPrivateData'>>;

export interface ChatMatch {
  chat: Chat;
  /** Text of the latest matching message. Absent when only the title matches. */
  excerpt?: string;
}

export interface ChatService {
  createChat(options?: { modelId?: string | null; draft?: Draft }): Promise<Chat>;
  findChat(chatId: string): Promise<Chat | null>;
  updateChat(chatId: string, changes: ChatChanges): Promise<void>;
  saveDraft(chatId: string, draft: Draft): Promise<void>;
  addConsentKey(chatId: string, consentKey: string): Promise<void>;
  /** Deletes the chat with its messages, runs, steps, screenshots and attachments. */
  deleteChat(chatId: string): Promise<void>;
  /** Hides the chat, and deletes it unless `restoreChat` is called within `UNDO_PERIOD_MS`. */
  scheduleDeletion(chatId: string): Promise<void>;
  restoreChat(chatId: string): Promise<void>;
  /** Deletes the chats whose undo period an earlier process did not complete. */
  completePendingDeletions(): Promise<void>;
  /** The chats whose title or one message has every word of `query`, title matches first. */
  observeMatches(query: string): Observable<ChatMatch[]>;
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
  /**
   * `deleteMessagesFrom`, which also deletes the runs that lose all their messages, and the
   * attachments of the messages after `firstIndex`.
   */
  rewindChat(chatId: string, firstIndex: number): Promise<void>;
}
