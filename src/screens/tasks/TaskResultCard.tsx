import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { TaskCard } from './TaskCard';

/** The live state of a task that a chat created. */
export function TaskResultCard({ recordId }: { recordId: string }): ReactElement | null {
  const { tasks } = useServices();
  const task = useObservable(() => tasks.observeTask(recordId), [tasks, recordId]);
  if (task === undefined) return null;
  if (task) return <TaskCard task={task} />;
  return (
    <Text variant="small" color="textSecondary">
      This task was deleted.
    </Text>
  );
}
