import { countTokens } from 'gpt-tokenizer';
import { expect, test } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { getLastResult } = setUpBrowserHarness();

const createLinks = (count: number) =>
  Array.from(
    { length: count },
    (_, index) => `<p><a href="/${index}">Category ${index}</a></p>`,
  ).join('');

test('omits text that a person cannot see', async () => {
  const styles = [
    'display:none',
    'visibility:hidden',
    'opacity:0',
    'font-size:0',
    'color:#fff',
    'position:absolute;left:-9999px',
    'height:0;overflow:hidden',
  ];
  const hiddenHtml = styles.map((style) => `<p style="${style}">Hidden</p>`).join('');

  const snapshot = await getLastResult(`<p>Shown</p>${hiddenHtml}`);

  expect(snapshot).toContain('Shown');
  expect(snapshot).not.toContain('Hidden');
});

test('omits the values of password, card and code fields', async () => {
  const snapshot = await getLastResult(`<input type="password" value="hunter2">
    <input autocomplete="cc-number" value="4242424242424242"><input name="otp" value="918273">`);

  expect(snapshot.match(/secret filled/g)).toHaveLength(3);
  expect(snapshot).not.toMatch(/hunter2|4242|918273/);
});

test('names an unlabelled field from the text before it', async () => {
  expect(await getLastResult('<table><tr><td>Company<td><input name="f1"></table>')).toContain(
    'textbox "Company"',
  );
});

test('joins a price that is split across elements', async () => {
  expect(await getLastResult('<p><span>$</span><b>39</b><sup>.00</sup></p>')).toContain('$39.00');
});

test('reads nested shadow DOM', async () => {
  const snapshot = await getLastResult(`<div><template shadowrootmode="open"><div>
    <template shadowrootmode="open"><button>Inner</button></template></div></template></div>`);

  expect(snapshot).toContain('button "Inner"');
});

test('keeps the title and price of a long page and says what was left out', async () => {
  const snapshot = await getLastResult(
    `<nav>${createLinks(500)}</nav><h1>Trail runners</h1><p>$39.00</p>`,
  );

  expect(snapshot).toMatch(/# Trail runners\n\$39.00\n\(Left out: \d+ controls/);
});

test('stays within the token limit on a page of 50,000 elements', async () => {
  const snapshot = await getLastResult(createLinks(25_000));

  expect(snapshot).toContain('link "Category 0"');
  expect(countTokens(snapshot)).toBeLessThanOrEqual(1000);
});

test('finds a control that the snapshot left out', async () => {
  const excerpt = await getLastResult(createLinks(500), [
    buildToolCall('read_page', { query: 'category 499' }),
  ]);

  expect(excerpt).toMatch(/\[\d+\] link "Category 499"/);
});

test('returns only what an action changed', async () => {
  const result = await getLastResult(
    `<h1>Shoes</h1><button onclick="this.after('In stock')">Show stock</button>`,
    [[{ action: 'click', name: 'Show stock' }]],
  );

  expect(result).toContain('Changes on the page:\nIn stock\n</untrusted>');
});

test('reuses no reference on the next page', async () => {
  const result = await getLastResult(
    '<a href="/next">Next</a>',
    [[{ action: 'click', name: 'Next' }]],
    {
      '/next': () => ({ body: '<a href="/">Home</a>' }),
    },
  );

  expect(result).toContain('[2] link "Home"');
});

test('finds the subject of a page without a main heading by its document title', async () => {
  const notes = '<p>Free delivery on every order this week</p>'.repeat(200);

  const snapshot = await getLastResult(
    `${notes}<p>Trail runners</p><p>Waterproof</p><script>document.title = 'Trail runners | Shop'</script>`,
  );

  expect(snapshot).toContain('Trail runners\nWaterproof');
});

test('keeps a price that the markup names, in any currency', async () => {
  const description = '<p>Light and waterproof, with a wide toe box</p>'.repeat(200);

  expect(await getLastResult(`<h1>Shoes</h1>${description}<p class="price">270 Kn</p>`)).toContain(
    '270 Kn',
  );
});

test('lists every field of a form that exceeds the token limit', async () => {
  const fields = Array.from({ length: 150 }, (_, index) => `<input aria-label="Guest ${index}">`);

  const snapshot = await getLastResult(`<form>${fields.join('')}</form>`);

  expect(snapshot.match(/textbox/g)).toHaveLength(150);
});

test('omits a caption that repeats the name of its field', async () => {
  const snapshot = await getLastResult('<p>Company</p><input aria-label="Company">');

  expect(snapshot.match(/Company/g)).toHaveLength(1);
});
