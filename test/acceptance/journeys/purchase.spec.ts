import { expect } from '@playwright/test';
import { APPROVE_LABEL, CONSENT_LABEL } from '../support/bookingActions';
import { goOffline, retryAfterReconnecting } from '../support/faultActions';
import { completeOnboarding } from '../support/onboardingActions';
import type { Phone } from '../support/openPhone';
import { getButton, getText, sendMessage } from '../support/pageActions';
import {
  PURCHASE_REQUEST,
  signInToShop,
  submitAndHandBack,
  typeInLivePage,
} from '../support/siteActions';
import { test } from '../support/test';

async function reachConsent(phone: Phone) {
  await completeOnboarding(phone.page);
  await sendMessage(phone.page, PURCHASE_REQUEST);
  await getButton(phone.page, 'Sign in').click();
  await signInToShop(phone);
  await getButton(phone.page, CONSENT_LABEL).last().waitFor();
}

/** Starts in the run viewer, and ends at the prompt for the one-time code. */
async function payByCard({ page }: Phone) {
  await getText(page, 'Enter your payment details').last().waitFor();
  await typeInLivePage(page, '\t4242424242424242');
  await getButton(page, 'Done').click();
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, 'Enter the code yourself').last().waitFor();
}

async function finishAndExpectOneOrder(phone: Phone) {
  // The chat now holds a signed-in page, so reopening a site that the user did not name needs consent.
  await getButton(phone.page, 'Allow').click();
  await getButton(phone.page, 'Enter details').click();
  await payByCard(phone);
  await submitAndHandBack(phone, '\t\t\t123456\n');
  await expect(getText(phone.page, /RL-2041/).last()).toBeVisible();
  expect(await phone.control(({ server }) => server.demoSites.shop.orders())).toHaveLength(1);
}

test('orders once after the network is lost, without a second sign-in', async ({ phone }) => {
  await reachConsent(phone);
  await goOffline(phone);
  await getButton(phone.page, CONSENT_LABEL).last().click();

  await retryAfterReconnecting(phone);

  await finishAndExpectOneOrder(phone);
});

test('orders once after a restart at the one-time code', async ({ phone }) => {
  await reachConsent(phone);
  await getButton(phone.page, CONSENT_LABEL).last().click();
  await payByCard(phone);

  await phone.relaunch();
  await getButton(phone.page, 'Review').click();
  await getText(phone.page, /“Place order” was already approved and sent/).waitFor();
  await getButton(phone.page, 'Continue').click();

  await finishAndExpectOneOrder(phone);
});
