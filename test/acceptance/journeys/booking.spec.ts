import { expect } from '@playwright/test';
import { APPROVE_LABEL, CONSENT_LABEL, listBookings } from '../support/bookingActions';
import { answerDialog } from '../support/dataActions';
import {
  goOffline,
  goOnline,
  restartAndContinue,
  retryAfterReconnecting,
} from '../support/faultActions';
import {
  completeOnboarding,
  completeOnboardingWithoutPermissions,
} from '../support/onboardingActions';
import type { Phone } from '../support/openPhone';
import { getButton, getText, sendMessage } from '../support/pageActions';
import { listNotifications } from '../support/taskActions';
import { test } from '../support/test';

const REQUEST = 'Book a table for 4 at Osteria Luna tonight at 7:30 PM';

async function reachConsent({ page }: Phone) {
  await completeOnboarding(page);
  await sendMessage(page, REQUEST);
  await getButton(page, CONSENT_LABEL).waitFor();
}

async function reachApproval(phone: Phone) {
  await reachConsent(phone);
  await getButton(phone.page, CONSENT_LABEL).click();
  await getButton(phone.page, APPROVE_LABEL).waitFor();
}

async function approveAndExpectOneBooking(phone: Phone) {
  await getButton(phone.page, APPROVE_LABEL).click();
  await expect(getText(phone.page, /^You’re booked/)).toBeVisible();
  await expect(getText(phone.page, /^7:30 PM isn’t available/).first()).toBeVisible();
  expect(await listBookings(phone)).toMatchObject([{ guestCount: 4, time: '7:00 PM' }]);
}

test('notifies a user who leaves the app during the first job', async ({ phone }) => {
  await completeOnboardingWithoutPermissions(phone.page);
  await sendMessage(phone.page, REQUEST);
  await answerDialog(phone.page, 'Allow');

  await phone.control((preview) => preview.setActive(false));

  await expect.poll(() => listNotifications(phone)).toHaveLength(1);
});

test('books the closest free time once after the network is lost', async ({ phone }) => {
  await reachConsent(phone);
  await goOffline(phone);
  await getButton(phone.page, CONSENT_LABEL).click();

  await retryAfterReconnecting(phone);

  await approveAndExpectOneBooking(phone);
});

test('keeps the approval pending while offline', async ({ phone }) => {
  await reachApproval(phone);
  await goOffline(phone);

  await getButton(phone.page, APPROVE_LABEL).click();

  await expect(getText(phone.page, /offline, so nothing was sent/)).toBeVisible();
  await goOnline(phone);
  await approveAndExpectOneBooking(phone);
});

test('books once after a restart at the approval', async ({ phone }) => {
  await reachApproval(phone);

  await restartAndContinue(phone);

  await approveAndExpectOneBooking(phone);
});
