import type { AuditLog } from '../audit/AuditLog';
import type { BackupService } from '../backup/createBackupService';
import type { ChatService } from '../chats/ChatService';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { ModelService } from '../models/ModelService';
import type { ProviderService } from '../providers/ProviderService';
import type { RunService } from '../runs/RunService';
import type { SettingsService } from '../settings/SettingsService';
import type { HomeServices } from '../home/HomeService';
import type { TaskServices } from '../tasks/TaskService';
import type { ToolServerService } from '../mcp/ToolServerService';
import type { SpendingService } from '../spending/SpendingService';
import type { FileServices } from '../files/createFileServices';
import type { SiteService } from '../sites/SiteService';
import type { SystemServices } from '../system/createSystemServices';
import type { IntegrationServices } from '../integrations/createIntegrationServices';

/** What screens may call. */
export interface Services
  extends SystemServices, FileServices, IntegrationServices, TaskServices, HomeServices {
  readonly device: Omit<DevicePlatform, 'fetch' | 'keychain'>;
  readonly settings: SettingsService;
  readonly auditLog: AuditLog;
  readonly providers: ProviderService;
  readonly models: ModelService;
  readonly spending: SpendingService;
  readonly toolServers: ToolServerService;
  readonly backups: BackupService;
  readonly chats: ChatService;
  readonly runs: RunService;
  readonly sites: SiteService;
  /** Stops active runs and closes the database. */
  closeServices(): Promise<void>;
}
