import { z } from 'zod';
import type { Setting } from '../settings/SettingsService';
import { launchTargetSchema } from './appLinks';

const pendingLaunchSchema = z.object({
  target: launchTargetSchema,
  /** Why a shared file was left out, in the user's words. */
  notice: z.string().optional(),
});

export type PendingLaunch = z.infer<typeof pendingLaunchSchema>;

/** The screen to open next. It is stored, so that it survives a restart during onboarding. */
export const pendingLaunchSetting: Setting<PendingLaunch | null> = {
  key: 'pendingLaunch',
  schema: pendingLaunchSchema.nullable(),
  defaultValue: null,
};
