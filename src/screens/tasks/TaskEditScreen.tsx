import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { of, take } from 'rxjs';
import type { Task, TaskInput } from '../../core/tasks/Task';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDiscardConfirmation } from '../navigation/useDiscardConfirmation';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { ConditionFields, OptionFields, ScheduleFields } from './TaskFormFields';
import { taskFormSchema, toTaskFormValues } from './taskFormSchema';

export function TaskEditScreen({ route, navigation }: ScreenProps<'TaskEdit'>): ReactElement {
  const { taskId } = route.params;
  const { tasks } = useServices();
  const task = useObservable(
    () => (taskId ? tasks.observeTask(taskId).pipe(take(1)) : of(null)),
    [tasks, taskId],
  );
  if (task !== undefined) return <TaskForm task={task} />;
  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
      <Skeleton />
    </Screen>
  );
}

function TaskForm({ task }: { task: Task | null }): ReactElement {
  const { tasks, device } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: toTaskFormValues(task),
    mode: 'onTouched',
  });
  const leaveForm = useDiscardConfirmation(formState.isDirty);

  async function saveTask(input: TaskInput): Promise<void> {
    if (task) {
      await tasks.updateTask(task.id, input);
      leaveForm(navigation.goBack);
    } else {
      const { id } = await tasks.createTask(input);
      leaveForm(() => navigation.replace('TaskDetail', { taskId: id }));
    }
    device.systemUi.playHaptic('success');
  }

  return (
    <Screen
      header={<Header title={task ? 'Edit task' : 'New task'} onBack={navigation.goBack} />}
      footer={
        <Button
          label={task ? 'Save' : 'Save and check now'}
          isLoading={formState.isSubmitting}
          onPress={() =>
            reportFailure(handleSubmit(saveTask)(), 'Couldn’t save the task. Try again.')
          }
        />
      }
    >
      <FormTextField
        control={control}
        name="instruction"
        label="Instruction"
        placeholder="Watch the price of these trail runners"
        multiline
      />
      <FormTextField
        control={control}
        name="url"
        label="Link"
        placeholder="The page to check"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="title" label="Name" placeholder="Optional" />
      <ConditionFields control={control} />
      <ScheduleFields control={control} />
      <OptionFields control={control} />
    </Screen>
  );
}
