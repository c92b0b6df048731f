import { expect, test } from '@jest/globals';
import type { Message } from '../../../core/chats/Message';
import type { Run } from '../../../core/runs/Run';
import { buildTranscriptItems } from './buildTranscriptItems';

const ACTIVE_RUN = { id: 'run', state: 'running', stepCount: 0 } as Run;
const FINISHED_RUN: Run = { ...ACTIVE_RUN, state: 'succeeded' };

function createMessage(id: string, role: Message['role'], text: string): Message {
  const parts: Message['parts'] = text === '' ? [] : [{ kind: 'text', text }];
  return { id, chatId: 'chat', runId: 'run', index: 0, role, parts, createdAt: 0 };
}

const REQUEST = createMessage('request', 'user', 'Book a table');
const FINAL_REPLY = createMessage('final', 'assistant', 'Booked');

test('inserts the run card after the first assistant text', () => {
  const messages = [REQUEST, createMessage('first', 'assistant', 'Looking'), FINAL_REPLY];

  const items = buildTranscriptItems(messages, [FINISHED_RUN], null);

  expect(items.map(({ id }) => id)).toEqual(['request', 'first', 'run', 'final', 'run/actions']);
});

test('inserts the run card before the final reply when the first message has no text', () => {
  const messages = [REQUEST, createMessage('first', 'assistant', ''), FINAL_REPLY];

  const items = buildTranscriptItems(messages, [FINISHED_RUN], null);

  expect(items.map(({ id }) => id)).toEqual(['request', 'run', 'final', 'run/actions']);
});

test('omits the streaming reply once its message is stored', () => {
  const streamingReply = { messageId: 'final', text: 'Book', reasoning: '' };

  const items = buildTranscriptItems([REQUEST, FINAL_REPLY], [ACTIVE_RUN], streamingReply);

  expect(items.filter(({ kind }) => kind === 'reply')).toMatchObject([{ text: 'Booked' }]);
});

test('inserts the run card after text that accompanies a later tool call', () => {
  const progress = createMessage('progress', 'assistant', '8 PM is free');
  progress.parts.push({ kind: 'tool_call', callId: 'call', toolName: 'click', inputJson: '{}' });
  const messages = [REQUEST, createMessage('first', 'assistant', ''), progress];

  const items = buildTranscriptItems(messages, [ACTIVE_RUN], null);

  expect(items.map(({ id }) => id)).toEqual(['request', 'progress', 'run']);
});

test('omits a user message that has only context parts', () => {
  const notice: Message = { ...REQUEST, parts: [{ kind: 'context', text: '[Continue]' }] };

  expect(buildTranscriptItems([notice], [], null)).toEqual([]);
});
