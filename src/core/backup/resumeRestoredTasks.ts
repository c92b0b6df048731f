import { concatMap, type Subscription } from 'rxjs';
import type { Database } from '../database/Database';
import type { ModelService } from '../models/ModelService';
import type { TaskService } from '../tasks/TaskService';

interface Dependencies {
  database: Database;
  models: ModelService;
  tasks: TaskService;
}

/** Enables each task that a restore paused, once the provider of its model has accepted a key. */
export function resumeRestoredTasks({ database, models, tasks }: Dependencies): Subscription {
  async function resumeTasks(providerId: string): Promise<void> {
    for (const task of await database.tasks.find({ selector: { isAwaitingKey: true } }).exec()) {
      const model = await models.findModel(task.modelId);
      if (model?.providerId === providerId) await tasks.setTaskEnabled(task.id, true);
    }
  }

  return database.providers.$.pipe(
    concatMap(async ({ operation, documentData: { id, status } }) => {
      if (operation !== 'DELETE' && status === 'ok') await resumeTasks(id).catch(console.error);
    }),
  ).subscribe();
}
