import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { clickControl, renderButton, SHOW_MORE } from './requestFixtures';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult, startPageRun } = setUpBrowserHarness();
const CLAUSES = Array.from(
  { length: 200 },
  (_, index) => `<p>Clause ${index} of the contract applies to all goods in the shop.</p>`,
).join('');
const CALENDAR = `<h2>March 2031</h2><div id="days"></div><script>
  const drawDays = () => (days.innerHTML = '<button>1</button><button>2</button><button>3</button>');
  drawDays();</script>${renderButton('drawDays()')}`;

test('finds the line with the rarest words of a query first', async () => {
  const result = await getLastResult(`${CLAUSES}<p>Signed copies have a return fee.</p>`, [
    buildToolCall('read_page', { query: 'contract signed refund return' }),
  ]);

  expect(result).toMatch(/Signed copies.*Clause 0 /s);
});

test('names the offset of the first omitted line', async () => {
  const snapshot = await getLastResult(CLAUSES);

  const [, lastIndex, offset] = /Clause (\d+) .*\n\(Left out.* offset (\d+)/.exec(snapshot)!;

  expect(Number(offset)).toBe(Number(lastIndex) + 1);
});

test('repeats the unchanged month heading above new days', async () => {
  expect(await getLastResult(CALENDAR, [SHOW_MORE])).toMatch(/# March 2031\n\[\d+\] button "1"/);
});

test('lists consecutive removed references as a range', async () => {
  expect(await getLastResult(CALENDAR, [SHOW_MORE])).toContain('Removed: [1-3]');
});

test('labels a changed counter', async () => {
  const result = await getLastResult(
    '<div>Adults <button aria-label="Fewer">-</button><span id="count">1</span><button onclick="count.textContent++">+</button></div>',
    [clickControl('+')],
  );

  expect(result).toContain('Adults: 2\nRemoved: "Adults: 1"');
});

test('states the format of an empty date input', async () => {
  expect(await getLastResult('<input type="date" aria-label="Day">')).toContain(
    'date "Day" (YYYY-MM-DD)',
  );
});

test('logs a message that contains a placeholder as its text', async () => {
  const run = await startPageRun('<textarea aria-label="Message"></textarea>', [
    [{ action: 'type', name: 'Message', value: 'Regards, {{profile.fullName}}' }],
  ]);
  await run.answerConsent(true);

  await run.waitForState('succeeded');

  const steps = await firstValueFrom(run.services.runs.observeSteps(run.runId));

  expect(steps.at(-1)?.title).toBe('Typed “Regards, [your name]” in “Message”');
});
