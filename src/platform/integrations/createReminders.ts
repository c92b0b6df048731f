import {
  EntityTypes,
  ExpoCalendarReminder,
  getCalendars,
  getRemindersPermissions,
  ReminderStatus,
  requestRemindersPermissions,
} from 'expo-calendar';
import type { Reminders } from '../../core/reminders/Reminders';
import { toPermissionStatus } from '../home/toPermissionStatus';

/** iOS only. */
export function createReminders(): Reminders {
  return {
    getPermissionStatus: async () => toPermissionStatus(await getRemindersPermissions()),
    requestPermission: async () => toPermissionStatus(await requestRemindersPermissions()),
    async listReminders() {
      const lists = await getCalendars(EntityTypes.REMINDER);
      const reminders = await Promise.all(
        lists.map((list) => list.listReminders(null, null, ReminderStatus.INCOMPLETE)),
      );
      return reminders
        .flat()
        .flatMap(({ id, title = '', dueDate }) =>
          id ? [{ id, title, dueAt: dueDate ? new Date(dueDate).getTime() : null }] : [],
        );
    },
    async createReminder({ title, dueAt }) {
      const list = (await getCalendars(EntityTypes.REMINDER)).find(
        ({ allowsModifications }) => allowsModifications,
      );
      if (!list) throw new Error('No reminder list on this phone allows modifications');
      const dueDate = dueAt === null ? null : new Date(dueAt);
      await list.createReminder({
        title,
        ...(dueDate && {
          startDate: dueDate,
          dueDate,
          alarms: [{ absoluteDate: dueDate.toISOString() }],
        }),
      });
    },
    async completeReminder(reminderId) {
      await (await ExpoCalendarReminder.get(reminderId)).update({ completed: true });
    },
  };
}
