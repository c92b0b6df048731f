import { defineScreen } from '../navigation/routes';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskEditScreen } from './TaskEditScreen';

declare module '../navigation/routes' {
  interface StackParams {
    TaskDetail: { taskId: string };
    TaskEdit: { taskId?: string };
  }
}

export const taskScreens = [
  defineScreen('TaskDetail', TaskDetailScreen),
  defineScreen('TaskEdit', TaskEditScreen),
];
