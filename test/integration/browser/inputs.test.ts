import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult } = setUpBrowserHarness();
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

test('waits for a request that a slow handler starts', async () => {
  const result = await getLastResult(
    `<button>Show more</button><script>document.querySelector('button').onclick = () => {
      const deadline = performance.now() + 150;
      while (performance.now() < deadline);
      fetch('/slow').then(() => document.body.append('Loaded'));
    }</script>`,
    [SHOW_MORE],
    { '/slow': () => delay(300, { body: '' }) },
  );

  expect(result).toContain('Loaded');
});

test('waits for a script that the click loads', async () => {
  const result = await getLastResult(
    `<button onclick="document.head.append(Object.assign(document.createElement('script'), { src: '/view.js' }))">Show more</button>`,
    [SHOW_MORE],
    {
      '/view.js': () =>
        delay(300, {
          headers: { 'content-type': 'text/javascript' },
          body: `document.body.append('Loaded')`,
        }),
    },
  );

  expect(result).toContain('Loaded');
});

test('reports a late change after a wait', async () => {
  const result = await getLastResult(
    `<button onclick="setTimeout(() => this.after('Late'), 1500)">Show more</button>`,
    [[...SHOW_MORE, { action: 'wait' }]],
  );

  expect(result).toContain('Late');
});

test('types in nested shadow DOM', async () => {
  const result = await getLastResult(
    `<div><template shadowrootmode="open"><div><template shadowrootmode="open">
      <input aria-label="City"></template></div></template></div>`,
    [[{ action: 'type', name: 'City', value: 'Porto' }]],
  );

  expect(result).toContain('textbox "City" = "Porto"');
});

test('leaves a field after typing, so that the page validates it', async () => {
  const result = await getLastResult(
    `<input aria-label="City" onblur="this.after('Unknown city')">`,
    [[{ action: 'type', name: 'City', value: 'Prto' }]],
  );

  expect(result).toContain('Unknown city');
});

test('picks from an autocomplete without ARIA that replaces its field and closes on blur', async () => {
  const result = await getLastResult(
    `<main><input aria-label="City"></main><script>
      const main = document.querySelector('main');
      main.oninput = ({ target: { value } }) => setTimeout(() => {
        main.innerHTML = '<input aria-label="City"><div>Choose ' + value + 'to</div>';
        const [field, suggestion] = main.children;
        field.value = value;
        field.focus();
        field.onblur = () => suggestion.remove();
        suggestion.onmousedown = () => main.after('Picked Porto');
      }, 200);
    </script>`,
    [[{ action: 'type', name: 'City', value: 'Por' }], [{ action: 'click', name: 'Choose Porto' }]],
  );

  expect(result).toContain('Picked Porto');
});

test('opens a picker that appears when its field is focused', async () => {
  const result = await getLastResult(
    `<input aria-label="Day" readonly onfocus="this.after('March')">`,
    [[{ action: 'click', name: 'Day' }]],
  );

  expect(result).toContain('March');
});

test('selects in a transparent native menu', async () => {
  const result = await getLastResult(
    '<select aria-label="Size" style="opacity:0"><option>Small<option>Large</select>',
    [[{ action: 'select', name: 'Size', value: 'Large' }]],
  );

  expect(result).toContain('select "Size" = "Large"');
});

test('reaches the target once a cookie banner is rejected', async () => {
  const result = await getLastResult(
    `<button onclick="this.after('Opened')">Show more</button>
    <div id="cookie-banner" style="position:fixed;inset:0"><button onclick="this.parentNode.remove()">Reject all</button></div>`,
    [[{ action: 'click', name: 'Reject all' }, ...SHOW_MORE]],
  );

  expect(result).toContain('Opened');
});

test('clicks a target that moved after the snapshot', async () => {
  const result = await getLastResult(
    `<button onclick="this.style.marginBottom = '2000px'">Show banner</button>
    <p><button onclick="this.after('Opened')">Show more</button>`,
    [[{ action: 'click', name: 'Show banner' }, ...SHOW_MORE]],
  );

  expect(result).toContain('Opened');
});

test('refuses a target whose element was reused for another row', async () => {
  const result = await getLastResult(
    `<button onclick="slot.textContent = '9:30 PM'">Show more</button><button id="slot">8:00 PM</button>`,
    [[...SHOW_MORE, { action: 'click', name: '8:00 PM' }]],
  );

  expect(result).toMatch(/2. Not done: the element changed.*It now reads "9:30 PM"/s);
});

test('clicks a target deep in an inner scroll container', async () => {
  const result = await getLastResult(
    `<div style="height:100px;overflow:auto"><p style="height:900px">Top</p><button onclick="this.after('Opened')">Show more</button></div>`,
    [SHOW_MORE],
  );

  expect(result).toContain('Opened');
});

test('scrolls an inner container', async () => {
  const result = await getLastResult(
    `<div aria-label="Rows" style="height:100px;overflow:auto" onscroll="offset.textContent = 'Offset ' + this.scrollTop"><p style="height:900px">Top</p></div><p id="offset">`,
    [[{ action: 'scroll', name: 'Rows' }]],
  );

  expect(result).toContain('Offset 85');
});

test('loads a lazy list whose end lies above a long footer', async () => {
  const result = await getLastResult(
    `<p style="height:2000px">Top</p><p id="end">End</p><footer style="height:2000px"></footer><script>
      new IntersectionObserver((entries) => entries.some((entry) => entry.isIntersecting) && fetch('/slow').then(() => end.before('More rows'))).observe(end);
    </script>`,
    [[{ action: 'scroll' }]],
    { '/slow': () => delay(500, { body: '' }) },
  );

  expect(result).toContain('More rows');
});
