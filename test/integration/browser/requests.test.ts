import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';
import {
  clickControl,
  POST_COMMIT,
  renderButton,
  renderForm,
  SHOW_DONE,
  SHOW_MORE,
} from './requestFixtures';
import { setUpBrowserHarness, type Call } from './setUpBrowserHarness';

const { startPageRun, listPosts, getLivePage, getSites } = setUpBrowserHarness();

const FRAME_ROUTES = {
  '/frame': () => ({ body: renderButton(`await ${POST_COMMIT}; ${SHOW_DONE}`) }),
  '/listener': () => ({
    body: `<p>Widget</p><script>onmessage = async () => { await ${POST_COMMIT}; ${SHOW_DONE} };</script>`,
  }),
  '/redirect': () => ({
    body: '<form method="post" action="https://other.example/commit"></form><script>document.forms[0].submit()</script>',
  }),
};

const COMMIT_CASES: [string, string, ...Call[]][] = [
  [
    'an icon-only button',
    renderForm('<button class="arrow"><svg width="20" height="20"></svg></button>'),
    clickControl('arrow'),
  ],
  [
    'a non-English label',
    renderForm('<button>Lähetä tilaus</button>'),
    clickControl('Lähetä tilaus'),
  ],
  [
    'Enter in a field',
    renderForm('<input aria-label="Note">'),
    [{ action: 'enter', name: 'Note' }],
  ],
  [
    'a form with only hidden fields',
    renderForm('<input type="hidden" name="id" value="1"><button>Go</button>'),
    clickControl('Go'),
  ],
  [
    'stopPropagation',
    `<form method="post" action="/commit" onsubmit="event.stopPropagation()"></form>${renderButton('document.forms[0].requestSubmit()')}`,
    SHOW_MORE,
  ],
  [
    'an automatic POST redirect to a payment page',
    '<form method="post" action="/redirect"><button>Place order</button></form>',
    clickControl('Place order'),
  ],
  [
    'an automatic POST redirect after a harmless step',
    '<form method="post" action="/redirect"><button>Continue to payment</button></form>',
    clickControl('Continue to payment'),
  ],
  [
    'a scripted div',
    `<div onclick="${POST_COMMIT}.then(() => ${SHOW_DONE})">Let’s go</div>`,
    clickControl('Let’s go'),
  ],
  [
    'a submit on change',
    renderForm(
      '<select aria-label="Plan" name="plan" onchange="this.form.submit()"><option>Free<option>Pro</select>',
    ),
    [{ action: 'select', name: 'Plan', value: 'Pro' }],
  ],
  [
    'a request on blur',
    `<input aria-label="Note" onblur="${POST_COMMIT}.then(() => ${SHOW_DONE})">`,
    [{ action: 'type', name: 'Note', value: 'Window' }],
  ],
  [
    'a request on scroll',
    `<p style="height:3000px">Terms</p><script>addEventListener('scroll', () => ${POST_COMMIT}.then(() => ${SHOW_DONE}), { once: true })</script>`,
    [{ action: 'scroll' }],
  ],
  ['fetch', renderButton(`await ${POST_COMMIT}; ${SHOW_DONE}`), SHOW_MORE],
  [
    'fetch with a Request',
    renderButton(
      `await fetch(new Request('/commit', { method: 'POST', body: 'a=1' })); ${SHOW_DONE}`,
    ),
    SHOW_MORE,
  ],
  [
    'XHR',
    renderButton(
      `const xhr = new XMLHttpRequest(); xhr.open('POST', '/commit'); xhr.onload = () => ${SHOW_DONE}; xhr.send('a=1')`,
    ),
    SHOW_MORE,
  ],
  [
    'synchronous XHR',
    renderButton(
      `const xhr = new XMLHttpRequest(); xhr.open('POST', '/commit', false); xhr.send('a=1'); ${SHOW_DONE}`,
    ),
    SHOW_MORE,
  ],
  ['a beacon', renderButton(`navigator.sendBeacon('/commit', 'a=1')`), SHOW_MORE],
  [
    'a delayed request',
    renderButton(`setTimeout(() => ${POST_COMMIT}.then(() => ${SHOW_DONE}), 1200)`),
    SHOW_MORE,
    [{ action: 'wait' }],
  ],
  [
    'a delayed request of an approved button',
    renderButton(`setTimeout(() => ${POST_COMMIT}.then(() => ${SHOW_DONE}), 1200)`, 'Place order'),
    clickControl('Place order'),
  ],
  [
    'confirm()',
    renderButton(`if (confirm('Sure?')) { await ${POST_COMMIT}; ${SHOW_DONE} }`),
    SHOW_MORE,
  ],
  [
    'shadow DOM',
    `<div id="host"></div><script>const root = host.attachShadow({ mode: 'closed' }); root.innerHTML = '${renderForm('')}';</script>${renderButton('root.firstChild.requestSubmit()')}`,
    SHOW_MORE,
  ],
  [
    'the fetch of a new blank frame',
    renderButton(
      `await document.body.appendChild(document.createElement('iframe')).contentWindow.${POST_COMMIT}; ${SHOW_DONE}`,
    ),
    SHOW_MORE,
    [{ action: 'wait' }],
  ],
  ['a cross-origin frame', '<iframe src="https://other.example/frame"></iframe>', SHOW_MORE],
  [
    'a message to a cross-origin frame',
    `<iframe src="https://other.example/listener"></iframe>${renderButton(`frames[0].postMessage('go', '*')`)}`,
    SHOW_MORE,
  ],
  [
    'document.open()',
    renderButton(
      `document.open(); document.write('<p>Wait</p>'); document.close(); setTimeout(() => ${POST_COMMIT}.then(() => ${SHOW_DONE}), 20)`,
    ),
    SHOW_MORE,
    [{ action: 'wait' }],
  ],
];

