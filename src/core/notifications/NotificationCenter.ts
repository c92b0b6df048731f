import type { Observable } from 'rxjs';
import { z } from 'zod';
import type { Permission } from '../integrations/Permission';

/** The screen that a notification or a widget opens. No target can approve anything. */
export const navigationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('task'), taskId: z.string() }),
  z.object({ kind: z.literal('chat'), chatId: z.string() }),
  z.object({ kind: z.literal('approval'), runId: z.string() }),
  z.object({ kind: z.literal('run_viewer'), runId: z.string() }),
]);

export type NavigationTarget = z.infer<typeof navigationTargetSchema>;

export interface LocalNotification {
  /** A notification replaces the one that has the same id. */
  id: string;
  channel: 'task_alerts' | 'run_updates';
  title: string;
  body: string;
  target: NavigationTarget;
}

export interface NotificationCenter extends Permission {
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** The latest tap that no screen has handled, including the one that launched the app. */
  readonly pendingTarget$: Observable<NavigationTarget | null>;
  clearPendingTarget(): void;
}
