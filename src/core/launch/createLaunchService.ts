import { filter, firstValueFrom, map, merge, type Observable } from 'rxjs';
import { match } from 'ts-pattern';
import type { AttachmentService } from '../attachments/AttachmentService';
import { resolveRunTarget } from '../background/resolveRunTarget';
import type { Draft } from '../chats/Chat';
import type { ChatService } from '../chats/ChatService';
import { createSerialQueue } from '../database/createSerialQueue';
import type { AppLifecycle } from '../device/DevicePlatform';
import type { RunService } from '../runs/RunService';
import type { SettingsService } from '../settings/SettingsService';
import type { TaskService } from '../tasks/TaskService';
import { parseAppLink, type AppLink } from './appLinks';
import { createShareDraft } from './createShareDraft';
import type { IntentRequest, IntentResponse, LaunchPlatform } from './LaunchPlatform';
import { pendingLaunchSetting, type PendingLaunch } from './pendingLaunchSetting';

export interface LaunchService {
  /** Receives links and shares until the returned function is called. */
  startListening(onError: (error: unknown) => void): () => void;
  handleIntent(request: IntentRequest): Promise<IntentResponse>;
  observePendingLaunch(): Observable<PendingLaunch | null>;
  clearPendingLaunch(): Promise<void>;
}

export interface LaunchDependencies {
  platform: LaunchPlatform & { appLifecycle: AppLifecycle };
  settings: SettingsService;
  chats: ChatService;
  runs: RunService;
  tasks: TaskService;
  attachments: AttachmentService;
}

export function createLaunchService(dependencies: LaunchDependencies): LaunchService {
  const { platform, settings } = dependencies;
  // A share arrives as both a link and an activation, and must be imported once.
  const enqueue = createSerialQueue();
  return {
    observePendingLaunch: () => settings.observeSetting(pendingLaunchSetting),
    clearPendingLaunch: () => settings.setSetting(pendingLaunchSetting, null),
    handleIntent: (request) => handleIntent(dependencies, request),
    startListening(onError) {
      const subscription = merge(
        platform.incomingUrl$.pipe(map(parseAppLink), filter(Boolean)),
        platform.appLifecycle.isActive$.pipe(
          filter(Boolean),
          map((): AppLink => ({ kind: 'share' })),
        ),
      ).subscribe((link) => void enqueue(() => handleLink(dependencies, link)).catch(onError));
      return () => subscription.unsubscribe();
    },
  };
}

async function openDraft(
  { chats, settings }: LaunchDependencies,
  { draft, notice }: { draft: Draft; notice?: string },
): Promise<string> {
  const { id: chatId } = await chats.createChat({ draft });
  await settings.setSetting(pendingLaunchSetting, { target: { kind: 'chat', chatId }, notice });
  return chatId;
}

async function handleLink(dependencies: LaunchDependencies, link: AppLink): Promise<void> {
  const { platform, settings, runs, attachments } = dependencies;
  await match(link)
    .with({ kind: 'open' }, async ({ target }) =>
      settings.setSetting(pendingLaunchSetting, { target: await resolveRunTarget(runs, target) }),
    )
    .with({ kind: 'draft' }, ({ text }) =>
      openDraft(dependencies, { draft: { text, attachments: [] } }),
    )
    .with({ kind: 'share' }, async () => {
      const content = await platform.shareInbox.readShare();
      if (!content) return;
      await openDraft(dependencies, await createShareDraft(attachments, content));
      await platform.shareInbox.clearShare();
    })
    .exhaustive();
}

function handleIntent(
  dependencies: LaunchDependencies,
  request: IntentRequest,
): Promise<IntentResponse> {
  const { runs, tasks } = dependencies;
  return match(request)
    .returnType<Promise<IntentResponse>>()
    .with({ kind: 'ask' }, async ({ text }) => {
      const draft = { text, attachments: [] };
      // A message that is not accepted stays in the chat's draft.
      await runs.sendMessage(await openDraft(dependencies, { draft }), draft);
      return {};
    })
    .with({ kind: 'list_tasks' }, async () => ({
      tasks: (await firstValueFrom(tasks.observeTasks())).map(({ id, title }) => ({ id, title })),
    }))
    .with({ kind: 'run_task' }, async ({ taskId }) => {
      const task = await firstValueFrom(tasks.observeTask(taskId));
      if (!task) return { dialog: 'That task was deleted.' };
      const check = await tasks.runCheck(taskId);
      return { dialog: `${task.title}: ${check?.summary ?? 'The check was cancelled'}` };
    })
    .with({ kind: 'run_due_checks' }, async () => {
      await tasks.runDueChecks();
      return {};
    })
    .exhaustive();
}
