import { expect } from '@playwright/test';
import { getText } from './support/pageActions';
import { advanceOneWeek, followTrailRunners, listNotifications } from './support/taskActions';
import { test } from './support/test';

test('notifies of a 13.3% drop, and the notification opens the new history entry', async ({
  phone,
}) => {
  await followTrailRunners(phone);

  await phone.control(({ server }) => server.demoSites.shop.setPrice(3900));
  await advanceOneWeek(phone);

  await expect
    .poll(() => listNotifications(phone))
    .toMatchObject([{ title: 'Trail runners', body: 'Down 13.3% to $39.00. It was $45.00.' }]);
  await phone.control(({ platform: { notificationCenter } }) =>
    notificationCenter.tapNotification(notificationCenter.notifications$.value[0]!),
  );
  await expect(getText(phone.page, 'History')).toBeVisible();
  await expect(getText(phone.page, 'Dropped to $39.00')).toBeVisible();
  await expect(getText(phone.page, 'Now $45.00')).toBeVisible();
});
