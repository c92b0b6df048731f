import { expect } from '@playwright/test';
import { listPostPaths, requestBooking } from './support/bookingActions';
import { getButton, getText } from './support/pageActions';
import { test } from './support/test';

test('cancels the run and sends no booking request when declined', async ({ phone }) => {
  await requestBooking(phone);

  await getButton(phone.page, 'Decline').click();

  await expect(getText(phone.page, 'Cancelled')).toBeVisible();
  expect(await listPostPaths(phone)).toEqual(['/reservations/review']);
});
