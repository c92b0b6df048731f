import type { ReactElement } from 'react';
import type { Task } from '../../../core/tasks/Task';
import { Text } from '../../../ui/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { useNextRunFormatter } from '../../tasks/useNextRunFormatter';
import { WidgetCard, WidgetMessage, WidgetSkeleton, type WidgetProps } from './WidgetCard';
import { WidgetList } from './WidgetList';

export function ScheduledWidget({ widget }: WidgetProps): ReactElement {
  const { home } = useServices();
  const navigation = useAppNavigation();
  const formatNextRun = useNextRunFormatter();
  const tasks = useObservable(() => home.observeScheduledTasks(), [home]);
  if (!tasks) return <WidgetSkeleton widget={widget} />;
  const [firstTask] = tasks;
  if (!firstTask) {
    return (
      <WidgetMessage
        widget={widget}
        message="Nothing scheduled"
        action={{ label: 'Add a task', onPress: () => navigation.navigate('TaskEdit', {}) }}
      />
    );
  }

  const renderNextRun = (task: Task): ReactElement => (
    <Text variant="small" color="textSecondary">
      {formatNextRun(task)}
    </Text>
  );
  if (widget.size === 'small') {
    return (
      <WidgetCard
        widget={widget}
        onPress={() => navigation.navigate('TaskDetail', { taskId: firstTask.id })}
      >
        <Text weight="semibold" numberOfLines={2}>
          {firstTask.title}
        </Text>
        {renderNextRun(firstTask)}
      </WidgetCard>
    );
  }
  return (
    <WidgetCard widget={widget}>
      <WidgetList tasks={tasks} renderDetails={renderNextRun} />
    </WidgetCard>
  );
}
