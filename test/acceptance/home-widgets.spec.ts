import { expect } from '@playwright/test';
import { completeOnboarding } from './support/onboardingActions';
import { getButton, getText } from './support/pageActions';
import { test } from './support/test';

test('asks for calendar access in a Next meeting widget while it is denied', async ({ phone }) => {
  const { page } = phone;
  await phone.control(({ platform }) => platform.calendar.status$.next('denied'));
  await completeOnboarding(page);
  await expect(getButton(page, 'Add suggested widgets')).toBeVisible();

  await getButton(page, 'Edit Home').click();
  await getButton(page, /^Next meeting/).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /Allow calendar access/)).toBeVisible();
  await expect(getText(page, 'Add suggested widgets')).toBeHidden();
});

test('keeps the order that a drag gave the widgets', async ({ phone }) => {
  const { page } = phone;
  await phone.loadSampleData();
  await getButton(page, 'Edit Home').click();

  await getButton(page, /^Weather, small/).hover();
  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(700);
  const target = (await getButton(page, /^Next meeting, small/).boundingBox())!;
  await page.mouse.move(target.x + target.width / 3, target.y + target.height / 2, { steps: 15 });
  await page.mouse.up();

  await expect(getButton(page, 'Weather, small, position 2 of 5')).toBeVisible();
});
