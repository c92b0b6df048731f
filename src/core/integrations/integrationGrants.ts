import { distinctUntilChanged, filter, map, switchMap, type Observable } from 'rxjs';
import { z } from 'zod';
import type { AppLifecycle } from '../device/DevicePlatform';
import type { Setting, SettingsService } from '../settings/SettingsService';
import { permissionStatusSchema, type Permission, type PermissionStatus } from './Permission';

export const integrationNameSchema = z.enum([
  'calendar',
  'reminders',
  'contacts',
  'maps',
  'weather',
  'health',
  'music',
  'home',
  'files',
]);

const integrationGrantSchema = z.object({
  isEnabled: z.boolean(),
  systemStatus: permissionStatusSchema,
});

export type IntegrationName = z.infer<typeof integrationNameSchema>;
export type IntegrationGrant = z.infer<typeof integrationGrantSchema>;

export const integrationGrantsSetting: Setting<Partial<Record<IntegrationName, IntegrationGrant>>> =
  {
    key: 'integrationGrants',
    schema: z.partialRecord(integrationNameSchema, integrationGrantSchema),
    defaultValue: {},
  };

/** The ids of the providers that may receive each integration's data. */
export const integrationConsentsSetting: Setting<Partial<Record<IntegrationName, string[]>>> = {
  key: 'integrationConsents',
  schema: z.partialRecord(integrationNameSchema, z.array(z.string())),
  defaultValue: {},
};

export function saveProviderConsent(
  settings: SettingsService,
  name: IntegrationName,
  providerId: string,
): Promise<void> {
  return settings.updateSetting(integrationConsentsSetting, (stored) => ({
    ...stored,
    [name]: [...(stored[name] ?? []), providerId],
  }));
}

export interface IntegrationGrantService {
  /** Reads the system status first. A revoked permission turns the integration off. */
  getGrant(name: IntegrationName): Promise<IntegrationGrant>;
  /** Reads the system status on subscription and on each return to the foreground. */
  observeGrant(name: IntegrationName): Observable<IntegrationGrant>;
  /** Shows the system prompt. The integration stays off when the user denies it. */
  enableIntegration(name: IntegrationName): Promise<IntegrationGrant>;
  /** Also withdraws the consent given to each provider. */
  disableIntegration(name: IntegrationName): Promise<void>;
}

interface Dependencies {
  settings: SettingsService;
  appLifecycle: AppLifecycle;
  /** An integration without an entry needs no system permission. */
  permissions: Partial<Record<IntegrationName, Permission>>;
}

const DEFAULT_GRANT: IntegrationGrant = { isEnabled: false, systemStatus: 'undetermined' };

function isSameGrant(first: IntegrationGrant, second: IntegrationGrant): boolean {
  return first.isEnabled === second.isEnabled && first.systemStatus === second.systemStatus;
}

function createGrant(isRequested: boolean, systemStatus: PermissionStatus): IntegrationGrant {
  return { isEnabled: isRequested && systemStatus === 'granted', systemStatus };
}

export function createIntegrationGrantService({
  settings,
  appLifecycle,
  permissions,
}: Dependencies): IntegrationGrantService {
  async function saveGrant(
    name: IntegrationName,
    grant: IntegrationGrant,
  ): Promise<IntegrationGrant> {
    await settings.updateSetting(integrationGrantsSetting, (grants) => ({
      ...grants,
      [name]: grant,
    }));
    return grant;
  }

  async function getGrant(name: IntegrationName): Promise<IntegrationGrant> {
    const systemStatus = (await permissions[name]?.getPermissionStatus()) ?? 'granted';
    const stored = (await settings.getSetting(integrationGrantsSetting))[name] ?? DEFAULT_GRANT;
    if (stored.systemStatus === systemStatus) return stored;
    // Closing the system prompt starts this read, so `enableIntegration` may be writing too.
    await settings.updateSetting(integrationGrantsSetting, (grants) => ({
      ...grants,
      [name]: createGrant(grants[name]?.isEnabled ?? false, systemStatus),
    }));
    return createGrant(stored.isEnabled, systemStatus);
  }

  return {
    getGrant,
    observeGrant: (name) =>
      appLifecycle.isActive$.pipe(
        filter((isActive, index) => isActive || index === 0),
        switchMap(() => getGrant(name)),
        switchMap(() => settings.observeSetting(integrationGrantsSetting)),
        map((grants) => grants[name] ?? DEFAULT_GRANT),
        distinctUntilChanged(isSameGrant),
      ),
    async enableIntegration(name) {
      const systemStatus = (await permissions[name]?.requestPermission()) ?? 'granted';
      return saveGrant(name, createGrant(true, systemStatus));
    },
    async disableIntegration(name) {
      await saveGrant(name, { ...(await getGrant(name)), isEnabled: false });
      await settings.updateSetting(integrationConsentsSetting, (consents) => ({
        ...consents,
        [name]: [],
      }));
    },
  };
}
