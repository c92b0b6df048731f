import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Download } from 'playwright-core';
import type { FileStorage } from '../../src/core/device/DevicePlatform';
import { ignoreClosedTarget, type SessionContext } from './SessionContext';

export type DownloadStorage = Pick<FileStorage, 'writeBytes'>;

export function reportDownloads(
  { page, emitEvent }: SessionContext,
  fileStorage?: DownloadStorage,
): void {
  const mediaTypesByUrl = new Map<string, string | undefined>();

  async function saveDownload(download: Download): Promise<void> {
    const url = download.url();
    const fileName = download.suggestedFilename();
    const path = `downloads/${randomUUID()}/${fileName}`;
    const bytes = await readFile(await download.path());
    await fileStorage?.writeBytes(path, bytes);
    const mediaType = mediaTypesByUrl.get(url) ?? 'application/octet-stream';
    emitEvent({ kind: 'download', url, fileName, mediaType, path });
  }

  page.on('response', (response) => {
    if (!response.request().isNavigationRequest()) return;
    mediaTypesByUrl.set(response.url(), response.headers()['content-type']?.split(';')[0]);
  });
  page.on('download', (download) => void saveDownload(download).catch(ignoreClosedTarget));
}
