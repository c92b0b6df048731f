import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSchedule } from '../../core/tasks/describeTask';
import { isPriceCondition, type Task } from '../../core/tasks/Task';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { CHECK_STYLES } from './checkStyles';
import { useIsChecking } from './useIsChecking';
import { useNextRunFormatter } from './useNextRunFormatter';

const TOGGLE_CLEARANCE = 60;

export function TaskCard({ task }: { task: Task }): ReactElement {
  const { tasks, device } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const formatNextRun = useNextRunFormatter('day');
  const isLargeText = useIsLargeText();
  const isPriceTask = task.conditions.some(isPriceCondition);

  // The toggle is a sibling of the card, because a button cannot contain another control.
  return (
    <View>
      <Card onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}>
        <View style={styles.heading}>
          {!isLargeText && (
            <IconTile
              icon={isPriceTask ? Tag : CalendarSearch}
              tone={isPriceTask ? 'accent' : 'info'}
            />
          )}
          <View style={styles.title}>
            <Text weight="semibold">{task.title}</Text>
            <Text variant="caption" color="textSecondary">
              {describeSchedule(task.schedule, device.locale.languageTag)}
            </Text>
          </View>
        </View>
        <View style={styles.status}>
          <LastCheckPill task={task} />
          <Text variant="caption" color="textSecondary">
            {formatNextRun(task)}
          </Text>
        </View>
      </Card>
      <View style={styles.toggle}>
        <Toggle
          label={`Check ${task.title}`}
          isOn={task.isEnabled}
          onChange={(isEnabled) =>
            reportFailure(
              tasks.setTaskEnabled(task.id, isEnabled),
              'Couldn’t change the task. Try again.',
            )
          }
        />
      </View>
    </View>
  );
}

function LastCheckPill({ task: { id, lastCheck } }: { task: Task }): ReactElement {
  if (useIsChecking(id)) return <StatusPill label="Checking" tone="info" isLoading />;
  if (!lastCheck) return <StatusPill label="Not checked yet" />;
  const { icon, tone } = CHECK_STYLES[lastCheck.state];
  return (
    <StatusPill
      label={lastCheck.summary}
      tone={tone}
      icon={lastCheck.state === 'ok' ? undefined : icon}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: TOGGLE_CLEARANCE,
  },
  title: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  toggle: { position: 'absolute', top: SPACING.lg - 2, right: SPACING.lg },
});
