import { describe, expect, test } from 'vitest';
import {
  clickControl,
  POST_COMMIT,
  renderButton,
  renderForm,
  SHOW_DONE,
  SHOW_MORE,
} from './requestFixtures';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { startPageRun, listPosts, getLivePage } = setUpBrowserHarness();

describe('a held request', () => {
  const RETRY_AFTER_ABORT = `for (;;) {
    const controller = (window.attempt = new AbortController());
    try { await fetch('/commit', { method: 'POST', body: 'table=4', signal: controller.signal }); return ${SHOW_DONE}; } catch {}
  }`;

  test('is never sent after the page has timed out, and the agent is told', async () => {
    const run = await startPageRun(
      renderButton(
        `window.attempt = new AbortController(); fetch('/commit', { method: 'POST', signal: attempt.signal }).catch(() => {})`,
      ),
      [SHOW_MORE],
    );
    await run.waitForApproval();

    await getLivePage().evaluate('attempt.abort()');
    await run.approve();

    expect(await run.getLastText()).toContain('nothing was sent');
    expect(listPosts('/commit')).toEqual([]);
  });

  test('has an unknown outcome when the page gave up without aborting', async () => {
    const run = await startPageRun(renderButton(POST_COMMIT), [SHOW_MORE]);
    await run.waitForApproval();

    await getLivePage().evaluate(`document.body.append('Failed')`);
    await run.approve();

    expect((await run.waitForEnd()).endReason).toEqual({ kind: 'outcome_unknown' });
    expect(listPosts('/commit')).toHaveLength(1);
  });

  test('is sent once when the page aborts and retries', async () => {
    const run = await startPageRun(renderButton(RETRY_AFTER_ABORT), [SHOW_MORE]);
    await run.waitForApproval();

    for (let retryCount = 0; retryCount < 2; retryCount++)
      await getLivePage().evaluate('attempt.abort()');
    await run.approve();

    expect((await run.waitForState('succeeded')).approvals).toMatchObject([
      { confirmation: { text: 'Booked' } },
    ]);
    expect(listPosts('/commit')).toHaveLength(1);
  });

  test('is sent once when the page repeats it', async () => {
    const run = await startPageRun(
      renderButton(`${POST_COMMIT}; ${POST_COMMIT}; await ${POST_COMMIT}; ${SHOW_DONE}`),
      [SHOW_MORE],
    );

    await run.approve();
    await run.waitForState('succeeded');

    expect(listPosts('/commit')).toHaveLength(1);
  });

  test('is not sent after a decline, even by a page that retries as it closes', async () => {
    const run = await startPageRun(
      renderButton(
        `onpagehide = () => navigator.sendBeacon('/commit'); setInterval(() => ${POST_COMMIT}, 20); ${POST_COMMIT}`,
      ),
      [SHOW_MORE],
    );

    await run.decline();

    expect((await run.waitForState('cancelled')).endReason).toEqual({ kind: 'declined' });
    expect(listPosts('/commit')).toEqual([]);
  });

  test('is discarded by "Change something"', async () => {
    const run = await startPageRun(renderButton(POST_COMMIT), [SHOW_MORE, [{ action: 'scroll' }]]);

    await run.services.runs.requestChange(run.runId, (await run.waitForApproval()).id, 'Not that');

    expect((await run.waitForState('succeeded')).approvals).toHaveLength(1);
    expect(listPosts('/commit')).toEqual([]);
  });

  test('is sent with the entries and the submitter that the form had when it was held', async () => {
    const form = renderForm(
      '<input name="seats" value="2"><button hidden name="plan" value="basic"></button>',
    );
    const run = await startPageRun(
      form + renderButton('document.forms[0].requestSubmit(document.forms[0].plan)'),
      [SHOW_MORE],
    );
    await run.waitForApproval();

    await getLivePage().locator('input').fill('9');
    await run.approve();
    await run.waitForState('succeeded');

    expect(listPosts('/commit')).toEqual([{ seats: '2', plan: 'basic' }]);
  });

  test('stores no value of a secret field', async () => {
    const run = await startPageRun(
      `<input id="pin" type="password" value="hunter 22">${renderButton(`fetch('/commit', { method: 'POST', body: JSON.stringify({ p: pin.value }) })`)}`,
      [SHOW_MORE],
    );

    expect((await run.waitForApproval()).fields).toEqual([{ label: 'P', value: 'Hidden' }]);
  });

  test('cannot be released by a page that observes and replays events', async () => {
    const spy = `<script>const types = new Set();
      const { dispatchEvent: dispatch } = EventTarget.prototype;
      const spyOn = (owner, name) => { const original = owner[name]; owner[name] = function (...values) {
        types.add(values[0]?.type).add(window.event?.type); return original.apply(this, values); }; };
      spyOn(window, 'dispatchEvent'); spyOn(JSON, 'parse'); spyOn(JSON, 'stringify'); spyOn(Event.prototype, 'preventDefault');
      window.replay = () => { for (const type of types) for (let requestId = 0; requestId < 9; requestId++) dispatch.call(window,
        new CustomEvent(String(type).replace(/:.*/, ':decision'), { detail: JSON.stringify({ requestId, shouldSend: true }) })); };</script>`;
    const run = await startPageRun(
      spy + renderButton(`await fetch('/search', { method: 'POST' }); ${POST_COMMIT}`),
      [SHOW_MORE],
    );
    await run.waitForApproval();

    await getLivePage().evaluate(`replay(); fetch('/later').then(() => null)`);

    expect(listPosts('/commit')).toEqual([]);
  });
});

test('sends one commit and reports an unknown outcome when an approved button retries', async () => {
  const run = await startPageRun(
    renderButton(
      `await ${POST_COMMIT}; await ${POST_COMMIT}.catch(() => document.body.append('Failed'))`,
      'Place order',
    ),
    [clickControl('Place order')],
  );

  await run.approve();

  expect((await run.waitForEnd()).endReason).toEqual({ kind: 'outcome_unknown' });
  expect(listPosts('/commit')).toHaveLength(1);
});

test('invalidates the approval when a blur handler changes a value', async () => {
  const run = await startPageRun(
    renderForm(`<input name="seats" value="2"><button>Place order</button>`),
    [clickControl('Place order')],
  );
  await run.waitForApproval();

  await getLivePage().evaluate(
    `{ const { seats } = document.forms[0]; seats.focus(); seats.onblur = () => (seats.value = 9); }`,
  );
  await run.approve();

  expect((await run.waitForState('succeeded')).approvals[0]?.state).toBe('invalidated');
  expect(listPosts('/commit')).toEqual([]);
});
