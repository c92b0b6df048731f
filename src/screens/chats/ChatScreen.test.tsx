import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connectTestProvider } from '../../../test/support/createTestServices';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';
import { MAX_MESSAGE_LENGTH } from '../../core/chats/Chat';
import type { Services } from '../../core/services/Services';

async function typeInNewChat(
  text: string,
  apiKey?: string,
): Promise<{ services: Services; chatId: string }> {
  const services = await createScreenServices();
  await connectTestProvider(services, apiKey);
  const { id: chatId } = await services.chats.createChat();
  await renderScreen(services, { name: 'Chat', params: { chatId } });
  await screen.findByText('I’ll ask before anything final.');
  fireEvent.changeText(screen.getByPlaceholderText('Message'), text);
  return { services, chatId };
}

test('restores the draft when the key is rejected', async () => {
  await typeInNewChat('Find a dentist', 'bad-key');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByRole('button', { name: 'Fix key' });
  expect(await screen.findByDisplayValue('Find a dentist')).toBeTruthy();
});

test('disables Send for a message longer than MAX_MESSAGE_LENGTH', async () => {
  await typeInNewChat('a'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(screen.getByRole('button', { name: 'Send', disabled: true })).toBeTruthy();
});

test('stores the draft when the chat is closed', async () => {
  const { services, chatId } = await typeInNewChat('Find a dentist');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(async () => {
    expect((await services.chats.findChat(chatId))?.draft.text).toBe('Find a dentist');
  });
});

test('deletes a chat that is closed without messages or a draft', async () => {
  const { services, chatId } = await typeInNewChat('');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(async () => expect(await services.chats.findChat(chatId)).toBeNull());
});
