import { discardStagedData, installStagedData } from '../backup/stagedData';
import { EXPORT_DIRECTORY } from '../device/storageDirectories';
import type { Platform } from '../services/Platform';
import { eraseUserData } from './eraseUserData';
import { readStoragePhase, writeStoragePhase } from './storagePhase';

/**
 * Brings storage to the `ready` phase before the database opens. It is the only code that carries
 * out an erasure or installs a restore, so an interrupted one continues exactly as it would have.
 */
export async function prepareStorage(platform: Platform): Promise<void> {
  const { fileStorage } = platform;
  const phase = await readStoragePhase(fileStorage);
  if (phase === null) await platform.keychain.deleteAllSecrets();
  if (phase === 'erasing' || phase === 'replacing') await eraseUserData(platform);
  if (phase === 'replacing' || phase === 'installing') {
    await writeStoragePhase(fileStorage, 'installing');
    await installStagedData(platform);
  }
  await discardStagedData(platform);
  await fileStorage.deletePath(EXPORT_DIRECTORY);
  await writeStoragePhase(fileStorage, 'ready');
}
