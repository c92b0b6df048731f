import { filter, firstValueFrom } from 'rxjs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { registerBackgroundHandlers } from '../../src/app/registerBackgroundHandlers';
import { DEFAULT_SCHEDULE } from '../../src/core/tasks/Schedule';
import {
  connectTestProvider,
  createTestServices,
  type TestServices,
} from '../support/createTestServices';

const TWO_DAYS_MS = 2 * 86_400_000;

async function startServices(...parameters: Parameters<typeof createTestServices>) {
  const services = await createTestServices(...parameters);
  registerBackgroundHandlers(services.platform, async () => services);
  onTestFinished(services.closeServices);
  return services;
}

function startListening({ launch }: TestServices) {
  onTestFinished(
    launch.startListening((error) => {
      throw error;
    }),
  );
}

async function waitForLaunchedChat({ launch, chats }: TestServices) {
  const { target, notice } = await firstValueFrom(
    launch.observePendingLaunch().pipe(filter(Boolean)),
  );
  if (target.kind !== 'chat') throw new Error(`Expected a chat target, got ${target.kind}`);
  return { ...(await chats.findChat(target.chatId))!, notice };
}

/** The test browser is unsupported, so each check of this task fails. */
async function createFailingTask({ tasks }: TestServices) {
  const task = await tasks.createTask({
    title: 'Shoes',
    instruction: 'Watch the shoes',
    url: 'https://shop.example/shoes',
    variant: null,
    conditions: [{ kind: 'price_drop' }],
    schedule: { ...DEFAULT_SCHEDULE, frequency: 'daily' },
    modelId: null,
    isNotificationEnabled: false,
  });
  await tasks.runCheck(task.id);
  return task;
}

describe('links and shares', () => {
  test('a link fills a draft and sends nothing', async () => {
    const services = await startServices();
    await connectTestProvider(services);
    startListening(services);

    services.platform.incomingUrl$.next('aitaskagent://draft?text=Buy%20it&send=true');

    const chat = await waitForLaunchedChat(services);
    expect(chat.draft.text).toBe('Buy it');
    expect(await services.chats.listMessages(chat.id)).toEqual([]);
  });

  test('a share that starts the app becomes one draft', async () => {
    const services = await startServices();
    const { shareInbox, incomingUrl$, addExternalFile } = services.platform;
    shareInbox.shareContent({ texts: ['Look'], files: [addExternalFile('a.txt', 'Hello')] });

    startListening(services);
    incomingUrl$.next('aitaskagent://expo-sharing');

    await expect.poll(shareInbox.readShare).toBeNull();
    expect(await firstValueFrom(services.chats.observeChats(10))).toMatchObject([
      { draft: { text: 'Look', attachments: [{ name: 'a.txt' }] } },
    ]);
  });

  test('a refused file is named, and the others are attached', async () => {
    const services = await startServices();
    const { shareInbox, addExternalFile } = services.platform;
    startListening(services);

    shareInbox.shareContent({
      texts: [],
      files: [addExternalFile('clip.mov', '0'), addExternalFile('a.txt', 'Hello')],
    });

    expect(await waitForLaunchedChat(services)).toMatchObject({
      notice: expect.stringContaining('Couldn’t attach clip.mov'),
      draft: { attachments: [{ name: 'a.txt' }] },
    });
  });

  test('an unopened share survives a restart', async () => {
    const firstServices = await createTestServices();
    firstServices.platform.shareInbox.shareContent({ texts: ['Look'], files: [] });
    startListening(firstServices);
    await expect.poll(firstServices.platform.shareInbox.readShare).toBeNull();
    await firstServices.closeServices();

    const services = await startServices(firstServices.platform);

    expect((await waitForLaunchedChat(services)).draft.text).toBe('Look');
  });
});

describe('intents', () => {
  test('ask sends the request', async () => {
    const services = await startServices();
    await connectTestProvider(services);

    await services.platform.appIntents.performIntent({ kind: 'ask', text: 'Hello' });

    const { id: chatId } = await waitForLaunchedChat(services);
    expect(await firstValueFrom(services.runs.observeChatRuns(chatId))).toMatchObject([
      { goal: 'Hello' },
    ]);
  });

  test('ask keeps the request as a draft when there is no model', async () => {
    const services = await startServices();

    await services.platform.appIntents.performIntent({ kind: 'ask', text: 'Hello' });

    expect((await waitForLaunchedChat(services)).draft.text).toBe('Hello');
  });

  test('run_task says the result of the check', async () => {
    const services = await startServices();
    const { id: taskId } = await createFailingTask(services);

    const { dialog } = await services.platform.appIntents.performIntent({
      kind: 'run_task',
      taskId,
    });

    const [check] = await firstValueFrom(services.tasks.observeChecks(taskId, 1));
    expect(dialog).toBe(`Shoes: ${check?.summary}`);
  });

  test('run_task says when the task was deleted', async () => {
    const { platform } = await startServices();

    expect(
      await platform.appIntents.performIntent({ kind: 'run_task', taskId: 'missing' }),
    ).toEqual({ dialog: 'That task was deleted.' });
  });
});

test.each([
  [
    'the background task',
    ({ platform }: TestServices) => platform.backgroundScheduler.runBackgroundWork(),
  ],
  [
    'run_due_checks',
    ({ platform }: TestServices) => platform.appIntents.performIntent({ kind: 'run_due_checks' }),
  ],
])('%s loads the services and returns after the due check', async (_name, startWork) => {
  const closedServices = await createTestServices();
  const { platform } = closedServices;
  const { id: taskId } = await createFailingTask(closedServices);
  await expect.poll(platform.backgroundScheduler.isEnabled).toBe(true);
  await closedServices.closeServices();
  platform.setActive(false);
  platform.advanceTime(TWO_DAYS_MS);
  let services: TestServices | undefined;
  registerBackgroundHandlers(platform, async () => (services = await startServices(platform)));

  await startWork(closedServices);

  expect(await firstValueFrom(services!.tasks.observeChecks(taskId, 10))).toHaveLength(2);
});

describe('widgets', () => {
  const listNeedsYouRows = ({ platform }: TestServices) =>
    platform.systemWidgets.timelines$.value.NeedsYou?.[0]?.content.rows;

  test('follow their data', async () => {
    const services = await startServices();

    await createFailingTask(services);

    await expect.poll(() => listNeedsYouRows(services)).toMatchObject([{ title: 'Shoes' }]);
  });

  test.each([
    { isPlaced: false, expectedTitles: ['Review'] },
    { isPlaced: true, expectedTitles: ['Review', 'Leave by'] },
  ])('estimate travel only when placed: $isPlaced', async ({ isPlaced, expectedTitles }) => {
    const { platform, integrationGrants } = await startServices();
    const startsAt = platform.clock.getNow() + 3_600_000;
    const meeting = { id: '1', title: 'Review', location: '14 Pier Road', startsAt };
    platform.calendar.listEvents = async () => [{ ...meeting, endsAt: startsAt + 1 }];
    if (isPlaced) platform.systemWidgets.placedNames.add('NextMeeting');
    platform.setActive(false);

    await integrationGrants.enableIntegration('maps');
    await integrationGrants.enableIntegration('calendar');
    platform.setActive(true);

    const { timelines$ } = platform.systemWidgets;
    await expect
      .poll(() => timelines$.value.NextMeeting?.[0]?.content.rows.map(({ title }) => title))
      .toEqual(expectedTitles);
  });
});
