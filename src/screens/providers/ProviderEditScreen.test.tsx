import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';

async function testApiKey(apiKey: string): Promise<void> {
  await renderScreen(await createScreenServices(), { name: 'ProviderEdit', params: {} });
  fireEvent.changeText(await screen.findByLabelText('API key'), apiKey);
  fireEvent.press(screen.getByRole('button', { name: 'Test' }));
}

test('shows an inline error for an empty key', async () => {
  await testApiKey('');

  expect(await screen.findByText('Paste your API key')).toBeTruthy();
});

test('shows Connected for a valid key', async () => {
  await testApiKey('valid-key');

  expect(await screen.findByText('Connected')).toBeTruthy();
});

test('shows Key rejected for an invalid key', async () => {
  await testApiKey('bad-key');

  expect(await screen.findByText('Key rejected')).toBeTruthy();
});
