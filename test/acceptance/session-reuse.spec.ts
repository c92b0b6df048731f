import { expect } from '@playwright/test';
import { completeOnboarding } from './support/onboardingActions';
import { getButton, getText, openTab, sendMessage } from './support/pageActions';
import { ORDERS_REQUEST, signInToShop } from './support/siteActions';
import { test } from './support/test';

const SIGNED_IN_REPLY = 'You have no orders at Ridgeline.';

test.beforeEach(async ({ phone }) => {
  await completeOnboarding(phone.page);
  await sendMessage(phone.page, ORDERS_REQUEST);
  await getButton(phone.page, 'Sign in').click();
  await signInToShop(phone);
  await getText(phone.page, SIGNED_IN_REPLY).waitFor();
  await phone.relaunch();
});

test('is still signed in after a restart', async ({ phone: { page } }) => {
  await sendMessage(page, ORDERS_REQUEST);

  await expect(getText(page, SIGNED_IN_REPLY)).toBeVisible();
});

test('asks for the sign-in again after signing out in Settings', async ({ phone }) => {
  const { page } = phone;
  await openTab(page, 'Settings');
  await getButton(page, /^Site sessions/).click();
  await getButton(page, /^ridgeline\.example/).click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out').last().click();
  await getText(page, 'No sites yet').waitFor();

  await phone.relaunch();
  await sendMessage(page, ORDERS_REQUEST);

  await expect(getText(page, 'Sign in yourself')).toBeVisible();
});
