import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { onTestFinished } from 'vitest';
import { createServiceHost } from '../../../src/app/createServiceHost';
import { EXPORT_DIRECTORY } from '../../../src/core/device/storageDirectories';
import type { Services } from '../../../src/core/services/Services';
import { createTestPlatform, type TestPlatform } from '../../support/createTestServices';
import { createDemoFetch, simulateUse } from '../../support/simulateUse';

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'agent-data-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts the app as the phone does. It is closed after the test. */
export async function launchApp(
  platform: TestPlatform = createTestPlatform({ fetch: createDemoFetch() }),
) {
  const host = createServiceHost(platform);
  onTestFinished(() => host.closeServices());
  return {
    host,
    platform,
    services: await host.loadServices(),
    async exportBackup() {
      await (await host.loadServices()).backups.shareBackup();
      const [path] = await platform.fileStorage.listFiles(EXPORT_DIRECTORY);
      return platform.fileStorage.readBytes(path!);
    },
    async pickBackup(archive: Uint8Array) {
      platform.addExternalFile('backup.zip', archive);
      return (await (await host.loadServices()).backups.pickBackup())!;
    },
  };
}

export async function launchUsedApp(platform?: TestPlatform) {
  const app = await launchApp(platform);
  return { ...app, ...(await simulateUse(app.services, app.platform)) };
}

export async function listChatTitles({ chats }: Services): Promise<string[]> {
  return (await firstValueFrom(chats.observeChats(100))).map(({ title }) => title).sort();
}
