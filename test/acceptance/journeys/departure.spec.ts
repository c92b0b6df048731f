import { expect, type Page } from '@playwright/test';
import { answerDialog } from '../support/dataActions';
import { goOffline, restartAndContinue, retryAfterReconnecting } from '../support/faultActions';
import { completeOnboarding } from '../support/onboardingActions';
import { getButton, getText, sendMessage } from '../support/pageActions';
import { test } from '../support/test';

async function enableIntegration(page: Page, label: string) {
  await getText(page, `Turn on ${label}?`).waitFor();
  await getButton(page, 'Turn on').click();
  await answerDialog(page, 'Allow');
}

test.beforeEach(async ({ phone: { page, control } }) => {
  await control(({ platform: { calendar, clock } }) => {
    const startsAt = clock.getNow() + 7_200_000;
    calendar.events$.next([
      {
        id: 'review',
        title: 'Design review',
        location: '14 Pier Road',
        startsAt,
        endsAt: startsAt + 3_600_000,
        isAllDay: false,
        isDeclined: false,
      },
    ]);
  });
  await completeOnboarding(page);
  await sendMessage(page, 'When should I leave for my next meeting?');
  await enableIntegration(page, 'Calendar');
  await getText(page, 'Turn on Maps?').waitFor();
});

test('says when to leave after the network is lost', async ({ phone }) => {
  await goOffline(phone);
  await enableIntegration(phone.page, 'Maps');

  await retryAfterReconnecting(phone);

  await expect(getText(phone.page, /^Leave by/)).toBeVisible();
});

test('says when to leave after a restart', async ({ phone }) => {
  await restartAndContinue(phone);

  await enableIntegration(phone.page, 'Maps');

  await expect(getText(phone.page, /^Leave by/)).toBeVisible();
});
