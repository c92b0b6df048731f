import type { Message } from './Message';

/** Returns the text that the chat shows for `message`. */
export function getMessageText({ parts }: Pick<Message, 'parts'>): string {
  return parts.flatMap((part) => (part.kind === 'text' ? [part.text] : [])).join('');
}
