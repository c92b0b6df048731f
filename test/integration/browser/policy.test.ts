import { expect, test } from 'vitest';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult, startPageRun, listPosts, getLivePage } = setUpBrowserHarness();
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

test('blocks a POST that a harmless-looking control starts', async () => {
  const result = await getLastResult(
    '<form method="post" action="/commit"></form><button onclick="document.forms[0].submit()">Show more</button>',
    [[{ action: 'click', name: 'Show more' }]],
  );

  expect(result).toContain('Blocked an unapproved POST');
  expect(listPosts('/commit')).toEqual([]);
});

test('dismisses a confirm() that follows an unapproved click', async () => {
  const result = await getLastResult(
    `<button onclick="this.after('Answer ' + confirm('Sure?'))">Show more</button>`,
    [[{ action: 'click', name: 'Show more' }]],
  );

  expect(result).toContain('Answer false');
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
