import type { Page } from '@playwright/test';
import { getButton } from './pageActions';

export async function attachFiles(page: Page, files: Record<string, string | Buffer>) {
  await getButton(page, 'Attach').click();
  await getButton(page, 'Choose files').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From this computer').click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(content),
    })),
  );
}

export function getFileRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}
