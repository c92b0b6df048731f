import type { ChatService } from '../chats/ChatService';
import type { Database } from '../database/Database';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { FilePlatform } from '../files/FilePlatform';
import type { ModelService } from '../models/ModelService';
import { startRetention } from '../retention/startRetention';
import type { SettingsService } from '../settings/SettingsService';
import type { TaskService } from '../tasks/TaskService';
import { createBackupService, type BackupService } from './createBackupService';
import { resumeRestoredTasks } from './resumeRestoredTasks';

interface Dependencies {
  platform: DevicePlatform & FilePlatform;
  database: Database;
  settings: SettingsService;
  chats: ChatService;
  models: ModelService;
  tasks: TaskService;
}

/** Starts retention and the resumption of restored tasks, which run until `stopDataServices`. */
export function createDataServices(dependencies: Dependencies): {
  backups: BackupService;
  stopDataServices(): Promise<void>;
} {
  const stopRetention = startRetention(dependencies);
  const resumption = resumeRestoredTasks(dependencies);
  return {
    backups: createBackupService(dependencies),
    stopDataServices() {
      resumption.unsubscribe();
      return stopRetention();
    },
  };
}
