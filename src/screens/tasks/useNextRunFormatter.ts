import { formatShortTime } from '../../core/tasks/describeTask';
import type { Task } from '../../core/tasks/Task';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';

/** Returns a function that gives "Tomorrow, 9 AM" or "Next at 6 PM", "Due now" or "Paused". */
export function useNextRunFormatter(
  format: 'day_and_time' | 'day' = 'day_and_time',
): (task: Task) => string {
  const { formatDay, toDateTime } = useDateFormatter();
  const now = useNow();
  return ({ isEnabled, isAwaitingKey, nextRunAt }) => {
    if (!isEnabled) return isAwaitingKey ? 'Needs your key' : 'Paused';
    if (nextRunAt <= now) return 'Due now';
    const nextRun = toDateTime(nextRunAt);
    const day = formatDay(nextRunAt, now);
    const time = formatShortTime(nextRun);
    if (format === 'day_and_time') return `${day}, ${time}`;
    return nextRun.hasSame(toDateTime(now), 'day') ? `Next at ${time}` : `Next: ${day}`;
  };
}
