import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { throwError } from 'rxjs';
import { createTestPlatform } from '../../../test/support/createTestServices';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';
import { App } from '../../app/App';
import { createServiceHost } from '../../app/createServiceHost';

const REPLY_EVENT = {
  recipientKind: 'provider',
  recipient: 'api.example',
  purpose: 'Get a reply',
  dataKinds: [],
} as const;

afterEach(() => void jest.restoreAllMocks());

async function renderLog(requestCount: number) {
  const services = await createScreenServices();
  for (let index = 0; index < requestCount; index++) {
    await services.auditLog.recordEvent({ ...REPLY_EVENT, dataKinds: ['Messages'] });
  }
  await renderScreen(services, { name: 'AuditLog' });
}

test('shows repeated requests as one row with their count', async () => {
  await renderLog(3);

  expect(await screen.findByText(/3 requests/)).toBeTruthy();
  expect(screen.getAllByText('Sent: Messages')).toHaveLength(1);
});

test('filters the log by the kind of recipient', async () => {
  await renderLog(1);

  fireEvent.press(screen.getByRole('radio', { name: 'Sites' }));

  expect(await screen.findByText('Nothing here yet')).toBeTruthy();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const services = await createScreenServices();
  const chat = await services.chats.createChat();
  services.platform.systemUi.setConfirmationResult(false);
  await renderScreen(services, { name: 'Tabs', params: { screen: 'Settings' } });

  fireEvent.press(screen.getByRole('button', { name: 'Delete all data' }));

  await waitFor(() =>
    expect(services.platform.systemUi.calls).toMatchObject([{ kind: 'confirmation' }]),
  );
  expect(await services.chats.findChat(chat.id)).not.toBeNull();
});

test('offers a way back from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  const services = await createScreenServices();
  jest
    .spyOn(services.auditLog, 'observeEvents')
    .mockReturnValue(throwError(() => new Error('Broken')));
  await renderScreen(services, { name: 'AuditLog' });
  await screen.findByText('Something went wrong');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(() => expect(screen.queryByText('Something went wrong')).toBeNull());
});

test.each([
  ['file is not a database', 'Your data can’t be read'],
  ['database or disk is full', 'Your phone’s storage is full'],
])('explains a database that fails to open with “%s”', async (errorMessage, expectedTitle) => {
  jest.spyOn(console, 'error').mockReturnValue();
  const host = createServiceHost(createTestPlatform(), () =>
    Promise.reject(new Error(errorMessage)),
  );

  render(<App host={host} views={{ BrowserView: () => <View />, TimePicker: () => <View /> }} />);

  expect(await screen.findByText(expectedTitle)).toBeTruthy();
});
