import { expect } from '@playwright/test';
import { getText } from './support/pageActions';
import { advanceOneWeek, followTrailRunners, listNotifications } from './support/taskActions';
import { test } from './support/test';

test('records an unchanged price and sends no notification', async ({ phone }) => {
  await followTrailRunners(phone);

  await advanceOneWeek(phone);

  await expect(getText(phone.page, 'Still $45.00')).toBeVisible();
  expect(await listNotifications(phone)).toEqual([]);
});
