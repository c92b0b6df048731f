import type { PermissionStatus } from '../../core/integrations/Permission';

/** Converts the permission response of an Expo module. */
export function toPermissionStatus({ status }: { status: string }): PermissionStatus {
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}
