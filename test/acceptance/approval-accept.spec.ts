import { expect } from '@playwright/test';
import {
  APPROVE_LABEL,
  listBookings,
  listPostPaths,
  requestBooking,
} from './support/bookingActions';
import { getButton, getText } from './support/pageActions';
import { test } from './support/test';

test('books the table once when approved with biometrics', async ({ phone }) => {
  await requestBooking(phone);

  await getButton(phone.page, APPROVE_LABEL).click();

  await expect(getText(phone.page, 'Done')).toBeVisible();
  await expect(getText(phone.page, /OL-4821/).first()).toBeVisible();
  expect(await listBookings(phone)).toMatchObject([
    {
      guestCount: 4,
      time: '8:00 PM',
      name: 'Sam Taylor',
      email: 'sam@example.com',
      phone: '555 0142',
    },
  ]);
});

test('keeps the approval pending and sends nothing when biometrics fail', async ({ phone }) => {
  await requestBooking(phone);
  await phone.control(({ biometrics }) => biometrics.result$.next('failed'));

  await getButton(phone.page, APPROVE_LABEL).click();

  await expect(getText(phone.page, /nothing was sent/)).toBeVisible();
  await expect(getButton(phone.page, APPROVE_LABEL)).toBeEnabled();
  expect(await listPostPaths(phone)).toEqual(['/reservations/review']);
});
