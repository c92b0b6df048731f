import type { AuditLog } from '../audit/AuditLog';
import type { ChatService } from '../chats/ChatService';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { ModelService } from '../models/ModelService';
import type { ProviderService } from '../providers/ProviderService';
import type { RunService } from '../runs/RunService';
import type { SettingsService } from '../settings/SettingsService';

/** What screens may call. */
export interface Services {
  readonly device: Omit<DevicePlatform, 'fetch' | 'keychain'>;
  readonly settings: SettingsService;
  readonly auditLog: AuditLog;
  readonly providers: ProviderService;
  readonly models: ModelService;
  readonly chats: ChatService;
  readonly runs: RunService;
  /** Stops active runs and closes the database. */
  closeServices(): Promise<void>;
}
