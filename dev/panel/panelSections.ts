import type { ComponentType } from 'react';
import type { PanelSectionProps } from './PanelSectionProps';
import { BiometricsSection } from './sections/BiometricsSection';
import { ClockSection } from './sections/ClockSection';
import { DataSection } from './sections/DataSection';
import { DisplaySection } from './sections/DisplaySection';
import { NetworkSection } from './sections/NetworkSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { WatchedSitesSection } from './sections/WatchedSitesSection';

export const PANEL_SECTIONS: Record<string, ComponentType<PanelSectionProps>> = {
  Data: DataSection,
  Display: DisplaySection,
  Network: NetworkSection,
  Biometrics: BiometricsSection,
  Clock: ClockSection,
  'Watched sites': WatchedSitesSection,
  Notifications: NotificationsSection,
  Permissions: PermissionsSection,
};
