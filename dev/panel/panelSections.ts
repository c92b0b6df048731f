import type { ComponentType } from 'react';
import type { PanelSectionProps } from './PanelSectionProps';
import { BackgroundSection } from './sections/BackgroundSection';
import { BiometricsSection } from './sections/BiometricsSection';
import { ClockSection } from './sections/ClockSection';
import { DataSection } from './sections/DataSection';
import { DisplaySection } from './sections/DisplaySection';
import { LaunchSection } from './sections/LaunchSection';
import { NetworkSection } from './sections/NetworkSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { SystemWidgetsSection } from './sections/SystemWidgetsSection';
import { WatchedSitesSection } from './sections/WatchedSitesSection';

export const PANEL_SECTIONS: Record<string, ComponentType<PanelSectionProps>> = {
  Data: DataSection,
  Display: DisplaySection,
  Network: NetworkSection,
  Biometrics: BiometricsSection,
  Clock: ClockSection,
  'Watched sites': WatchedSitesSection,
  Background: BackgroundSection,
  'Siri, shares and links': LaunchSection,
  'Home screen widgets': SystemWidgetsSection,
  Notifications: NotificationsSection,
  Permissions: PermissionsSection,
};
