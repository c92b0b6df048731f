import { expect } from '@playwright/test';
import {
  APPROVE_LABEL,
  BOOKING_REQUEST,
  CONSENT_LABEL,
  listBookings,
} from './support/bookingActions';
import { completeOnboarding } from './support/onboardingActions';
import { getButton, getField, openTab, sendMessage } from './support/pageActions';
import { test } from './support/test';

test('a notification from a background run opens the approval sheet and books nothing', async ({
  phone,
}) => {
  const { page, control } = phone;
  await completeOnboarding(page);
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Files');
  await expect(getButton(page, /^Current job/)).toBeVisible();

  await control((preview) => preview.setActive(false));
  await expect
    .poll(() => control(({ platform }) => platform.notificationCenter.notifications$.value))
    .toMatchObject([{ title: 'Your approval is needed', body: 'Tap to review the last step.' }]);
  await control(({ setActive, platform: { notificationCenter } }) => {
    setActive(true);
    notificationCenter.tapNotification(notificationCenter.notifications$.value[0]!);
  });

  await expect(getButton(page, APPROVE_LABEL)).toBeVisible();
  expect(await listBookings(phone)).toEqual([]);
});

test('a share before onboarding opens as a draft afterwards', async ({ phone }) => {
  await phone.control(({ platform }) =>
    platform.shareInbox.shareContent({ texts: ['https://ridgeline.example'], files: [] }),
  );

  await completeOnboarding(phone.page);

  await getButton(phone.page, 'Back').waitFor();
  await expect(getField(phone.page, 'Message').last()).toHaveValue('https://ridgeline.example');
});
