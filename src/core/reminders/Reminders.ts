import type { Permission } from '../integrations/Permission';

export interface Reminder {
  id: string;
  title: string;
  dueAt: number | null;
}

export interface Reminders extends Permission {
  /** Returns the incomplete reminders of every list. */
  listReminders(): Promise<Reminder[]>;
  /** A reminder with `dueAt` alerts at that time. */
  createReminder(reminder: Omit<Reminder, 'id'>): Promise<void>;
  completeReminder(reminderId: string): Promise<void>;
}
