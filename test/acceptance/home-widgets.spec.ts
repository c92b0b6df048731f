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

  const weather = getButton(page, /^Weather, small/);
  const meeting = getButton(page, /^Next meeting, small/);
  const countSystemUiCalls = () => phone.control(({ systemUiCalls }) => systemUiCalls.length);

  await weather.hover();
  const target = (await meeting.boundingBox())!;
  const callCountBeforeDrag = await countSystemUiCalls();
  // A long press starts the drag, with a haptic, but only once the grid has measured its widgets.
  await expect(async () => {
    await page.mouse.up();
    await weather.hover();
    await page.mouse.down();
    await expect.poll(countSystemUiCalls, { timeout: 4000 }).toBeGreaterThan(callCountBeforeDrag);
  }).toPass();
  // The grid reorders on a later frame, and a drop before that changes nothing.
  await expect(async () => {
    const targetY = target.y + target.height / 2;
    await page.mouse.move(target.x + target.width / 2, targetY, { steps: 5 });
    await page.mouse.move(target.x + target.width / 3, targetY, { steps: 5 });
    expect((await meeting.boundingBox())!.x).toBeGreaterThan(target.x + target.width / 2);
  }).toPass();
  await page.mouse.up();

  await expect(getButton(page, 'Weather, small, position 2 of 5')).toBeVisible();
});
