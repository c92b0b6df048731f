import { expect } from '@playwright/test';
import { finishOnboarding, testProviderKey } from './support/onboardingActions';
import { getField, getText, sendMessage } from './support/pageActions';
import { test } from './support/test';

test('shows "Key rejected" and keeps the draft', async ({ phone: { page } }) => {
  const draftText = 'Find a dentist open on Saturday';
  await testProviderKey(page, 'bad-key');
  await page.getByRole('alert').filter({ hasText: 'Key rejected' }).waitFor();
  await finishOnboarding(page);

  await sendMessage(page, draftText);

  await expect(getText(page, 'Key rejected')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue(draftText);
});
