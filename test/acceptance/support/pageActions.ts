import type { Page } from '@playwright/test';

// The stack keeps earlier screens in the DOM, hidden, so each locator considers visible ones only.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: 'Home' | 'Chats' | 'Tasks' | 'Files' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

export async function sendMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
