import type { Services } from '../../src/core/services/Services';
import type { Preview } from '../phone/createPreview';
import { loadSampleChats } from './loadSampleChats';
import { loadSampleProfile } from './loadSampleProfile';
import { loadSampleProvider } from './loadSampleProvider';
import { loadSampleHome } from './loadSampleHome';
import { loadSampleToolServer } from './loadSampleToolServer';
import { loadSampleFiles } from './loadSampleFiles';

/** Run in order. Each one leaves existing data as it is. */
export const SAMPLE_DATA_LOADERS: ((services: Services, preview: Preview) => Promise<void>)[] = [
  loadSampleProvider,
  loadSampleProfile,
  loadSampleChats,
  loadSampleFiles,
  loadSampleToolServer,
  loadSampleHome,
];
