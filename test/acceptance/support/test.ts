import { test as baseTest, expect } from '@playwright/test';
import { openPhone, type Phone } from './openPhone';

/** `phone` is a fresh install. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const phone = await openPhone(page, process.env.PREVIEW_URL!);

    await runTest(phone);

    expect.soft(uncaughtErrors).toEqual([]);
    await phone.control((preview) => preview.eraseDevice());
  },
});
