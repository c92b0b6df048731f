import type { FileStorage } from '../device/DevicePlatform';

const PHASE_DIRECTORY = 'phase';
const STORAGE_PHASES = ['erasing', 'replacing', 'installing', 'ready'] as const;

/**
 * What the next launch has to finish. Delete all data goes through `erasing`. A restore goes through
 * `replacing`, which erases the current data, and `installing`, which moves the staged data in.
 */
export type StoragePhase = (typeof STORAGE_PHASES)[number];

const getMarkerPath = (phase: StoragePhase): string => `${PHASE_DIRECTORY}/${phase}`;

/** Returns null on a fresh install. */
export async function readStoragePhase(fileStorage: FileStorage): Promise<StoragePhase | null> {
  const paths = await fileStorage.listFiles(PHASE_DIRECTORY);
  return STORAGE_PHASES.find((phase) => paths.includes(getMarkerPath(phase))) ?? null;
}

/** The phase is the name of one empty file. Renaming it is atomic and works on a full disk. */
export async function writeStoragePhase(
  fileStorage: FileStorage,
  phase: StoragePhase,
): Promise<void> {
  const currentPhase = await readStoragePhase(fileStorage);
  if (currentPhase === phase) return;
  await (currentPhase === null
    ? fileStorage.writeBytes(getMarkerPath(phase), new Uint8Array())
    : fileStorage.moveFile(getMarkerPath(currentPhase), getMarkerPath(phase)));
}
