import type { Observable } from 'rxjs';
import type { NotificationService } from '../notifications/createNotificationService';
import type { NotificationCenter } from '../notifications/NotificationCenter';
import type { Task, TaskInput } from './Task';
import type { TaskCheck } from './TaskCheck';

export interface BackgroundScheduler {
  /** Must be called while the bundle loads, because the system may start the app with no UI. */
  setHandler(handler: () => Promise<void>): void;
  /** While enabled, the system calls the handler at times of its own choice. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface TaskPlatform {
  readonly notificationCenter: NotificationCenter;
  readonly backgroundScheduler: BackgroundScheduler;
}

export interface TaskService {
  /** Stores the task and starts its first check. Rejects when `input` is invalid. */
  createTask(input: TaskInput): Promise<Task>;
  /** A new page or variant discards the followed price and starts a check. */
  updateTask(taskId: string, input: TaskInput): Promise<void>;
  setTaskEnabled(taskId: string, isEnabled: boolean): Promise<void>;
  /** Discards the followed price and starts a check, to accept a changed product or currency. */
  resetBaseline(taskId: string): Promise<void>;
  /** Deletes the task with its checks, runs and notification. */
  deleteTask(taskId: string): Promise<void>;

  /** Oldest first. */
  observeTasks(): Observable<Task[]>;
  observeTask(taskId: string): Observable<Task | null>;
  /** The latest `limit` checks, newest first. */
  observeChecks(taskId: string, limit: number): Observable<TaskCheck[]>;
  /** The tasks whose check is queued or running. */
  observeCheckingTaskIds(): Observable<string[]>;

  /** Joins the task's check if one is under way. Returns null when the check was cancelled. */
  runCheck(taskId: string): Promise<TaskCheck | null>;
  /** Resolves when every due check has ended. */
  runDueChecks(): Promise<void>;

  /** Cancels the checks under way, the background work and every notification. */
  cancelAllWork(): Promise<void>;
  /** Cancels the checks under way and starts no more. Call it before the database closes. */
  stopScheduler(): Promise<void>;
}

export interface TaskServices {
  readonly tasks: TaskService;
  readonly notifications: NotificationService;
}
