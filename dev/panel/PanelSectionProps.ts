import type { Preview } from '../phone/createPreview';

export interface PanelSectionProps {
  preview: Preview;
}
