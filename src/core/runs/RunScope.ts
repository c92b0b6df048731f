import type { AuditLog } from '../audit/AuditLog';
import type { Clock } from '../device/Clock';
import type { Cryptography } from '../device/DevicePlatform';
import type { RunController } from './createRunController';
import type { RunStore } from './createRunStore';

/** What every part of one active run needs. */
export interface RunScope {
  readonly controller: RunController;
  /** False for a scheduled check, which ends instead of prompting. */
  readonly canPrompt: boolean;
  readonly store: RunStore;
  readonly auditLog: AuditLog;
  readonly clock: Clock;
  readonly cryptography: Cryptography;
}
