import type { AuditLog } from '../audit/AuditLog';
import type { Draft } from '../chats/Chat';
import type { ChatService } from '../chats/ChatService';
import type { Clock } from '../device/Clock';
import type { Cryptography } from '../device/DevicePlatform';
import type { AvailableModel, ModelService } from '../models/ModelService';
import type { Tool } from '../tools/Tool';
import type { RunStore } from './createRunStore';
import type { Transcript } from './Transcript';

export interface RunDependencies {
  store: RunStore;
  chats: ChatService;
  models: ModelService;
  auditLog: AuditLog;
  clock: Clock;
  cryptography: Cryptography;
  /** The part of the system prompt that explains the tools. */
  toolInstructions: string;
}

export interface RunRequest {
  runId: string;
  /** The empty string for a scheduled check. */
  chatId: string;
  taskId?: string;
  goal: string;
  model: AvailableModel;
  transcript: Transcript;
  /** The message that started the run, which the transcript already ends with. */
  draft?: Draft;
  loadTools(): Promise<Tool[]>;
}
