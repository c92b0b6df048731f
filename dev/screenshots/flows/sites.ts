import { APPROVE_LABEL, CONSENT_LABEL } from '../../../test/acceptance/support/bookingActions';
import {
  getButton,
  getField,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import {
  BANK_REQUEST,
  PURCHASE_REQUEST,
  signInToBank,
  signInToShop,
  submitAndHandBack,
  typeInLivePage,
} from '../../../test/acceptance/support/siteActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const captureBank: ScreenshotFlow = async (phone, capture) => {
  const { page } = phone;
  await sendMessage(page, BANK_REQUEST);
  await getButton(page, 'Sign in').click();
  await page.getByTestId('browser-view').locator('img[src]').waitFor();
  await capture('manual-sign-in');
  await signInToBank(phone);
  await getButton(page, 'Allow').last().waitFor();
  await capture('protected-consent');
  await getButton(page, 'Allow').last().click();
  await getText(page, '$2,418.52').waitFor();
};

const capturePurchase: ScreenshotFlow = async (phone, capture) => {
  const { page } = phone;
  await sendMessage(page, PURCHASE_REQUEST);
  await getButton(page, 'Sign in').click();
  await signInToShop(phone);
  await getButton(page, CONSENT_LABEL).last().waitFor();
  await capture('purchase-consent');
  await getButton(page, CONSENT_LABEL).last().click();
  await getText(page, 'Enter your payment details').last().waitFor();
  await typeInLivePage(page, '\t4242424242424242');
  await capture('manual-card');
  await getButton(page, 'Done').click();
  await getButton(page, APPROVE_LABEL).waitFor();
  await capture('purchase-approval');
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, 'Enter the code yourself').last().waitFor();
  await capture('manual-code');
  await submitAndHandBack(phone, '\t\t\t123456\n');
  await getText(page, 'RL-2041').last().waitFor();
  await capture('purchase-confirmed');
};

export const runFlow: ScreenshotFlow = async (phone, capture) => {
  const { page } = phone;
  async function openSiteList(): Promise<void> {
    await openTab(page, 'Settings');
    await getButton(page, /^Site sessions/).click();
  }

  await phone.loadSampleData();
  await openSiteList();
  await capture('sites-empty');
  await getButton(page, 'Protect a site').first().click();
  await getField(page, 'Site address').fill('my bank');
  await getButton(page, 'Protect').click();
  await capture('sites-protect-error');
  for (const captureJob of [captureBank, capturePurchase]) {
    await phone.relaunch();
    await captureJob(phone, capture);
  }
  await phone.relaunch();
  await openSiteList();
  await capture('sites');
  await getButton(page, /^ridgeline\.example/).click();
  await capture('site');
};
