import type { Page } from '@playwright/test';
import { getButton, getField } from './pageActions';

export async function testProviderKey(page: Page, apiKey: string) {
  await getButton(page, 'Add provider').click();
  await getField(page, 'API key').fill(apiKey);
  await getButton(page, 'Test').click();
}

/** Goes from the provider form to Home, entering Sam Taylor's details. */
export async function finishOnboarding(page: Page) {
  await getButton(page, 'Continue').click();
  await getField(page, 'First name').fill('Sam');
  await getField(page, 'Last name').fill('Taylor');
  await getField(page, 'Email').fill('sam@example.com');
  await getField(page, 'Phone').fill('555 0142');
  await getButton(page, 'Save').click();
}

/** Goes from a fresh install to Home, with a Gemini provider and Sam Taylor's details. */
export async function completeOnboardingWithoutPermissions(page: Page) {
  await testProviderKey(page, 'valid-key');
  await page.getByRole('status').filter({ hasText: 'Connected' }).waitFor();
  await finishOnboarding(page);
}

/** Also allows notifications, so that no system prompt covers the first job. */
export async function completeOnboarding(page: Page) {
  await completeOnboardingWithoutPermissions(page);
  await page.evaluate(() => window.preview.platform.notificationCenter.status$.next('granted'));
}
