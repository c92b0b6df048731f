import '@expo/metro-runtime';
import { startApp } from '../src/app/startApp';
import { mountControlPanel } from './panel/mountControlPanel';
import { createPreview } from './phone/createPreview';
import { loadRequestedSampleData } from './sample-data/loadRequestedSampleData';

const preview = createPreview();
window.preview = preview;
mountControlPanel(preview);
void loadRequestedSampleData(preview).finally(() => startApp(preview.platform));
