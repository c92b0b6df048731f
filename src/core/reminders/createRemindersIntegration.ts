import { z } from 'zod';
import { isDateOnly, type LocalTime } from '../integrations/createLocalTime';
import { formatResultLines } from '../integrations/formatResultLines';
import {
  defineOperation,
  requireWriteConsent,
  type Integration,
  type Operation,
} from '../integrations/Integration';
import type { Reminders } from './Reminders';

/** A date without a time would alert at midnight. */
const DEFAULT_DUE_TIME = 'T09:00';

interface Dependencies {
  reminders: Reminders;
  localTime: LocalTime;
}

function defineCreate({ reminders, localTime }: Dependencies): Operation {
  return defineOperation(
    z.object({ title: z.string(), due: z.string().optional() }),
    ({ title, due }) => {
      const dueAt = due
        ? localTime.parseTime(isDateOnly(due) ? due + DEFAULT_DUE_TIME : due)
        : null;
      return {
        title: `Added the reminder “${title}”`,
        activeTitle: `Adding the reminder “${title}”`,
        authorization: requireWriteConsent(
          {
            title: 'Add this reminder?',
            description: 'It goes in the Reminders app.',
            confirmLabel: 'Add',
          },
          { Reminder: title, Due: dueAt === null ? null : localTime.formatForUser(dueAt) },
        ),
        execute: () =>
          reminders
            .createReminder({ title, dueAt })
            .then(() =>
              dueAt === null ? 'Added.' : `Added for ${localTime.formatForModel(dueAt)}.`,
            ),
      };
    },
  );
}

function defineComplete({ reminders }: Dependencies): Operation {
  return defineOperation(z.object({ id: z.string() }), async ({ id }) => {
    const reminder = (await reminders.listReminders()).find((candidate) => candidate.id === id);
    if (!reminder) throw new Error(`No open reminder has id ${id}. List them first.`);
    return {
      title: `Completed “${reminder.title}”`,
      activeTitle: `Completing “${reminder.title}”`,
      authorization: requireWriteConsent(
        {
          title: 'Mark this as done?',
          description: 'You can undo it in the Reminders app.',
          confirmLabel: 'Mark as done',
        },
        { Reminder: reminder.title },
      ),
      execute: () => reminders.completeReminder(id).then(() => 'Completed.'),
    };
  });
}

export function createRemindersIntegration(dependencies: Dependencies): Integration {
  const { reminders, localTime } = dependencies;

  async function listReminders(): Promise<string> {
    const rows = (await reminders.listReminders())
      .sort(
        (first, second) => (first.dueAt ?? Number.MAX_VALUE) - (second.dueAt ?? Number.MAX_VALUE),
      )
      .map(({ id, title, dueAt }) => [
        title,
        dueAt !== null && `due ${localTime.formatForModel(dueAt)}`,
        `id ${id}`,
      ]);
    return formatResultLines(rows, 'No open reminders.');
  }

  return {
    name: 'reminders',
    toolName: 'use_reminders',
    usageNote: 'due is a local ISO time.',
    sharedData: 'the reminders that the assistant looks up',
    operations: {
      list: defineOperation(z.object({}), () => ({
        title: 'Checked your reminders',
        activeTitle: 'Checking your reminders',
        execute: listReminders,
      })),
      create: defineCreate(dependencies),
      complete: defineComplete(dependencies),
    },
  };
}
