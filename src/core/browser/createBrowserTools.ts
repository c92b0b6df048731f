import type { AuditLog } from '../audit/AuditLog';
import { userProfileSetting } from '../profile/UserProfile';
import type { Platform } from '../services/Platform';
import type { SettingsService } from '../settings/SettingsService';
import type { ToolContext, ToolSource } from '../tools/Tool';
import type { FileService } from '../files/FileService';
import type { SiteService } from '../sites/SiteService';
import type { PageOpener } from './createPageOpener';
import { listSetFields } from './policy/profilePlaceholders';
import { createActOnPageTool } from './tools/createActOnPageTool';
import { createOpenPageTool } from './tools/createOpenPageTool';
import { createReadPageTool } from './tools/createReadPageTool';
import { createRunBrowser } from './tools/createRunBrowser';
import { createSearchWebTool } from './tools/createSearchWebTool';
import { createViewPageTool } from './tools/createViewPageTool';
import type { RunBrowser } from './tools/RunBrowser';
import type { DownloadCollector } from '../files/createDownloadCollector';

export interface BrowserToolDependencies {
  platform: Platform;
  settings: SettingsService;
  auditLog: AuditLog;
  sites: SiteService;
  pageOpener: PageOpener;
  files: FileService;
  downloads: DownloadCollector;
}

export function createBrowserTools(dependencies: BrowserToolDependencies): ToolSource {
  const { platform, settings, auditLog, pageOpener } = dependencies;
  const runBrowsers = new WeakMap<ToolContext, RunBrowser>();

  function getRunBrowser(context: ToolContext): RunBrowser {
    const runBrowser =
      runBrowsers.get(context) ??
      createRunBrowser(
        { downloads: dependencies.downloads, platform, settings, auditLog, pageOpener },
        context,
      );
    runBrowsers.set(context, runBrowser);
    return runBrowser;
  }

  return async ({ canReadImages }) => [
    createSearchWebTool(getRunBrowser),
    createOpenPageTool(getRunBrowser),
    createActOnPageTool(
      getRunBrowser,
      listSetFields(await settings.getSetting(userProfileSetting)),
    ),
    createReadPageTool(getRunBrowser),
    ...(canReadImages ? [createViewPageTool(getRunBrowser)] : []),
  ];
}
