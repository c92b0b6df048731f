import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCost } from '../../core/money/formatCost';
import { formatMoney } from '../../core/money/formatMoney';
import { describeConditions, describeSchedule } from '../../core/tasks/describeTask';
import type { Task } from '../../core/tasks/Task';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useOpenUrl } from '../services/useOpenUrl';
import { useServices } from '../services/useServices';
import { CheckFailureBanner } from './CheckFailureBanner';
import { CheckHistory } from './CheckHistory';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { PriceCard } from './PriceCard';
import { useIsChecking } from './useIsChecking';
import { useNextRunFormatter } from './useNextRunFormatter';
import { useStartChat } from './useStartChat';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>): ReactElement {
  const { taskId } = route.params;
  const { tasks } = useServices();
  const task = useObservable(() => tasks.observeTask(taskId), [tasks, taskId]);
  const editButton = task && (
    <IconButton
      icon={Pencil}
      label="Edit task"
      onPress={() => navigation.navigate('TaskEdit', { taskId })}
    />
  );

  return (
    <Screen
      header={<Header title={task?.title} onBack={navigation.goBack} trailing={editButton} />}
    >
      {task === undefined && <Skeleton />}
      {task === null && (
        <EmptyState
          icon={Repeat}
          tone="neutral"
          title="This task was deleted"
          description="Its checks no longer run."
        />
      )}
      {task && (
        <>
          {task.lastCheck?.failureKind && (
            <CheckFailureBanner task={task} failureKind={task.lastCheck.failureKind} />
          )}
          {task.isEnabled && task.isNotificationEnabled && <NotificationsOffBanner />}
          {task.followedPrice ? (
            <PriceCard task={task} price={task.followedPrice} />
          ) : (
            <ResultCard task={task} />
          )}
          <TaskActions task={task} />
          <TaskFacts task={task} />
          <CheckHistory taskId={taskId} />
          <DeleteTaskRow task={task} />
        </>
      )}
    </Screen>
  );
}

function ResultCard({ task: { id, instruction, lastCheck } }: { task: Task }): ReactElement {
  const isChecking = useIsChecking(id);
  const result = lastCheck?.state === 'failed' ? null : lastCheck;
  return (
    <Card style={styles.resultCard}>
      <Text variant="title">
        {isChecking ? 'Checking now…' : (result?.summary ?? 'No answer yet')}
      </Text>
      {result?.quote && !isChecking ? <Text>“{result.quote}”</Text> : null}
      <Text variant="small" color="textSecondary">
        {instruction}
      </Text>
    </Card>
  );
}

function TaskActions({ task }: { task: Task }): ReactElement {
  const { tasks, device } = useServices();
  const reportFailure = useFailureToast();
  const startChat = useStartChat(task.modelId);
  const isChecking = useIsChecking(task.id);
  const { followedPrice, url, title, variant } = task;

  function startPurchase(): void {
    const priceLimit = followedPrice && formatMoney(followedPrice, device.locale.languageTag);
    startChat(
      `Buy ${variant ? `${title} (${variant})` : title} for me at ${url} if the price is still ${priceLimit} or less.`,
    );
  }

  return (
    <View style={styles.actions}>
      {followedPrice && followedPrice.isInStock !== false && (
        <Button label="Buy it for me" style={styles.action} onPress={startPurchase} />
      )}
      <Button
        label="Run now"
        icon={RotateCw}
        variant="secondary"
        isLoading={isChecking}
        style={styles.action}
        onPress={() =>
          reportFailure(tasks.runCheck(task.id), 'Couldn’t save the check. Try again.')
        }
      />
    </View>
  );
}

function TaskFacts({ task }: { task: Task }): ReactElement {
  const { languageTag } = useServices().device.locale;
  const formatNextRun = useNextRunFormatter();
  const openUrl = useOpenUrl();
  const { url, totalUsage } = task;
  return (
    <ListGroup>
      <ListRow
        title={task.isNotificationEnabled ? 'Tell me when' : 'Record when'}
        value={describeConditions(task.conditions, task.followedPrice?.currency, languageTag)}
      />
      <ListRow title="Checks" value={describeSchedule(task.schedule, languageTag)} />
      <ListRow title="Next check" value={formatNextRun(task)} />
      {totalUsage.tokenCount > 0 && (
        <ListRow title="Cost so far" value={formatCost(totalUsage, languageTag)} />
      )}
      {url && (
        <ListRow
          title="Page"
          value={new URL(url).hostname.replace(/^www\./, '')}
          onPress={() => openUrl(url)}
        />
      )}
    </ListGroup>
  );
}

function DeleteTaskRow({ task }: { task: Task }): ReactElement {
  const { tasks, device } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();

  async function deleteTask(): Promise<void> {
    const isConfirmed = await device.systemUi.showConfirmation({
      title: `Delete “${task.title}”?`,
      message: 'Its checks stop and its history is erased.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await tasks.deleteTask(task.id);
  }

  return (
    <ListGroup>
      <ListRow
        title="Delete task"
        icon={Trash}
        isDestructive
        onPress={() => reportFailure(deleteTask(), 'Couldn’t delete the task. Try again.')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  resultCard: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
