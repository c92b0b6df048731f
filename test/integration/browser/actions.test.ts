import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { LOAD_TIMEOUT_MS } from '../../../src/core/browser/driver/waitForPageIdle';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult, startPageRun, getLivePage } = setUpBrowserHarness();
const SHOW_MORE = [{ action: 'click', name: 'Show more' }];

test('drops the remaining actions when a new page opens', async () => {
  const result = await getLastResult('<a href="/next" target="_blank">Show more</a>', [
    [...SHOW_MORE, ...SHOW_MORE],
  ]);

  expect(result).toMatch(/Skipped the last 1.*# Received/s);
});

test('goes back to the previous page', async () => {
  const result = await getLastResult('<a href="/next">Show more</a>', [
    SHOW_MORE,
    [{ action: 'back' }],
  ]);

  expect(result).toContain('Page: Fixture');
});

test('loads more of a lazy list by scrolling', async () => {
  const result = await getLastResult(
    `<p style="height:3000px">Top</p><script>document.addEventListener('scroll', () => document.body.append('More rows'), { once: true })</script>`,
    [[{ action: 'scroll' }]],
  );

  expect(result).toContain('More rows');
});

test('reports the text of an alert', async () => {
  expect(
    await getLastResult(`<button onclick="alert('Sold out')">Show more</button>`, [SHOW_MORE]),
  ).toContain('The page showed a message: "Sold out"');
});

test('refuses a URL that is not http or https', async () => {
  expect(
    await getLastResult('', [buildToolCall('open_page', { url: 'mailto:sam@example.com' })]),
  ).toBe('url must be an http or https address.');
});

test('reports a site that cannot be reached', async () => {
  expect(
    await getLastResult('', [buildToolCall('open_page', { url: 'https://missing.example/' })]),
  ).toContain('The site couldn’t be reached');
});

test('reports a page that never loads', async () => {
  const neverRespond = vi.fn(() => new Promise<never>(() => undefined));
  const run = await startPageRun('', [], { '/': neverRespond });
  await vi.waitFor(() => expect(neverRespond).toHaveBeenCalled(), 20_000);

  run.services.platform.advanceTime(LOAD_TIMEOUT_MS);

  expect(await run.getLastText()).toContain('The page didn’t load in time');
});

test('goes back to the previous site', async () => {
  const result = await getLastResult('<a href="https://other.example/next">Show more</a>', [
    SHOW_MORE,
    [{ action: 'back' }],
  ]);

  expect(result).toContain('Page: Fixture (https://fixture.example/)');
});

test('goes back through two sites in order', async () => {
  const result = await getLastResult('<a href="/next">Show more</a>', [
    SHOW_MORE,
    buildToolCall('open_page', { url: 'https://other.example/next' }),
    [{ action: 'back' }],
    [{ action: 'back' }],
  ]);

  expect(result).toContain('Page: Fixture (https://fixture.example/)');
});

test('dismisses a confirm dialog that the user has not approved', async () => {
  const run = await startPageRun(
    `<button onclick="this.after(confirm('Sure?') ? 'Accepted' : 'Kept')">Show more</button>`,
    [[{ action: 'click', name: 'Show more' }]],
  );

  await run.waitForApproval();

  expect(await getLivePage().locator('body').innerText()).toContain('Kept');
});

test('ends a run that repeats an action without effect', async () => {
  const run = await startPageRun('<button>Show more</button>', Array(12).fill(SHOW_MORE));

  expect((await run.waitForState('failed')).endReason).toEqual({ kind: 'no_progress' });
});

test('ends a run whose different actions all have no effect', async () => {
  const names = Array.from({ length: 12 }, (_, index) => `Show row ${index}`);
  const run = await startPageRun(
    names.map((name) => `<button>${name}</button>`).join(''),
    names.map((name) => [{ action: 'click', name }]),
  );

  expect((await run.waitForState('failed')).endReason).toEqual({ kind: 'no_progress' });
});

test('logs the action, target and result of each step', async () => {
  const run = await startPageRun('<input aria-label="City"><button>Show more</button>', [
    [{ action: 'type', name: 'City', value: 'Porto' }, ...SHOW_MORE],
  ]);
  await run.waitForState('succeeded');

  expect(await firstValueFrom(run.services.runs.observeSteps(run.runId))).toMatchObject([
    { title: 'Opened fixture.example', result: 'Showing “Fixture”' },
    { title: 'Typed “Porto” in “City”', result: 'Filled in' },
    { title: 'Tapped “Show more”', result: 'Nothing changed' },
  ]);
});
