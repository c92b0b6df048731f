import { expect } from '@playwright/test';
import { completeOnboarding } from './support/onboardingActions';
import { getButton, getField, getText, sendMessage } from './support/pageActions';
import { test } from './support/test';

const QUESTION = 'How many cups are in a litre?';
const ANSWER = /answers here without a connection/;

test('answers offline on the device, and shows "No connection" for a remote model', async ({
  phone,
}) => {
  const { page } = phone;
  await completeOnboarding(page);
  await phone.control((preview) => preview.isOnline$.next(false));
  await sendMessage(page, QUESTION);
  await getButton(page, /Gemini/).click();
  await page.getByRole('radio', { name: /^On-device/ }).click();

  await sendMessage(page, QUESTION);
  await expect(getText(page, ANSWER)).toBeVisible();

  await getButton(page, /On-device/).click();
  await page
    .getByRole('radio', { name: /^Gemini/ })
    .first()
    .click();
  await sendMessage(page, 'And in a gallon?');
  await expect(getText(page, 'No connection')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('And in a gallon?');
});

test('answers offline after "Use on-device only"', async ({ phone }) => {
  const { page } = phone;
  await phone.control((preview) => preview.isOnline$.next(false));
  await getButton(page, 'Use on-device only').click();

  await sendMessage(page, QUESTION);

  await expect(getText(page, ANSWER)).toBeVisible();
});
