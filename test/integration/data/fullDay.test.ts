import { format } from 'node:util';
import { firstValueFrom } from 'rxjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getFilePath } from '../../../src/core/files/StoredFile';
import { userProfileSetting } from '../../../src/core/profile/UserProfile';
import type { Services } from '../../../src/core/services/Services';
import { createDiskPlatform, findFilesContaining } from '../../support/createDiskPlatform';
import {
  API_KEY,
  createDemoFetch,
  MARKER_WORDS,
  simulateFullDay,
  startChat,
  TOOL_SERVER_TOKEN,
} from '../../support/simulateUse';
import { waitForRunState } from '../../support/waitForRun';
import { setUpBrowserHarness } from '../browser/setUpBrowserHarness';
import { createTemporaryDirectory, launchApp } from './launchApp';

const HOUR_MS = 3_600_000;
const SECRETS = [API_KEY, TOOL_SERVER_TOKEN];
const harness = setUpBrowserHarness();

async function runFullDay() {
  const directory = createTemporaryDirectory();
  const siteRequests = harness.getSites().requests;
  let siteRequestOffset = siteRequests.length;
  const appHosts: string[] = [];
  const answerRequest = createDemoFetch();
  const fetch = vi.fn<typeof globalThis.fetch>((input, init) => {
    appHosts.push(new URL(String(input)).host);
    return answerRequest(input, init);
  });
  const app = await launchApp(
    createDiskPlatform(directory, { browser: harness.getBrowser(), fetch }),
  );
  await simulateFullDay(app.services, app.platform);
  return {
    ...app,
    directory,
    fetch,
    /** Returns the host of each request since the previous call. */
    takeHosts() {
      const siteHosts = siteRequests.slice(siteRequestOffset).map(({ url }) => url.host);
      siteRequestOffset = siteRequests.length;
      return { appHosts: appHosts.splice(0), siteHosts };
    },
    listEvents: () => firstValueFrom(app.services.auditLog.observeEvents(1_000)),
  };
}

const listDistinct = (values: string[]) => [...new Set(values)].sort();

async function readUserData({ chats, runs, files, tasks, settings, auditLog, device }: Services) {
  const chatList = await firstValueFrom(chats.observeChats(100));
  const fileList = await firstValueFrom(files.observeFiles());
  const taskList = await firstValueFrom(tasks.observeTasks());
  const messages = (await Promise.all(chatList.map(({ id }) => chats.listMessages(id)))).flat();
  const runList = (
    await Promise.all(chatList.map(({ id }) => firstValueFrom(runs.observeChatRuns(id))))
  ).flat();
  const paths = [
    ...fileList.map(getFilePath),
    ...messages
      .flatMap(({ parts }) => parts)
      .flatMap((part) => (part.kind === 'attachment' ? [part.path] : [])),
    ...runList
      .flatMap(({ approvals }) => approvals)
      .flatMap(({ confirmation }) => confirmation?.screenshotPath ?? []),
  ];
  return {
    chats: chatList.map(({ consentKeys, ...chat }) => chat),
    tasks: taskList.map(({ isEnabled, isAwaitingKey, ...task }) => task),
    messages,
    runs: runList,
    files: fileList,
    steps: await Promise.all(runList.map(({ id }) => firstValueFrom(runs.observeSteps(id)))),
    checks: await Promise.all(
      taskList.map(({ id }) => firstValueFrom(tasks.observeChecks(id, 100))),
    ),
    digests: await Promise.all(
      paths.map(async (path) =>
        device.cryptography.hashBytes(await device.fileStorage.readBytes(path)),
      ),
    ),
    profile: await settings.getSetting(userProfileSetting),
    events: await firstValueFrom(auditLog.observeEvents(1_000)),
  };
}

test('contacts only the provider, the visited sites and enabled services, and logs each', async () => {
  const { takeHosts, listEvents } = await runFullDay();

  const { appHosts, siteHosts } = takeHosts();

  const events = await listEvents();
  const listRecipients = (...kinds: string[]) =>
    events
      .filter(({ recipientKind }) => kinds.includes(recipientKind))
      .map(({ recipient }) => recipient);
  expect(listDistinct(appHosts)).toEqual([
    'api.open-meteo.com',
    'generativelanguage.googleapis.com',
    'pantry.example',
  ]);
  expect(listDistinct(siteHosts)).toEqual([
    'html.duckduckgo.com',
    'osterialuna.example',
    'ridgeline.example',
  ]);
  expect(listRecipients('provider', 'tool_server', 'service').sort()).toEqual(appHosts.sort());
  expect(listDistinct(listRecipients('site'))).toEqual(listDistinct(siteHosts));
  expect(listRecipients('approval')).toEqual(['Pantry', 'osterialuna.example']);
  expect(JSON.stringify(events)).not.toMatch(
    new RegExp([...Object.values(MARKER_WORDS), 'oat milk', 'sam@'].join('|')),
  );
});

test('sends nothing while idle but the due check and widget refreshes', async () => {
  const { services, platform, takeHosts, listEvents } = await runFullDay();
  const weatherWidget = services.home.observeWeather().subscribe();
  onTestFinished(() => weatherWidget.unsubscribe());
  takeHosts();

  for (let hour = 0; hour < 24; hour++) {
    platform.advanceTime(HOUR_MS);
    await services.tasks.runDueChecks();
  }

  const { appHosts, siteHosts } = takeHosts();
  expect(listDistinct(appHosts)).toEqual(['api.open-meteo.com']);
  expect(listDistinct(siteHosts)).toEqual(['ridgeline.example']);
  expect((await listEvents()).filter(({ purpose }) => purpose === 'Check a price')).toHaveLength(2);
});

test('puts no key in the database, a log, an error or a backup', async () => {
  const consoleSpies = (['log', 'warn', 'error'] as const).map((name) => vi.spyOn(console, name));
  onTestFinished(() => consoleSpies.forEach((spy) => spy.mockRestore()));
  const { services, fetch, directory, exportBackup } = await runFullDay();
  const error = { code: 400, status: 'INVALID_ARGUMENT', message: `Bad request for ${API_KEY}` };
  fetch.mockImplementation(async (input) => {
    if (String(input).includes('pantry')) throw new TypeError(`Bad header ${TOOL_SERVER_TOKEN}`);
    return Response.json({ error }, { status: 400 });
  });

  const failedRun = await waitForRunState(
    services.runs,
    (await startChat(services, 'Hello')).runId,
    'failed',
  );
  await exportBackup();

  const logText = consoleSpies
    .flatMap((spy) => spy.mock.calls.map((call) => format(...call)))
    .join();
  expect(JSON.stringify(failedRun.endReason)).toContain('Bad request for');
  expect(findFilesContaining(directory, SECRETS)).toEqual([]);
  expect(SECRETS.filter((secret) => logText.includes(secret))).toEqual([]);
});

test('gives back the same data after backup, delete all and restore', async () => {
  const { services, host, platform, exportBackup, pickBackup } = await runFullDay();
  const expectedData = await readUserData(services);
  const archive = await exportBackup();
  expect(await platform.browser.listProfiles()).not.toEqual([]);
  await host.deleteAllData();
  expect(await platform.browser.listProfiles()).toEqual([]);

  await host.restoreBackup(await pickBackup(archive));

  expect(expectedData.digests).toHaveLength(3);
  expect(await readUserData(await host.loadServices())).toEqual(expectedData);
});
