import { Platform } from 'react-native';
import type { TaskPlatform } from '../../core/tasks/TaskService';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createNotificationCenter } from './createNotificationCenter';

export function createTaskPlatform(): TaskPlatform {
  return {
    notificationCenter: createNotificationCenter(Platform.OS === 'ios' ? 'ios' : 'android'),
    backgroundScheduler: createBackgroundScheduler(),
  };
}
