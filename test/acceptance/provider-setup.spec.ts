import { expect } from '@playwright/test';
import { completeOnboarding, testProviderKey } from './support/onboardingActions';
import { getButton, getText, openTab } from './support/pageActions';
import { test } from './support/test';

test('shows a valid key as connected after Test', async ({ phone: { page } }) => {
  await testProviderKey(page, 'valid-key');

  await expect(page.getByRole('status').filter({ hasText: 'Connected' })).toBeVisible();
});

test('lists Gemini models in the picker after a relaunch', async ({
  phone: { page, relaunch },
}) => {
  await completeOnboarding(page);
  await openTab(page, 'Home');

  await relaunch();
  await openTab(page, 'Chats');
  await getButton(page, 'New chat').click();
  await getButton(page, /^Model: /).click();

  await expect(page.getByRole('radio', { name: /Gemini/ })).toHaveCount(2);
});

test('asks for a key when Test is pressed without one', async ({ phone: { page } }) => {
  await testProviderKey(page, '');

  await expect(getText(page, 'Paste your API key')).toBeVisible();
});
