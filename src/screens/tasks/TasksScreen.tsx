import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LargeHeader } from '../../ui/LargeHeader';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { TaskCard } from './TaskCard';

export function TasksScreen(): ReactElement {
  const { tasks } = useServices();
  const navigation = useAppNavigation();
  const taskList = useObservable(() => tasks.observeTasks(), [tasks]);
  const openForm = (): void => navigation.navigate('TaskEdit', {});

  return (
    <Screen
      header={
        <LargeHeader
          title="Tasks"
          trailing={<IconButton icon={Plus} label="New task" onPress={openForm} />}
        />
      }
    >
      {!taskList && <Skeleton />}
      {taskList?.length === 0 && (
        <EmptyState
          icon={Repeat}
          title="No tasks yet"
          description="Checks that repeat by themselves appear here. Ask for one in a chat, or set one up yourself."
          action={{ label: 'Follow a price', onPress: openForm }}
        />
      )}
      {taskList?.some((task) => task.isEnabled && task.isNotificationEnabled) && (
        <NotificationsOffBanner />
      )}
      {taskList?.map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
      {taskList && taskList.length > 0 && (
        <ListGroup footer="Your phone decides when checks run. Any that it misses run when you open the app.">
          <ListRow
            icon={AlarmClock}
            title="Run checks on time"
            onPress={() => navigation.navigate('TaskTiming')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
