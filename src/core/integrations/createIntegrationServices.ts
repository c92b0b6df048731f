import type { Observable } from 'rxjs';
import type { AuditLog } from '../audit/AuditLog';
import { createCalendarIntegration } from '../calendar/createCalendarIntegration';
import { createContactsIntegration } from '../contacts/createContactsIntegration';
import type { DevicePlatform } from '../device/DevicePlatform';
import { createDirectoryIntegration } from '../directory/createDirectoryIntegration';
import { createDirectoryPermission } from '../directory/createDirectoryPermission';
import type { FileService } from '../files/FileService';
import { createHealthIntegration } from '../health/createHealthIntegration';
import type { HomePlatform } from '../home/HomeService';
import { createMapsIntegration } from '../maps/createMapsIntegration';
import { createTravelTimeEstimator } from '../maps/createTravelTimeEstimator';
import type { TravelTimeEstimator } from '../maps/TravelTimeEstimator';
import { createMusicIntegration } from '../music/createMusicIntegration';
import { createAuditedFetch } from '../network/createAuditedFetch';
import { observeOnDeviceStatus } from '../on-device/observeOnDeviceStatus';
import type { OnDeviceStatus } from '../on-device/OnDeviceModel';
import { createRemindersIntegration } from '../reminders/createRemindersIntegration';
import type { SettingsService } from '../settings/SettingsService';
import { createSmartHomeIntegration } from '../smart-home/createSmartHomeIntegration';
import type { Tool, ToolSource } from '../tools/Tool';
import { createWeatherClient } from '../weather/createWeatherClient';
import { createWeatherIntegration } from '../weather/createWeatherIntegration';
import { createWeatherPermission } from '../weather/createWeatherPermission';
import type { WeatherClient } from '../weather/Weather';
import { createEnableTool } from './createEnableTool';
import { createIntegrationTool } from './createIntegrationTool';
import { createLocalTime } from './createLocalTime';
import {
  createIntegrationGrantService,
  integrationGrantsSetting,
  type IntegrationGrantService,
} from './integrationGrants';
import type { IntegrationPlatform } from './IntegrationPlatform';
import type { Permission } from './Permission';

/** `weather` and `travelTime` do not check grants. Their callers do. */
export interface IntegrationServices {
  readonly integrationGrants: IntegrationGrantService;
  readonly weather: WeatherClient;
  readonly travelTime: TravelTimeEstimator;
  observeOnDeviceStatus(): Observable<OnDeviceStatus>;
}

interface Dependencies {
  platform: DevicePlatform & HomePlatform & IntegrationPlatform;
  settings: SettingsService;
  auditLog: AuditLog;
  files: FileService;
}

const UNAVAILABLE_PERMISSION: Permission = {
  getPermissionStatus: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
};

export function createIntegrationServices({
  platform,
  settings,
  auditLog,
}: Omit<Dependencies, 'files'>): IntegrationServices {
  const auditedFetch = createAuditedFetch({ fetch: platform.fetch, auditLog });
  return {
    integrationGrants: createIntegrationGrantService({
      settings,
      appLifecycle: platform.appLifecycle,
      permissions: {
        calendar: platform.calendar,
        reminders: platform.reminders ?? UNAVAILABLE_PERMISSION,
        contacts: platform.contacts,
        maps: platform.location,
        weather: createWeatherPermission({ ...platform, settings }),
        health: platform.health,
        music: platform.music,
        home: platform.smartHome ?? UNAVAILABLE_PERMISSION,
        files: createDirectoryPermission({ ...platform, settings }),
      },
    }),
    weather: createWeatherClient({ ...platform, auditedFetch }),
    travelTime: createTravelTimeEstimator({ ...platform, auditedFetch, auditLog }),
    observeOnDeviceStatus: () => observeOnDeviceStatus(platform),
  };
}

/** Offers the tool of each integration that is enabled and still granted, and one to enable the others. */
export function createIntegrationTools(
  dependencies: Dependencies & IntegrationServices,
): ToolSource {
  const { platform, integrationGrants } = dependencies;
  const { reminders, smartHome } = platform;
  const shared = { ...platform, ...dependencies, localTime: createLocalTime(platform) };
  const integrations = [
    createCalendarIntegration(shared),
    reminders && createRemindersIntegration({ ...shared, reminders }),
    createContactsIntegration(shared),
    createMapsIntegration(shared),
    createWeatherIntegration(shared),
    createHealthIntegration(shared),
    createMusicIntegration(shared),
    smartHome && createSmartHomeIntegration({ smartHome }),
    createDirectoryIntegration(shared),
  ].filter((integration) => integration !== null);

  return async () => {
    const storedGrants = await dependencies.settings.getSetting(integrationGrantsSetting);
    const toolLists = await Promise.all(
      integrations.map(async (integration): Promise<Tool[]> => {
        // The system is not asked about an integration that is off.
        if (!storedGrants[integration.name]?.isEnabled) return [];
        const { isEnabled } = await integrationGrants.getGrant(integration.name);
        return isEnabled ? [createIntegrationTool({ ...dependencies, integration })] : [];
      }),
    );
    const disabledIntegrations = integrations.filter(({ name }) => {
      const { isEnabled = false, systemStatus } = storedGrants[name] ?? {};
      return !isEnabled && systemStatus !== 'unavailable';
    });
    if (disabledIntegrations.length > 0) {
      toolLists.push([createEnableTool({ ...dependencies, disabledIntegrations })]);
    }
    return toolLists.flat();
  };
}
