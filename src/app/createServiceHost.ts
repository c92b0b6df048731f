import { BehaviorSubject, combineLatest, exhaustMap, filter, Subject, takeUntil } from 'rxjs';
import { stageBackup } from '../core/backup/stagedData';
import { createSerialQueue } from '../core/database/createSerialQueue';
import { withFullDiskListener } from '../core/database/withFullDiskListener';
import { classifyStorageFault, type StorageFault } from '../core/device/classifyStorageFault';
import type { ConfirmationDialog, SystemUi } from '../core/device/DevicePlatform';
import type { DataControls, StorageOperation } from '../core/erasure/DataControls';
import { prepareStorage } from '../core/erasure/prepareStorage';
import { writeStoragePhase, type StoragePhase } from '../core/erasure/storagePhase';
import type { Platform } from '../core/services/Platform';
import type { Services } from '../core/services/Services';
import { createServices } from './createServices';

export type HostState =
  | { kind: 'busy'; operation: StorageOperation }
  /** `operation` is the one that has just succeeded. */
  | { kind: 'ready'; operation: StorageOperation; services: Services }
  /** An `erase` or `restore` that failed has changed nothing. */
  | { kind: 'failed'; operation: StorageOperation; fault: StorageFault };

/** Owns the services, which outlive the interface and are replaced by an erasure or a restore. */
export interface ServiceHost extends DataControls {
  /** For the dialogs that are shown while there are no services. */
  readonly systemUi: SystemUi;
  readonly state$: BehaviorSubject<HostState>;
  /** Returns the current services, after any operation under way. Opens them when there are none. */
  loadServices(): Promise<Services>;
  /** Closes the services, until the next `loadServices`. */
  closeServices(): Promise<void>;
}

const DISK_FULL_DIALOG: ConfirmationDialog = {
  title: 'Your phone’s storage is full',
  message:
    'The latest change wasn’t saved, and work under way may have stopped. Everything saved earlier is safe. Free some space, then reload.',
  confirmLabel: 'Reload',
  cancelLabel: 'Not now',
};

export function createServiceHost(
  platform: Platform,
  openServices: (platform: Platform) => Promise<Services> = createServices,
): ServiceHost {
  const enqueue = createSerialQueue();
  const state$ = new BehaviorSubject<HostState>({ kind: 'busy', operation: 'open' });
  const diskFull$ = new Subject<void>();
  const sqlite = withFullDiskListener(platform.sqlite, () => diskFull$.next());

  async function ensureServices(operation: StorageOperation): Promise<Services> {
    if (state$.value.kind === 'ready') return state$.value.services;
    state$.next({ kind: 'busy', operation });
    try {
      await prepareStorage(platform);
      const services = await openServices({ ...platform, sqlite });
      state$.next({ kind: 'ready', operation, services });
      offerReloadWhenDiskIsFull();
      return services;
    } catch (error) {
      state$.next({ kind: 'failed', operation: 'open', fault: classifyStorageFault(error) });
      throw error;
    }
  }

  /** Reopening ends a run whose final state was not stored. Each return to the app asks again. */
  function offerReloadWhenDiskIsFull(): void {
    combineLatest([diskFull$, platform.appLifecycle.isActive$])
      .pipe(
        filter(([, isActive]) => isActive),
        exhaustMap(() => platform.systemUi.showConfirmation(DISK_FULL_DIALOG)),
        filter(Boolean),
        takeUntil(state$.pipe(filter(({ kind }) => kind !== 'ready'))),
      )
      .subscribe(() => void replaceServices('open', () => releaseServices('open')));
  }

  async function releaseServices(operation: StorageOperation): Promise<void> {
    const state = state$.value;
    state$.next({ kind: 'busy', operation });
    if (state.kind !== 'ready') return;
    if (operation === 'erase') await state.services.tasks.cancelAllWork().catch(console.error);
    await state.services.closeServices();
  }

  /** `change` closes the services and stores a phase, which `prepareStorage` then carries out. */
  function replaceServices(
    operation: StorageOperation,
    change: () => Promise<void>,
  ): Promise<void> {
    return enqueue(async () => {
      try {
        await change();
      } catch (error) {
        console.error(error);
        await releaseServices(operation).catch(console.error);
        return state$.next({ kind: 'failed', operation, fault: classifyStorageFault(error) });
      }
      await ensureServices(operation).catch(console.error);
    });
  }

  const commitPhase = (phase: StoragePhase): Promise<void> =>
    writeStoragePhase(platform.fileStorage, phase);

  return {
    systemUi: platform.systemUi,
    state$,
    loadServices: () => enqueue(() => ensureServices('open')),
    closeServices: () => enqueue(() => releaseServices('open')),
    deleteAllData: () =>
      replaceServices('erase', async () => {
        await commitPhase('erasing');
        await releaseServices('erase').catch(console.error);
      }),
    restoreBackup: (backup) =>
      replaceServices('restore', async () => {
        await releaseServices('restore');
        await stageBackup(platform, backup);
        await commitPhase('replacing');
      }),
  };
}
