import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { createScriptedReply } from '../../../dev/model/createScriptedReply';
import { buildText, buildToolCall } from '../../../dev/model/replyBuilders';
import type { Script } from '../../../dev/model/Scenario';
import { DEFAULT_SCHEDULE } from '../../../src/core/tasks/Schedule';
import type { TaskInput } from '../../../src/core/tasks/Task';
import { setUpBrowserHarness } from '../browser/setUpBrowserHarness';

const DAY_MS = 86_400_000;
const AMBIGUOUS_PAGE = (price: string) =>
  `<h1>Tent</h1><p class="left">${price}</p><p class="right">$80.00</p>`;
const harness = setUpBrowserHarness();

/** Creates a daily task on a page that shows `html`, and waits for its first check. */
async function followPage(html: string, overrides: Partial<TaskInput> = {}, script?: Script) {
  const setPage = (content: string) =>
    harness.getSites().registerSite({
      host: 'store.example',
      handleRequest: () => ({
        body: `<!doctype html><meta charset="utf-8"><title>Store</title>${content}`,
      }),
    });
  setPage(html);
  const { services, requests } = await harness.createApp(script);
  const { tasks, platform } = services;
  const { id } = await tasks.createTask({
    title: 'Tent',
    instruction: 'Watch the tent',
    url: 'https://store.example/tent',
    variant: null,
    conditions: [{ kind: 'price_drop' }],
    schedule: DEFAULT_SCHEDULE,
    modelId: null,
    isNotificationEnabled: true,
    ...overrides,
  });
  return {
    ...services,
    id,
    requests,
    firstCheck: await tasks.runCheck(id),
    checkPage: (content: string) => (setPage(content), tasks.runCheck(id)),
    getTask: async () => (await firstValueFrom(tasks.observeTask(id)))!,
    listStates: async () =>
      (await firstValueFrom(tasks.observeChecks(id, 10))).map(({ state }) => state).reverse(),
    listAlerts: () => platform.notificationCenter.notifications$.value.map(({ body }) => body),
  };
}

const renderPrice = (price: string) => `<h1>Tent</h1><p class="price">${price}</p>`;
const renderMarkup = (price: number) =>
  `<script type="application/ld+json">{"offers":{"price":${price},"priceCurrency":"USD"}}</script>`;

test.each([
  [
    'a sale price over the markup’s list price',
    `${renderMarkup(45)}${renderPrice('<s>$45.00</s> $39.00')}`,
  ],
  [
    'a sale price over a labelled former price',
    `${renderMarkup(45)}<h1>Tent</h1><p>Was $45.00</p><p>Now $39.00</p>`,
  ],
  [
    'the price over a shipping threshold',
    '<h1>Tent</h1><p>Free shipping over $50</p><p>$39.00</p>',
  ],
  [
    'the price over a recommended product',
    '<h1>Tent</h1><p>$39.00</p><a href="/stove"><b class="price">$12.00</b></a>',
  ],
  ['the price over a used offer', '<h1>Tent</h1><p>Used from $20.00</p><p>$39.00</p>'],
  [
    'the price over a monthly instalment',
    '<h1>Tent</h1><p class="price">$3.25/month</p><p>$39.00</p>',
  ],
  ['a price split across elements', renderPrice('<span>$</span><span>39</span><sup>00</sup>')],
])('reads %s without a model', async (_name, html) => {
  const { firstCheck, requests } = await followPage(html);

  expect(firstCheck?.summary).toBe('Now $39.00');
  expect(requests).toEqual([]);
});

test.each([
  ['currency_changed', renderPrice('€30.00')],
  ['bot_check', '<h1>Verify you are human</h1>'],
  ['no_price', '<h1>Tent</h1>'],
  ['no_price', '<p>Free shipping over $50</p><h1>Page not found</h1>'],
])('records %s silently and keeps the baseline', async (expectedKind, html) => {
  const app = await followPage(renderPrice('$45.00'));

  expect(await app.checkPage(html)).toMatchObject({ state: 'failed', failureKind: expectedKind });
  expect((await app.getTask()).followedPrice).toMatchObject({ amountMinor: 4500, currency: 'USD' });
  expect(app.listAlerts()).toEqual([]);
});

test('lists a failed check under Needs you', async () => {
  const { home, id } = await followPage('<h1>Tent</h1>');

  expect(await firstValueFrom(home.observeNeedsYou())).toMatchObject([
    { target: { kind: 'task', taskId: id } },
  ]);
});

test('judges stock for the chosen size', async () => {
  const renderSizes = (state: string) =>
    `${renderPrice('$45.00')}<select name="size"><option>9.5<option ${state}>9</select><button>Add to cart</button>`;
  const app = await followPage(renderSizes('disabled'), {
    variant: 'size 9',
    conditions: [{ kind: 'back_in_stock' }],
  });

  await app.checkPage(renderSizes(''));

  expect(app.firstCheck?.summary).toBe('Now $45.00, sold out');
  expect(app.listAlerts()).toEqual(['Back in stock at $45.00.']);
});

