import { expect, test } from 'vitest';
import { clickControl, POST_COMMIT, renderButton, SHOW_DONE } from './requestFixtures';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { startPageRun } = setUpBrowserHarness();
const LABEL = 'This one';

async function startApprovedPress(script: string, calls = [clickControl(LABEL)]) {
  const run = await startPageRun(renderButton(script, LABEL), calls);
  await run.approve();
  return run;
}

test('returns the page that an approved press opens by GET', async () => {
  const run = await startApprovedPress(`location = '/guest?room=Garden Double'`);

  expect(await run.getLastText()).toContain('# Received');
});

test('stores no confirmation for an approved press that sent no request', async () => {
  const run = await startApprovedPress(`location = '/guest'`);

  const { approvals } = await run.waitForState('succeeded');

  expect(approvals.map(({ confirmation }) => confirmation)).toEqual([undefined]);
});

test('continues the run after an approved press that sent and changed nothing', async () => {
  const run = await startApprovedPress('');

  expect(await run.getLastText()).toContain('no visible effect');
});

test('says why a batch stopped after an approved request', async () => {
  const click = { action: 'click', name: LABEL };
  const run = await startApprovedPress(`await ${POST_COMMIT}; ${SHOW_DONE}`, [[click, click]]);

  expect(await run.getLastText()).toContain(
    'Skipped the last 1 of the actions, because an approved request was sent',
  );
});

test.each(['€149 per night', '149 € pro Nacht', '$20/person'])(
  'shows %s as a rate and not as the amount',
  async (rate) => {
    const run = await startPageRun(`<meta charset="utf-8"><p>${rate}</p><button>Book</button>`, [
      clickControl('Book'),
    ]);

    expect(await run.waitForApproval()).toMatchObject({
      amount: null,
      details: [{ label: 'Rate', value: rate }],
    });
  },
);

const FORMLESS_BOOKING = `<h1>Guest details</h1><p>Double room, 12 to 14 March</p>
  <div><input aria-label="Arrival" value="Evening"><button>Book</button></div>`;

test('lists the fields around a button that has no form', async () => {
  const run = await startPageRun(FORMLESS_BOOKING, [clickControl('Book')]);

  expect((await run.waitForApproval()).fields).toEqual([{ label: 'Arrival', value: 'Evening' }]);
});

test('adds the summary line to a generic heading', async () => {
  const run = await startPageRun(FORMLESS_BOOKING, [clickControl('Book')]);

  expect((await run.waitForApproval()).details).toEqual([
    { label: 'For', value: 'Guest details: Double room, 12 to 14 March' },
  ]);
});
