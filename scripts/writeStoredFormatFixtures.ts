import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchChromiumBrowser } from '../dev/browser/launchChromiumBrowser';
import { startDemoSites } from '../dev/sites/startDemoSites';
import { version } from '../package.json';
import { createServiceHost } from '../src/app/createServiceHost';
import { DATABASE_FILE_NAME } from '../src/core/database/openDatabase';
import { EXPORT_DIRECTORY } from '../src/core/device/storageDirectories';
import { createDiskPlatform } from '../test/support/createDiskPlatform';
import { createDemoFetch, simulateFullDay } from '../test/support/simulateUse';

const OUTPUT_DIRECTORY = join(__dirname, '../test/fixtures/stored-format', version);

/** Writes the database and the backup of a day's use. Never rewrite those of a released version. */
async function writeFixtures(): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'stored-format-'));
  const demoSites = await startDemoSites();
  const browser = await launchChromiumBrowser({ demoSites });
  try {
    const platform = createDiskPlatform(directory, { browser, fetch: createDemoFetch() });
    const host = createServiceHost(platform);
    const services = await host.loadServices();
    await simulateFullDay(services, platform);
    await services.backups.shareBackup();
    await host.closeServices();

    const [backupPath] = await platform.fileStorage.listFiles(EXPORT_DIRECTORY);
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    cpSync(join(directory, 'container', backupPath!), join(OUTPUT_DIRECTORY, 'backup.zip'));
    cpSync(
      join(directory, 'databases', DATABASE_FILE_NAME),
      join(OUTPUT_DIRECTORY, DATABASE_FILE_NAME),
    );
    console.log(`Wrote ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await demoSites.close();
    rmSync(directory, { recursive: true, force: true });
  }
}

writeFixtures().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
