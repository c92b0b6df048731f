import { formatShortTime } from '../../core/tasks/describeTask';
import type { Task } from '../../core/tasks/Task';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';

/** Returns a function that gives "Tomorrow, 9 AM", "Due now" or "Paused". */
export function useNextRunFormatter(): (task: Task) => string {
  const { formatDay, toDateTime } = useDateFormatter();
  const now = useNow();
  return ({ isEnabled, nextRunAt }) => {
    if (!isEnabled) return 'Paused';
    if (nextRunAt <= now) return 'Due now';
    return `${formatDay(nextRunAt, now)}, ${formatShortTime(toDateTime(nextRunAt))}`;
  };
}
