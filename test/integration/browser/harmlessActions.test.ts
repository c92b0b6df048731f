import { expect, test } from 'vitest';
import { clickControl, POST_COMMIT, renderButton, renderForm } from './requestFixtures';
import { setUpBrowserHarness, type Call } from './setUpBrowserHarness';

const { getLastResult, startPageRun, listPosts } = setUpBrowserHarness();
const TYPE_STATION = { action: 'type', name: 'From', value: 'Ald' };

function renderSuggestion(pickScript: string): string {
  return `<input aria-label="From" id="field"><ul id="list"></ul><button>Search</button><script>
    field.oninput = () => {
      list.innerHTML = '<li>Central Station</li>';
      list.firstChild.addEventListener('mousedown', () => ${pickScript});
    };</script>`;
}

test('rejects cookies in an unmarked overlay without a prompt', async () => {
  const result = await getLastResult(
    '<div style="position:fixed;inset:0">We use cookies. <button onclick="this.parentNode.remove()">Only necessary</button></div>',
    [clickControl('Only necessary')],
  );

  expect(result).toContain('Removed:');
});

test.each(['Select', 'Choose', 'Zimmer auswählen', 'Voir les chambres', '選択'])(
  'chooses a result by "%s" without a prompt',
  async (label) => {
    const html = `<meta charset="utf-8">${renderButton(`location = '/guest'`, label)}`;

    expect(await getLastResult(html, [clickControl(label)])).toContain('# Received');
  },
);

test('submits a GET journey form by "Go" without a prompt', async () => {
  const result = await getLastResult(
    '<form action="/times"><input aria-label="From"><input aria-label="To"><button>Go</button></form>',
    [clickControl('Go')],
  );

  expect(result).toContain('# Received');
});

test('clicks a suggestion without a prompt', async () => {
  const result = await getLastResult(renderSuggestion(`list.after('Picked')`), [
    [TYPE_STATION],
    clickControl('Central Station'),
  ]);

  expect(result).toContain('Picked');
});

test('stops a batch when typing reveals suggestions', async () => {
  const result = await getLastResult(renderSuggestion('null'), [
    [TYPE_STATION, { action: 'click', name: 'Search' }],
  ]);

  expect(result).toMatch(/Suggestions appeared.*Skipped the last 1 .* must be clicked first/s);
});

test('continues a batch when typing reveals a control that is not a suggestion', async () => {
  const result = await getLastResult(
    '<input aria-label="From" oninput="reset.hidden = false"><button id="reset" hidden>Clear</button><button>Search</button>',
    [[TYPE_STATION, { action: 'click', name: 'Search' }]],
  );

  expect(result).toContain('2. Done');
});

test.each<[string, string, ...Call[]]>([
  ['a "Select" button that posts', renderButton(POST_COMMIT, 'Select'), clickControl('Select')],
  [
    'a "Select" button of a POST form',
    renderForm('<button>Select</button>'),
    clickControl('Select'),
  ],
  [
    'a suggestion that posts',
    renderSuggestion(POST_COMMIT),
    [TYPE_STATION],
    clickControl('Central Station'),
  ],
  ['a POST journey form', renderForm('<input type="date"><button>Go</button>'), clickControl('Go')],
  [
    'a GET form with an email field',
    '<form><input type="date"><input type="email"><button>Go</button></form>',
    clickControl('Go'),
  ],
])('asks for approval of %s', async (_, html, ...calls) => {
  const run = await startPageRun(html, calls);

  await run.waitForApproval();

  expect(listPosts('/commit')).toEqual([]);
});

test('chooses an unmarked dropdown option without a prompt', async () => {
  const result = await getLastResult(
    `<div onclick="list.hidden = false">Choose a dentist ▾</div>
    <div id="list" hidden><div onclick="list.textContent = 'Chosen'">Dr Okafor</div></div>`,
    [clickControl('Choose a dentist ▾'), clickControl('Dr Okafor')],
  );

  expect(result).toContain('Chosen');
});

test('reports the state of a checkbox after a click', async () => {
  const html = '<label><input type="checkbox" checked> Offers</label>';

  expect(await getLastResult(html, [clickControl('Offers')])).toContain('Now unchecked');
});

test('shows a placeholder that gives the format of a field', async () => {
  const html = '<label>Born <input placeholder="DD/MM/YYYY"></label>';

  expect(await getLastResult(html)).toContain('textbox "Born" (DD/MM/YYYY)');
});
