import { createAuditLog } from '../core/audit/createAuditLog';
import { BROWSER_INSTRUCTIONS } from '../core/browser/browserInstructions';
import { createBrowserTools } from '../core/browser/createBrowserTools';
import { createChatService } from '../core/chats/createChatService';
import { openDatabase } from '../core/database/openDatabase';
import type { ModelBackend } from '../core/models/ModelBackend';
import { createModelServices } from '../core/providers/createModelServices';
import { createRunService } from '../core/runs/createRunService';
import type { Platform } from '../core/services/Platform';
import type { Services } from '../core/services/Services';
import { createSettingsService } from '../core/settings/createSettingsService';
import { createPageOpener } from '../core/browser/createPageOpener';
import { createSiteService } from '../core/sites/createSiteService';
import { createHomeServices } from '../core/home/createHomeServices';
import type { RunService } from '../core/runs/RunService';
import { createTaskServices } from '../core/tasks/createTaskServices';
import { createTaskTool } from '../core/tasks/createTaskTool';
import { createToolServerService } from '../core/mcp/createToolServerService';
import { createDocumentTools } from '../core/documents/createDocumentTools';
import { createFileServices } from '../core/files/createFileServices';
import { createDownloadCollector } from '../core/files/createDownloadCollector';
import { createSystemServices } from '../core/system/createSystemServices';
import { createDataServices } from '../core/backup/createDataServices';
import type { Database } from '../core/database/Database';
import {
  createIntegrationServices,
  createIntegrationTools,
} from '../core/integrations/createIntegrationServices';

/** The composition root. It imports no React Native module, so that Node can run it. */
export async function createServices(
  platform: Platform,
  { modelBackend }: { modelBackend?: ModelBackend } = {},
): Promise<Services> {
  const database = await openDatabase(platform);
  try {
    return await composeServices(platform, database, modelBackend);
  } catch (error) {
    // Left open, it would count against RxDB's collection limit on the next attempt.
    await database.close();
    throw error;
  }
}

async function composeServices(
  platform: Platform,
  database: Database,
  modelBackend?: ModelBackend,
): Promise<Services> {
  const { clock, cryptography, fileStorage, biometrics } = platform;
  const settings = createSettingsService({ database });
  const auditLog = createAuditLog({ database, clock, cryptography });
  const base = { platform, database, settings, auditLog };
  const { providers, models, spending } = createModelServices({ ...base, modelBackend });
  const chats = createChatService({ database, fileStorage, clock, cryptography });
  await chats.completePendingDeletions();
  const toolServers = createToolServerService(base);
  const { files, attachments } = createFileServices(base);
  const downloads = createDownloadCollector(files);
  const sites = await createSiteService(base);
  const pageOpener = createPageOpener({ ...base, sites });
  const browserTools = downloads.reportDownloads(
    createBrowserTools({ ...base, sites, pageOpener, files, downloads }),
  );
  const integrationServices = createIntegrationServices(base);
  const runs: RunService = await createRunService({
    database,
    chats,
    models,
    auditLog,
    clock,
    cryptography,
    biometrics,
    connectivity: platform.connectivity,
    toolSources: [
      browserTools,
      async () => [createTaskTool({ tasks, locale: platform.locale })],
      createDocumentTools(files),
      createIntegrationTools({ ...base, ...integrationServices, files }),
      toolServers.loadTools,
    ],
    toolInstructions: BROWSER_INSTRUCTIONS,
  });
  const { tasks, notifications } = createTaskServices({
    ...base,
    models,
    runs,
    browserTools,
    pageOpener,
  });

  const homeServices = createHomeServices({ ...base, ...integrationServices, runs, tasks });
  const systemServices = createSystemServices({
    ...base,
    chats,
    runs,
    tasks,
    attachments,
    notifications,
    home: homeServices.home,
  });
  const { backups, stopDataServices } = createDataServices({ ...base, chats, models, tasks });

  return {
    backups,
    ...systemServices,
    ...homeServices,
    ...integrationServices,
    tasks,
    notifications,
    files,
    attachments,
    sites,
    device: platform,
    settings,
    auditLog,
    providers,
    spending,
    toolServers,
    models,
    chats,
    runs,
    async closeServices() {
      await stopDataServices();
      await systemServices.stopSystemServices();
      await tasks.stopScheduler();
      // On a full disk a run cannot store its end. The next launch ends it.
      await runs.stopAllRuns().catch(console.error);
      await toolServers.closeConnections();
      await database.close();
    },
  };
}
