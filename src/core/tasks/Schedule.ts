import { z } from 'zod';

const DAY_MESSAGE = 'Choose a day from 1 to 31';

export const scheduleSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly']),
  /** 1 is Monday and 7 is Sunday. Only a weekly schedule uses it. */
  weekday: z.number().int().min(1).max(7),
  /** Only a monthly schedule uses it. */
  dayOfMonth: z.number(DAY_MESSAGE).int(DAY_MESSAGE).min(1, DAY_MESSAGE).max(31, DAY_MESSAGE),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time'),
});

export type Schedule = z.infer<typeof scheduleSchema>;

export const DEFAULT_SCHEDULE: Schedule = {
  frequency: 'daily',
  weekday: 1,
  dayOfMonth: 1,
  time: '09:00',
};

export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
