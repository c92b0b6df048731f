import { DateTime } from 'luxon';
import type { Draft } from '../chats/Chat';
import type { MessagePart } from '../chats/Message';
import type { RunScope } from './RunScope';
import type { Transcript } from './Transcript';

type Dependencies = Pick<RunScope, 'clock' | 'cryptography'>;

/** Appends what the user wrote, with the date and time zone for the model. */
export async function appendDraft(
  transcript: Transcript,
  { text, attachments }: Draft,
  { clock, cryptography }: Dependencies,
): Promise<void> {
  const zone = clock.getTimeZone();
  const now = DateTime.fromMillis(clock.getNow(), { zone, locale: 'en-US' });
  const parts: MessagePart[] = [
    ...attachments.map((attachment) => ({ kind: 'attachment' as const, ...attachment })),
    ...(text.trim() ? [{ kind: 'text' as const, text: text.trim() }] : []),
    { kind: 'context', text: `[Now: ${now.toFormat('cccc yyyy-MM-dd HH:mm')}, ${zone}]` },
  ];
  if (attachments.length > 0) await transcript.markPrivateData();
  await transcript.appendMessage({ id: cryptography.createUuid(), role: 'user', parts });
}

/** Appends a message from the app, which the model reads and the chat does not show. */
export function appendNotice(
  transcript: Transcript,
  text: string,
  { cryptography }: Dependencies,
): Promise<void> {
  const parts: MessagePart[] = [{ kind: 'context', text: `[${text}]` }];
  return transcript.appendMessage({ id: cryptography.createUuid(), role: 'user', parts });
}
