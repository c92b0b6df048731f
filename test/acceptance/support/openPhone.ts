import type { JSHandle, Page } from '@playwright/test';
import type { Preview } from '../../../dev/phone/createPreview';

/** One previewed phone. Each browser context has its own database, files and demo sites. */
export interface Phone {
  readonly page: Page;
  /** Runs `action` in the page, with the controls that the preview's panel uses. */
  control<Result>(action: (preview: Preview) => Result | Promise<Result>): Promise<Result>;
  /** Restarts the app. Stored data survives. */
  relaunch(): Promise<void>;
  /** Restarts the app with a provider, the user's details and a few chats. */
  loadSampleData(): Promise<void>;
}

export async function openPhone(page: Page, previewUrl: string): Promise<Phone> {
  const control: Phone['control'] = async (action) => {
    const preview = (await page.waitForFunction(() => window.preview)) as JSHandle<Preview>;
    return preview.evaluate(action);
  };

  async function relaunch() {
    await page.goto(`${previewUrl}/phone`);
    await page.getByRole('button').first().waitFor();
  }

  await relaunch();
  return {
    page,
    control,
    relaunch,
    async loadSampleData() {
      await control((preview) => preview.isSampleDataRequested$.next(true));
      await relaunch();
    },
  };
}
