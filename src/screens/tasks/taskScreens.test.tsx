import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';

test.each([
  ['', 'Say what to check'],
  ['a'.repeat(2001), 'Use 2,000 characters or fewer'],
  ['Watch the tent', 'Add the product’s link'],
])('shows an inline error for invalid form %#', async (instruction, expectedMessage) => {
  await renderScreen(await createScreenServices(), { name: 'TaskEdit', params: {} });

  fireEvent.changeText(await screen.findByLabelText('Instruction'), instruction);
  fireEvent.press(screen.getByRole('button', { name: 'Save and check now' }));

  expect(await screen.findByText(expectedMessage)).toBeTruthy();
});

test('opens the target of a notification that was tapped before launch', async () => {
  const services = await createScreenServices();
  const target = { kind: 'task', taskId: 'deleted' } as const;
  services.platform.notificationCenter.tapNotification({
    id: '1',
    channel: 'task_alerts',
    title: '',
    body: '',
    target,
  });

  await renderScreen(services);

  await waitFor(() => expect(screen.getByText('This task was deleted')).toBeTruthy());
});
