import { createServices } from '../../src/app/createServices';
import type { Preview } from '../phone/createPreview';
import { SAMPLE_DATA_LOADERS } from './sampleDataLoaders';
import { openDatabase } from '../../src/core/database/openDatabase';
import { loadSampleTasks, SAMPLE_PRICE_MINOR } from './loadSampleTasks';

/** Runs before the app starts, because the database can be open only once at a time. */
export async function loadRequestedSampleData(preview: Preview): Promise<void> {
  if (!preview.isSampleDataRequested$.value) return;
  preview.isSampleDataRequested$.next(false);
  const database = await openDatabase(preview.platform);
  await loadSampleTasks(database, preview.platform.clock).finally(() => database.close());
  await preview.server.demoSites.shop.setPrice(SAMPLE_PRICE_MINOR);
  const services = await createServices(preview.platform);
  try {
    for (const loadSampleData of SAMPLE_DATA_LOADERS) await loadSampleData(services, preview);
  } finally {
    await services.closeServices();
  }
}
