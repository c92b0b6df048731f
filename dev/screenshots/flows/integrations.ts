import type { Locator } from '@playwright/test';
import { APPROVE_LABEL } from '../../../test/acceptance/support/bookingActions';
import {
  getButton,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, loadSampleData, control }, capture) => {
  const getToggle = (name: string): Locator => page.getByRole('switch', { name });
  await loadSampleData();
  await control(({ platform }) => {
    platform.contacts.status$.next('denied');
    platform.health.status$.next('unavailable');
  });
  await openTab(page, 'Settings');
  await getButton(page, /^Integrations/).click();
  for (const name of ['Reminders', 'Home', 'Files']) {
    await getToggle(name).click();
    await getButton(page, 'Allow').click();
  }
  await getText(page, /Household/).waitFor();
  await capture('integrations-end');
  await getToggle('Calendar').scrollIntoViewIfNeeded();
  await capture('integrations');
  await getButton(page, 'Back').click();

  await openTab(page, 'Home');
  await sendMessage(page, 'When should I leave for my next meeting?');
  await getText(page, /^Use Calendar with/).waitFor();
  await capture('integration-consent');
  await getButton(page, 'Allow').click();
  await getText(page, /^Use Maps with/).waitFor();
  await getButton(page, 'Allow').click();
  await getText(page, /five minutes to spare/).waitFor();
  await getButton(page, 'Send').waitFor();
  await sendMessage(page, 'Remind me to call the dentist tomorrow at 9 AM');
  await getButton(page, 'Add').waitFor();
  await capture('integration-write');
  await getButton(page, 'Add').click();
  await getText(page, /in your reminders/).waitFor();
  await getButton(page, 'Send').waitFor();
  await sendMessage(page, 'Lock the front door');
  await getButton(page, 'Allow').click();
  await getButton(page, APPROVE_LABEL).waitFor();
  await capture('integration-lock');
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, /^Front door is/).waitFor();
  await capture('integration-done');
};
