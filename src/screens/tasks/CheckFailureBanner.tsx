import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { match } from 'ts-pattern';
import { CHECK_FAILURES } from '../../core/tasks/CheckError';
import type { Task } from '../../core/tasks/Task';
import type { CheckFailureKind } from '../../core/tasks/TaskCheck';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useStartChat } from './useStartChat';

export function CheckFailureBanner({
  task,
  failureKind,
}: {
  task: Task;
  failureKind: CheckFailureKind;
}): ReactElement {
  const { tasks } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const startChat = useStartChat(task.modelId);
  const { summary, advice } = CHECK_FAILURES[failureKind];

  const action = match(failureKind)
    .with('product_changed', 'currency_changed', () => ({
      label: 'Start over',
      onPress: () => reportFailure(tasks.resetBaseline(task.id), 'Couldn’t start over. Try again.'),
    }))
    .with('sign_in_required', 'user_required', (kind) => ({
      label: kind === 'sign_in_required' ? 'Sign in' : 'Continue',
      onPress: () =>
        startChat(
          `Check this once now, and let me sign in if needed: ${task.instruction} ${task.url ?? ''}`.trim(),
        ),
    }))
    .with('no_model', 'model_failed', () => ({
      label: 'Settings',
      onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
    }))
    .with('bot_check', 'internal_error', () => undefined)
    .otherwise(() => ({
      label: 'Edit',
      onPress: () => navigation.navigate('TaskEdit', { taskId: task.id }),
    }));

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={summary}
      description={advice}
      action={action}
    />
  );
}
