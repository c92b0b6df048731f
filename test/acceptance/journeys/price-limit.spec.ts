import { expect } from '@playwright/test';
import { answerDialog } from '../support/dataActions';
import { goOffline, goOnline, restartAndContinue } from '../support/faultActions';
import { completeOnboardingWithoutPermissions } from '../support/onboardingActions';
import type { Phone } from '../support/openPhone';
import { getButton, getText, sendMessage } from '../support/pageActions';
import { advanceOneWeek, listNotifications } from '../support/taskActions';
import { test } from '../support/test';

async function reachConsent({ page }: Phone) {
  await completeOnboardingWithoutPermissions(page);
  await sendMessage(page, 'Tell me when these shoes fall under $40');
  await getButton(page, 'Start checking').waitFor();
}

async function startChecking({ page, control }: Phone) {
  await getButton(page, 'Start checking').click();
  await answerDialog(page, 'Allow');
  await getText(page, 'Now $45.00').waitFor();
  await control(({ server }) => server.demoSites.shop.setPrice(3900));
}

test('alerts after reconnecting when a check was due offline', async ({ phone }) => {
  await reachConsent(phone);
  await startChecking(phone);
  await goOffline(phone);
  await advanceOneWeek(phone);
  await getText(phone.page, /Skipped/)
    .first()
    .waitFor();

  await goOnline(phone);

  await expect
    .poll(() => listNotifications(phone))
    .toMatchObject([{ body: expect.stringContaining('$39.00') }]);
});

test('opens the task when its alert starts the app', async ({ phone }) => {
  await reachConsent(phone);
  await restartAndContinue(phone);
  await startChecking(phone);
  await advanceOneWeek(phone);
  await expect.poll(() => listNotifications(phone)).toHaveLength(1);

  await phone.control(({ platform }) => {
    const { target } = platform.notificationCenter.notifications$.value[0]!;
    localStorage.setItem('notificationTarget', JSON.stringify(target));
  });
  await phone.relaunch();

  await expect(getButton(phone.page, 'Buy it for me')).toBeVisible();
});
