import { map, type Observable } from 'rxjs';
import { deleteRuns } from '../chats/deleteChatRecords';
import type { FileStorage } from '../device/DevicePlatform';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Task } from './Task';
import type { TaskCheck } from './TaskCheck';

export interface TaskStore {
  insertTask(task: Task): Promise<void>;
  findTask(taskId: string): Promise<Task | null>;
  listTasks(): Promise<Task[]>;
  /** Merges the changes into the latest revision. Does nothing when the task is deleted. */
  patchTask(taskId: string, getChanges: (task: Task) => Partial<Task>): Promise<void>;
  deleteTask(taskId: string): Promise<void>;
  insertCheck(check: TaskCheck): Promise<void>;
  observeTasks(): Observable<Task[]>;
  observeTask(taskId: string): Observable<Task | null>;
  observeChecks(taskId: string, limit: number): Observable<TaskCheck[]>;
}

export function createTaskStore({
  database,
  platform,
}: {
  database: Database;
  platform: { fileStorage: FileStorage };
}): TaskStore {
  const tasksQuery = database.tasks.find({ sort: [{ createdAt: 'asc' }] });
  return {
    insertTask: async (task) => void (await database.tasks.insert(task)),
    async findTask(taskId) {
      const document = await database.tasks.findOne(taskId).exec();
      return document && toRecord(document);
    },
    listTasks: async () => (await tasksQuery.exec()).map(toRecord),
    async patchTask(taskId, getChanges) {
      const document = await database.tasks.findOne(taskId).exec();
      await document?.incrementalModify((task) => ({ ...task, ...getChanges(task) }));
    },
    async deleteTask(taskId) {
      const runs = await database.runs.find({ selector: { chatId: '', taskId } }).exec();
      const runIds = runs.map(({ id }) => id);
      await deleteRuns({ database, fileStorage: platform.fileStorage }, runIds);
      await database.task_checks.find({ selector: { taskId } }).remove();
      await (await database.tasks.findOne(taskId).exec())?.incrementalRemove();
    },
    insertCheck: async (check) => void (await database.task_checks.insert(check)),
    observeTasks: () => tasksQuery.$.pipe(map((documents) => documents.map(toRecord))),
    observeTask: (taskId) =>
      database.tasks.findOne(taskId).$.pipe(map((document) => document && toRecord(document))),
    observeChecks: (taskId, limit) =>
      database.task_checks
        .find({ selector: { taskId }, sort: [{ ranAt: 'desc' }], limit })
        .$.pipe(map((documents) => documents.map(toRecord))),
  };
}
