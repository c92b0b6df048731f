import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Subject } from 'rxjs';
import { connectTestProvider } from '../../../../test/support/createTestServices';
import { createScreenServices, renderScreen } from '../../../../test/support/renderScreen';
import { waitForRunState } from '../../../../test/support/waitForRun';
import type { Run } from '../../../core/runs/Run';
import type { StreamingReply } from '../../../core/runs/RunService';
import * as spansModule from '../../markdown/MarkdownSpans';
import * as replyModule from './AssistantReply';
import * as userMessageModule from './UserMessage';

async function createAnsweredChat(): Promise<{
  services: Awaited<ReturnType<typeof createScreenServices>>;
  run: Run;
}> {
  const services = await createScreenServices();
  await connectTestProvider(services);
  const { id: chatId } = await services.chats.createChat();
  const result = await services.runs.sendMessage(chatId, { text: 'Hello', attachments: [] });
  return {
    services,
    run: await waitForRunState(services.runs, 'runId' in result ? result.runId : '', 'succeeded'),
  };
}

test('renders only the last block of the last message for a streamed chunk', async () => {
  const spansSpy = jest.spyOn(spansModule, 'MarkdownSpans');
  const replySpy = jest.spyOn(replyModule, 'AssistantReply');
  const userMessageSpy = jest.spyOn(userMessageModule, 'UserMessage');
  const { services, run } = await createAnsweredChat();
  const runs$ = new Subject<Run[]>();
  const reply$ = new Subject<StreamingReply>();
  jest.spyOn(services.runs, 'observeChatRuns').mockReturnValue(runs$);
  jest.spyOn(services.runs, 'observeStreamingReply').mockReturnValue(reply$);
  await renderScreen(services, { name: 'Chat', params: { chatId: run.chatId } });
  await screen.findByPlaceholderText('Message');
  act(() => runs$.next([run, { ...run, id: 'next-run', state: 'running' }]));
  await screen.findByText('Hello');
  const streamText = (text: string): void =>
    act(() => reply$.next({ messageId: 'next', text, reasoning: '' }));
  streamText('# Title\n\nFirst\n\nSec');
  await screen.findByText('Sec');
  jest.clearAllMocks();

  streamText('# Title\n\nFirst\n\nSecond');

  expect(spansSpy.mock.calls.map(([{ tokens }]) => tokens[0]?.raw)).toEqual(['Second']);
  expect(replySpy).toHaveBeenCalledTimes(1);
  expect(userMessageSpy).not.toHaveBeenCalled();
});

test('shows the edited message in place of the original', async () => {
  const { services, run } = await createAnsweredChat();
  await renderScreen(services, { name: 'Chat', params: { chatId: run.chatId } });
  fireEvent.press(await screen.findByText('Hello'));
  fireEvent.press(await screen.findByText('Edit and resend'));
  fireEvent.changeText(await screen.findByLabelText('Edited message'), 'Goodbye');

  fireEvent.press(screen.getByRole('button', { name: 'Send again' }));

  await screen.findByText('Goodbye');
  expect(screen.queryByText('Hello')).toBeNull();
});
