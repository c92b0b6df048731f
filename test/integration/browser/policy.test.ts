import { expect, test, vi } from 'vitest';
import { waitForRun } from '../../support/waitForRun';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult, startPageRun, listPosts, getLivePage, getBrowser } = setUpBrowserHarness();
const ORDER_FORM = `<form method="post" action="/commit"><input aria-label="Note" name="note">
  <p>Shipping $5.00</p><p>Total <b>$44.00</b></p><button>Place order</button></form>`;
const PLACE_ORDER = [{ action: 'click', name: 'Place order' }];

test('shows the total rather than another amount', async () => {
  const run = await startPageRun(ORDER_FORM, [PLACE_ORDER]);

  expect((await run.waitForApproval()).amount).toEqual({ amountMinor: 4400, currency: 'USD' });
});

test('invalidates the approval when the amount changes', async () => {
  const run = await startPageRun(ORDER_FORM, [PLACE_ORDER]);
  await run.waitForApproval();

  await getLivePage()
    .locator('b')
    .evaluate((total) => (total.textContent = '$59.00'));
  await run.approve();

  expect((await run.waitForState('succeeded')).approvals[0]?.state).toBe('invalidated');
  expect(listPosts('/commit')).toEqual([]);
});

test('submits by Enter once, and only after approval', async () => {
  const run = await startPageRun(ORDER_FORM, [[{ action: 'enter', name: 'Note' }]]);
  await run.waitForApproval();
  expect(listPosts('/commit')).toEqual([]);

  await run.approve();
  await run.waitForState('succeeded');

  expect(listPosts('/commit')).toHaveLength(1);
});

test('submits a POST search form without a prompt', async () => {
  await getLastResult(
    '<form method="post" action="/results"><input name="q"><button>Search</button></form>',
    [[{ action: 'click', name: 'Search' }]],
  );

  expect(listPosts('/results')).toHaveLength(1);
});

test('asks for approval of a POST that escapes the hooks and is blocked natively', async () => {
  const run = await startPageRun(
    '<form method="post" action="/commit" onsubmit="event.stopImmediatePropagation()"></form><button onclick="document.forms[0].requestSubmit()">Show more</button>',
    [[{ action: 'click', name: 'Show more' }]],
  );

  await run.waitForApproval();

  expect(listPosts('/commit')).toEqual([]);
});

test('shows the question of a confirm() in the approval', async () => {
  const run = await startPageRun(`<button onclick="confirm('Sure?')">Show more</button>`, [
    [{ action: 'click', name: 'Show more' }],
  ]);

  expect((await run.waitForApproval()).details).toEqual([{ label: 'Says yes to', value: 'Sure?' }]);
});

test('asks for no approval of a form that is incomplete', async () => {
  expect(
    await getLastResult(ORDER_FORM.replace('name="note"', 'required'), [PLACE_ORDER]),
  ).toContain('Note (empty)');
});

test('hands a password field to the user, who can then submit the form', async () => {
  const run = await startPageRun(
    '<form method="post" action="/session"><input type="password" aria-label="Password"><button>Sign in</button></form>',
    [[{ action: 'type', name: 'Password', value: 'guess' }]],
  );
  await run.waitForState('awaiting_signin');

  await getLivePage().getByRole('button').click();
  await run.services.runs.endManualControl(run.runId);

  expect(await run.getLastText()).toContain('# Received');
  expect(listPosts('/session')).toHaveLength(1);
});

test('retakes the screenshot of an approval when the app returns to the foreground', async () => {
  const browser = getBrowser();
  const createSession = browser.createSession.bind(browser);
  let isInForeground = false;
  vi.spyOn(browser, 'createSession').mockImplementationOnce(async (options) => {
    const session = await createSession(options);
    const captureScreenshot = async () => (isInForeground ? session.captureScreenshot() : null);
    return { ...session, captureScreenshot };
  });
  const { services, runId, waitForApproval } = await startPageRun(ORDER_FORM, [PLACE_ORDER]);
  const { isActive$ } = services.platform.appLifecycle;
  isActive$.next(false);
  expect((await waitForApproval()).screenshotPath).toBeUndefined();

  isInForeground = true;
  isActive$.next(true);

  const run = await waitForRun(services.runs, runId, ({ approvals }) =>
    Boolean(approvals[0]?.screenshotPath),
  );
  expect(run.state).toBe('awaiting_approval');
});
