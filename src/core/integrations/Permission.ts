import { z } from 'zod';

/** `unavailable` means that this phone has no such service. */
export const permissionStatusSchema = z.enum(['undetermined', 'granted', 'denied', 'unavailable']);

export type PermissionStatus = z.infer<typeof permissionStatusSchema>;

/** A permission that the operating system grants. */
export interface Permission {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still offers it. */
  requestPermission(): Promise<PermissionStatus>;
}
