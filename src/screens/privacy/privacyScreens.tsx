import { defineScreen } from '../navigation/routes';
import { AuditLogScreen } from './AuditLogScreen';
import { BackupScreen } from './BackupScreen';

declare module '../navigation/routes' {
  interface StackParams {
    AuditLog: undefined;
    Backup: { isOnboarding: true } | undefined;
  }
}

export const privacyScreens = [
  defineScreen('AuditLog', AuditLogScreen),
  defineScreen('Backup', BackupScreen),
];
