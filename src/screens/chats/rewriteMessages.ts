import type { RewriteResult } from '../../core/chats/chatCommands';

/** Why a reply could not be regenerated or a message could not be sent again. */
export const REWRITE_MESSAGES: Record<RewriteResult, string | undefined> = {
  started: undefined,
  no_model: 'Choose a model first.',
  no_connection: 'No connection. Try again when you’re online.',
  empty_message: 'Type a message.',
  message_too_long: 'This message is too long.',
};
