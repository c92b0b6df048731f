import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';

async function renderChatList(): Promise<void> {
  const services = await createScreenServices();
  for (const text of ['Dentist. Is one open on Saturday?', 'Ferry times']) {
    const { id: chatId } = await services.chats.createChat();
    await services.chats.appendMessage({
      id: chatId,
      chatId,
      runId: 'run',
      role: 'user',
      parts: [{ kind: 'text', text }],
    });
    await services.chats.updateChat(chatId, {
      title: text.startsWith('Ferry') ? 'Trip' : 'Health',
    });
  }
  await renderScreen(services, { name: 'Tabs', params: { screen: 'Chats' } });
  await screen.findByText('Trip');
}

test('shows a deleted chat again after Undo', async () => {
  await renderChatList();
  fireEvent(screen.getByText('Trip'), 'accessibilityAction');
  const undoButton = await screen.findByRole('button', { name: 'Undo' });
  expect(screen.queryByText('Trip')).toBeNull();

  fireEvent.press(undoButton);

  expect(await screen.findByText('Trip')).toBeTruthy();
});

test('renames a chat from its menu', async () => {
  await renderChatList();
  fireEvent(screen.getByText('Trip'), 'longPress');
  fireEvent.press(await screen.findByText('Rename'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Island weekend');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Island weekend')).toBeTruthy();
});
