import { expect } from '@playwright/test';
import { listPostPaths } from './support/bookingActions';
import { completeOnboarding } from './support/onboardingActions';
import { getButton, getText, sendMessage } from './support/pageActions';
import { BANK_REQUEST, signInToBank } from './support/siteActions';
import { test } from './support/test';

test.beforeEach(async ({ phone: { page } }) => {
  await completeOnboarding(page);
  await sendMessage(page, BANK_REQUEST);
});

test('waits for the user at a bank’s sign-in, without typing anything', async ({ phone }) => {
  await expect(getText(phone.page, 'Sign in yourself')).toBeVisible();

  await expect(getText(phone.page, /^This is a bank site\./)).toBeVisible();
  await expect(getText(phone.page, /^Typ(ed|ing) /)).toHaveCount(0);
  expect(await listPostPaths(phone)).toEqual([]);
});

test('asks for the sign-in again in the next run', async ({ phone }) => {
  await getButton(phone.page, 'Sign in').click();
  await signInToBank(phone);
  await getButton(phone.page, 'Allow').last().click();
  await expect(getText(phone.page, '$2,418.52')).toBeVisible();

  await phone.relaunch();
  await sendMessage(phone.page, BANK_REQUEST);

  await expect(getText(phone.page, 'Sign in yourself')).toBeVisible();
});
