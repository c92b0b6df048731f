import type { AuditLog } from '../audit/AuditLog';
import type { Database } from '../database/Database';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { IntegrationPlatform } from '../integrations/IntegrationPlatform';
import { createModelService } from '../models/createModelService';
import { createHttpModelBackend } from '../models/http/createHttpModelBackend';
import type { ModelBackend } from '../models/ModelBackend';
import type { ModelService } from '../models/ModelService';
import { createAuditedFetch } from '../network/createAuditedFetch';
import { withOnDeviceModel } from '../on-device/withOnDeviceModel';
import type { SettingsService } from '../settings/SettingsService';
import { createSpendingService } from '../spending/createSpendingService';
import type { SpendingService } from '../spending/SpendingService';
import { createProviderService } from './createProviderService';
import { createProviderStore } from './createProviderStore';
import type { ProviderService } from './ProviderService';

interface Dependencies {
  platform: DevicePlatform & Pick<IntegrationPlatform, 'onDeviceModel'>;
  database: Database;
  settings: SettingsService;
  auditLog: AuditLog;
  modelBackend?: ModelBackend;
}

export function createModelServices(dependencies: Dependencies): {
  providers: ProviderService;
  models: ModelService;
  spending: SpendingService;
} {
  const { platform, database, settings, auditLog } = dependencies;
  const { clock, connectivity, cryptography, fileStorage, keychain } = platform;
  const auditedFetch = createAuditedFetch({ fetch: platform.fetch, auditLog });
  const modelBackend =
    dependencies.modelBackend ??
    createHttpModelBackend({ auditedFetch, auditLog, clock, fileStorage });
  const providerStore = createProviderStore({ database, keychain, connectivity });
  const spending = createSpendingService({ database, settings, clock });
  return {
    spending,
    providers: createProviderService({
      providerStore,
      settings,
      modelBackend,
      clock,
      cryptography,
    }),
    models: withOnDeviceModel(
      createModelService({ providerStore, settings, modelBackend, spending }),
      { onDeviceModel: platform.onDeviceModel, settings },
    ),
  };
}
