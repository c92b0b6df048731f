import { buildSync } from 'esbuild';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { LOAD_TIMEOUT_MS } from '../../../src/core/browser/driver/waitForPageIdle';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult, startPageRun } = setUpBrowserHarness();
const SHOW_MORE = [{ action: 'click', name: 'Show more' }];

test.each([
  ['a timer', `setTimeout(() => show('Loaded'), 300)`],
  ['a slow fetch', `fetch('/slow').then((response) => response.text()).then(show)`],
  [
    'a timer and then XHR',
    `setTimeout(() => { const request = new XMLHttpRequest(); request.onload = () => show(request.response); request.open('GET', '/slow'); request.send(); }, 200)`,
  ],
])('waits for a result that arrives after %s', async (_, handler) => {
  const result = await getLastResult(
    `<button onclick="${handler}">Show more</button><script>const show = (text) => document.body.append(text)</script>`,
    [SHOW_MORE],
    { '/slow': () => delay(1200, { body: 'Loaded' }) },
  );

  expect(result).toContain('Loaded');
});

test('does not wait for polling that predates the action', async () => {
  const result = await getLastResult(
    `<button onclick="setTimeout(() => document.body.append('Late'), 4000)">Show more</button>
    <script>setInterval(() => fetch('/poll'), 20)</script>`,
    [SHOW_MORE],
    { '/poll': () => delay(100, { body: '' }) },
  );

  expect(result).toContain('Nothing changed on the page.');
});

test('updates React text and date inputs', async () => {
  const contents = `import { createElement as h, useState } from 'react'; import { createRoot } from 'react-dom/client';
    function Field({ type }) { const [value, setValue] = useState('');
      return h('p', null, h('input', { type, 'aria-label': type, value, onChange: (event) => setValue(event.target.value) }), 'State ' + value); }
    createRoot(document.querySelector('main')).render(h('div', null, h(Field, { type: 'text' }), h(Field, { type: 'date' })));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    minify: true,
    write: false,
  });

  const result = await getLastResult(
    '<main></main><script src="/app.js"></script>',
    [
      [
        { action: 'type', name: 'text', value: 'Lisbon' },
        { action: 'type', name: 'date', value: '2027-03-01' },
      ],
    ],
    {
      '/app.js': () => ({
        headers: { 'content-type': 'text/javascript' },
        body: outputFiles[0]?.text,
      }),
    },
  );

  expect(result).toMatch(/State Lisbon.*State 2027-03-01/s);
});

test('reports a value that the field did not keep', async () => {
  const result = await getLastResult('<input type="date" aria-label="Day">', [
    [{ action: 'type', name: 'Day', value: 'Friday' }],
  ]);

  expect(result).toContain('The field did not keep the value');
});

test('types in a rich-text editor', async () => {
  const result = await getLastResult('<div contenteditable aria-label="Note">Old</div>', [
    [{ action: 'type', name: 'Note', value: 'New' }],
  ]);

  expect(result).toContain('textbox "Note" = "New"');
});

test('types in a cross-origin frame', async () => {
  const result = await getLastResult(
    '<iframe src="https://other.example/frame"></iframe>',
    [[{ action: 'type', name: 'City', value: 'Porto' }]],
    { '/frame': () => ({ body: '<input aria-label="City">' }) },
  );

  expect(result).toContain('textbox "City" = "Porto"');
});

test('checks a styled checkbox whose input is hidden', async () => {
  const result = await getLastResult('<label><input type="checkbox" hidden>Terrace</label>', [
    [{ action: 'click', name: 'Terrace' }],
  ]);

  expect(result).toContain('checkbox "Terrace" checked');
});

test('clicks a div that has only a click listener', async () => {
  const result = await getLastResult(
    `<div>Show more</div><script>document.querySelector('div').addEventListener('click', () => document.body.append('Opened'))</script>`,
    [SHOW_MORE],
  );

  expect(result).toContain('Opened');
});

test('refuses a covered target and names the cover', async () => {
  const result = await getLastResult(
    '<button>Show more</button><div style="position:fixed;inset:0">We use cookies</div>',
    [SHOW_MORE],
  );

  expect(result).toMatch(/something covers the element.*We use cookies/s);
});

test('refuses a target that has left the page', async () => {
  const result = await getLastResult('<button onclick="this.remove()">Show more</button>', [
    [...SHOW_MORE, ...SHOW_MORE],
  ]);

  expect(result).toContain('2. Not done: the element is gone');
});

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
