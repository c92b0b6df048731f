import { expect, type Page } from '@playwright/test';
import type { Phone } from './openPhone';
import { listPostPaths } from './bookingActions';
import { getButton } from './pageActions';

export const BANK_REQUEST = 'Check my balance at First Harbor Bank';
export const ORDERS_REQUEST = 'Show my orders at Ridgeline';
export const PURCHASE_REQUEST = 'Buy the trail runners in size 9 for me';

/** Types into the live page as a person with a keyboard does. `\t` is Tab and `\n` is Enter. */
export async function typeInLivePage(page: Page, text: string) {
  const view = page.getByTestId('browser-view');
  await view.locator('img[src]').waitFor();
  await view.focus();
  for (const character of text) {
    await page.keyboard.press({ '\t': 'Tab', '\n': 'Enter' }[character] ?? character);
  }
  await view.and(page.locator('[aria-busy=false]')).waitFor();
}

/** Submits the live page's form with `keys`, and taps Done. */
export async function submitAndHandBack(phone: Phone, keys: string) {
  const postCount = (await listPostPaths(phone)).length;
  await typeInLivePage(phone.page, keys);
  await expect.poll(() => listPostPaths(phone)).toHaveLength(postCount + 1);
  await getButton(phone.page, 'Done').click();
}

export async function signInToBank(phone: Phone) {
  await submitAndHandBack(phone, '\tsamt\tsecret\n');
}

/** The shop's header has two links before the form. */
export async function signInToShop(phone: Phone) {
  await submitAndHandBack(phone, '\t\t\tsamt\tsecret\n');
}
