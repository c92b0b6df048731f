import { formatShortTime } from '../../core/tasks/describeTask';
import type { Task } from '../../core/tasks/Task';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';

/** Returns a function that gives "Tomorrow, 9 AM" or "Next: Tomorrow", "Due now" or "Paused". */
export function useNextRunFormatter(
  format: 'day_and_time' | 'day' = 'day_and_time',
): (task: Task) => string {
  const { formatDay, toDateTime } = useDateFormatter();
  const now = useNow();
  return ({ isEnabled, isAwaitingKey, nextRunAt }) => {
    if (!isEnabled) return isAwaitingKey ? 'Needs your key' : 'Paused';
    if (nextRunAt <= now) return 'Due now';
    if (format === 'day') return `Next: ${formatDay(nextRunAt, now)}`;
    return `${formatDay(nextRunAt, now)}, ${formatShortTime(toDateTime(nextRunAt))}`;
  };
}