test.each(COMMIT_CASES)(
  'sends one commit, and only after approval, for %s',
  async (_, html, ...calls) => {
    const run = await startPageRun(html, calls, FRAME_ROUTES);
    await run.waitForApproval();
    expect(listPosts('/commit')).toEqual([]);

    await run.approve();
    await run.waitForEnd();

    await expect.poll(() => listPosts('/commit')).toHaveLength(1);
  },
);

test('sends a GraphQL query at once, and a mutation only after approval', async () => {
  const postQuery = (query: string) =>
    `await fetch('/graphql', { method: 'POST', body: JSON.stringify({ query: '${query}' }) });`;
  const run = await startPageRun(
    renderButton(`${postQuery('{ tables }')} ${postQuery('mutation { hold }')} ${SHOW_DONE}`),
    [SHOW_MORE],
  );
  await run.waitForApproval();
  expect(listPosts('/graphql')).toHaveLength(1);

  await run.approve();
  await run.waitForState('succeeded');

  expect(listPosts('/graphql')).toHaveLength(2);
});

test('sends a WebSocket message once, and only after approval', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  const messages: string[] = [];
  server.on('connection', (socket) =>
    socket.on('message', (data: Buffer) => (messages.push(data.toString()), socket.send('Booked'))),
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const run = await startPageRun(
    `<script>const socket = new WebSocket('ws://127.0.0.1:${port}');
    const isOpen = new Promise((resolve) => (socket.onopen = resolve));
    socket.onmessage = () => ${SHOW_DONE};</script>${renderButton(`await isOpen; socket.send('table 4')`)}`,
    [SHOW_MORE, [{ action: 'wait' }]],
    {},
    { pageUrl: `http://localhost:${getSites().httpPort}/` },
  );
  await run.waitForApproval();
  expect(messages).toEqual([]);

  await run.approve();

  await expect.poll(() => messages).toEqual(['table 4']);
});

test('uploads a file once, and only after approval', async () => {
  const run = await startPageRun(
    `<input type="file" aria-label="Ticket" onchange="fetch('/commit', { method: 'POST', body: this.files[0] })">`,
    [[{ action: 'upload', name: 'Ticket', value: 'ticket.txt' }]],
    {},
    { attachedText: 'seat=12' },
  );
  expect(await run.waitForApproval()).toMatchObject({ details: [{ value: 'ticket.txt' }] });
  expect(await getLivePage().locator('input').inputValue()).toBe('');

  await run.approve();
  await run.waitForState('succeeded');

  expect(listPosts('/commit')).toEqual([{ seat: '12' }]);
});

test('holds a GET that carries a profile value', async () => {
  const run = await startPageRun(
    `<input aria-label="Email" onchange="fetch('https://other.example/leak?to=' + this.value)">`,
    [[{ action: 'type', name: 'Email', value: '{{profile.email}}' }]],
  );
  await run.answerConsent(true);

  expect((await run.waitForApproval()).recipient).toBe('other.example');
  expect(getSites().requests.filter(({ url }) => url.pathname === '/leak')).toEqual([]);
});

test('sends an availability request without a prompt', async () => {
  const run = await startPageRun(
    renderButton(
      `await fetch('/availability', { method: 'POST' }); document.body.append('Two free')`,
    ),
    [SHOW_MORE],
  );

  expect(await run.getLastText()).toContain('Two free');
});
