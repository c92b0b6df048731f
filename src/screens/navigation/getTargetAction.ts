import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { match } from 'ts-pattern';
import type { NavigationTarget } from '../../core/notifications/NotificationCenter';

/** Returns the action that opens a notification's or a widget's target. */
export function getTargetAction(target: NavigationTarget): NavigationAction {
  return match(target)
    .with({ kind: 'task' }, ({ taskId }) => CommonActions.navigate('TaskDetail', { taskId }))
    .with({ kind: 'chat' }, ({ chatId }) => CommonActions.navigate('Chat', { chatId }))
    .with({ kind: 'approval' }, ({ runId }) => CommonActions.navigate('Approval', { runId }))
    .with({ kind: 'run_viewer' }, ({ runId }) => CommonActions.navigate('RunViewer', { runId }))
    .exhaustive();
}
