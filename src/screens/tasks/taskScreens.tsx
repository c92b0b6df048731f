import { defineScreen, SHEET_OPTIONS } from '../navigation/routes';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskEditScreen } from './TaskEditScreen';
import { TaskTimingSheet } from './TaskTimingSheet';

declare module '../navigation/routes' {
  interface StackParams {
    TaskDetail: { taskId: string };
    TaskEdit: { taskId?: string };
    TaskTiming: undefined;
  }
}

export const taskScreens = [
  defineScreen('TaskDetail', TaskDetailScreen),
  defineScreen('TaskEdit', TaskEditScreen),
  defineScreen('TaskTiming', TaskTimingSheet, SHEET_OPTIONS),
];