test('does not take the prompt of a size list for the selected variant', async () => {
  const { getTask } = await followPage(
    `${renderPrice('$45.00')}<select name="size"><option value="">Choose a size<option>9</select>`,
  );

  expect((await getTask()).followedPrice?.selectedVariant).toBe('');
});

test('makes no model call on a repeat check of a page that needed the model', async () => {
  const app = await followPage(AMBIGUOUS_PAGE('$45.00'));
  const firstRequestCount = app.requests.length;

  const check = await app.checkPage(AMBIGUOUS_PAGE('$39.00'));

  expect(firstRequestCount).toBeGreaterThan(0);
  expect(app.requests).toHaveLength(firstRequestCount);
  expect(check).toMatchObject({ summary: 'Dropped to $39.00', tokenCount: 0 });
});

test('records a met condition silently when the task’s notifications are off', async () => {
  const app = await followPage(renderPrice('$45.00'), { isNotificationEnabled: false });

  expect(await app.checkPage(renderPrice('$39.00'))).toMatchObject({ state: 'condition_met' });
  expect(app.listAlerts()).toEqual([]);
});

test('runs one check for five missed days and concurrent triggers', async () => {
  const { platform, tasks, listStates } = await followPage(renderPrice('$45.00'));

  platform.advanceTime(5 * DAY_MS);
  await Promise.all([tasks.runDueChecks(), tasks.runDueChecks()]);
  await tasks.runDueChecks();

  expect(await listStates()).toEqual(['ok', 'ok']);
});

test('records one skip while offline and checks after reconnecting', async () => {
  const { platform, tasks, listStates } = await followPage(renderPrice('$45.00'));
  platform.setOnline(false);
  platform.advanceTime(DAY_MS);
  await tasks.runDueChecks();
  await tasks.runDueChecks();

  platform.setOnline(true);
  await tasks.runDueChecks();

  expect(await listStates()).toEqual(['ok', 'skipped', 'ok']);
});

test('keeps the local time after a zone change', async () => {
  const { platform, tasks, getTask } = await followPage(renderPrice('$45.00'));

  platform.clock.setTimeZone('Pacific/Pago_Pago');
  await tasks.runDueChecks();

  expect(new Date((await getTask()).nextRunAt).toISOString()).toContain('T20:00');
});

test('runs no check and no background work while the only task is paused', async () => {
  const { platform, tasks, id, listStates } = await followPage(renderPrice('$45.00'));

  await tasks.setTaskEnabled(id, false);
  platform.advanceTime(2 * DAY_MS);
  await tasks.runDueChecks();

  expect(await listStates()).toEqual(['ok']);
  expect(platform.backgroundScheduler.isEnabled()).toBe(false);
});

test('leaves no history when a task is deleted during a check', async () => {
  const { tasks, id, listStates } = await followPage(renderPrice('$45.00'));

  await Promise.all([tasks.runCheck(id), tasks.deleteTask(id)]);

  expect(await listStates()).toEqual([]);
});

const DESCRIBED: Partial<TaskInput> = {
  conditions: [{ kind: 'description', description: 'a weekend is free' }],
};

test('alerts once when a description becomes true', async () => {
  const app = await followPage('<p>June 4: fully booked</p>', DESCRIBED);

  await app.checkPage('<p>June 4: 2 pitches free</p>');
  await app.checkPage('<p>June 4: 2 pitches free</p>');

  expect(await app.listStates()).toEqual(['ok', 'condition_met', 'ok']);
  expect(app.listAlerts()).toEqual(['A weekend is free: “June 4: 2 pitches free”']);
});

test('rejects a verdict whose quote is not on the page', async () => {
  const script: Script = (request) => {
    if (request.messages.length === 1) return createScriptedReply(request);
    if (request.messages.length > 3) return [buildText('Done')];
    return [
      buildToolCall('report_result', { isMet: true, summary: 'Free', quote: '2 pitches free' }),
    ];
  };

  const { firstCheck } = await followPage('<p>June 4: fully booked</p>', DESCRIBED, script);

  expect(firstCheck).toMatchObject({ state: 'failed', failureKind: 'no_verdict' });
});

test('creates no task from chat when the user declines the card', async () => {
  const app = await harness.createApp();
  const run = await harness.startRun(app, 'Tell me when a price drops');

  await run.answerConsent(false);
  await run.waitForState('succeeded');

  expect(await firstValueFrom(app.services.tasks.observeTasks())).toEqual([]);
});

test('creates a task with two conditions from one message', async () => {
  const app = await harness.createApp();
  const run = await harness.startRun(
    app,
    'Tell me when these shoes fall under $40 or come back in stock',
  );

  await run.answerConsent(true);
  await run.waitForState('succeeded');

  expect(await firstValueFrom(app.services.tasks.observeTasks())).toMatchObject([
    { conditions: [{ kind: 'price_below', limit: '40' }, { kind: 'back_in_stock' }] },
  ]);
});
