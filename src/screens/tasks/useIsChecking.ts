import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

export function useIsChecking(taskId: string): boolean {
  const { tasks } = useServices();
  return useObservable(() => tasks.observeCheckingTaskIds(), [tasks])?.includes(taskId) ?? false;
}
