import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import type { BrowserEvent } from '../../src/core/browser/Browser';
import { createFakeFileStorage } from '../fakes/createFakeFileStorage';
import { startDemoSites, type DemoSites } from '../sites/startDemoSites';
import { launchChromiumBrowser, type ChromiumBrowser } from './launchChromiumBrowser';

const ECHO_SCRIPT = `
  const documentId = String(Math.random());
  agentChannel.onmessage = ({ data }) => agentChannel.postMessage(JSON.stringify({ documentId, data }));
  agentChannel.postMessage(JSON.stringify({ documentId }));`;
const FORM_HTML =
  '<form method="post" action="/submit"><input name="a" value="1"><button>Send</button></form>';
const POPUP_FORM_HTML = FORM_HTML.replace('<form', '<form target="_blank"');

const fileStorage = createFakeFileStorage();
let demoSites: DemoSites;
let browser: ChromiumBrowser;

beforeAll(async () => {
  demoSites = await startDemoSites();
  browser = await launchChromiumBrowser({ demoSites, fileStorage });
});

afterAll(async () => {
  await browser.close();
  await demoSites.close();
});

function registerPage(html: string, headers = {}) {
  const host = `${randomUUID()}.example`;
  demoSites.registerSite({ host, handleRequest: () => ({ body: html, headers }) });
  return `https://${host}`;
}

function listPostBodies(origin: string) {
  return demoSites.requests
    .filter(({ url, method }) => url.origin === origin && method === 'POST')
    .map(({ body }) => body);
}

async function startSession(url: string, profileId: string = randomUUID()) {
  const events: BrowserEvent[] = [];
  const session = await browser.createSession({
    profileId,
    isolatedWorldScript: ECHO_SCRIPT,
    mainWorldScript: '',
    onEvent: (event) => events.push(event),
  });
  const waitForEvent = (expected: object) =>
    vi.waitFor(() => expect(events).toContainEqual(expect.objectContaining(expected)), 15_000);
  await session.loadUrl(url);
  return { ...browser.sessions.get(session.id)!, events, waitForEvent };
}

async function openPage(url: string, profileId?: string) {
  const openedSession = await startSession(url, profileId);
  await openedSession.waitForEvent({ phase: 'finished' });
  return openedSession;
}

test('reports the phases of a navigation in order', async () => {
  const { events } = await openPage('https://html.duckduckgo.com/html/?q=osteria');

  const phases = events.flatMap((event) => (event.kind === 'navigation' ? [event.phase] : []));
  expect(phases).toEqual(['started', 'committed', 'finished']);
});

test('exchanges messages with a cross-origin frame', async () => {
  const frameOrigin = registerPage('Frame');
  const { session, events, waitForEvent } = await openPage(
    registerPage(`<iframe src="${frameOrigin}"></iframe>`),
  );
  const { documentId } = events
    .filter((event) => event.kind === 'message')
    .find(({ origin }) => origin === frameOrigin)!;

  await session.postMessage(documentId, 'ping');

  await waitForEvent({ isMainFrame: false, payload: JSON.stringify({ documentId, data: 'ping' }) });
});

test('hides the channel from the page', async () => {
  const { page } = await openPage(registerPage('Page'));

  expect(await page.evaluate('typeof agentChannel + typeof postAgentMessage')).toBe(
    'undefinedundefined',
  );
});

test.each([
  ['form', FORM_HTML],
  ['new-window form', POPUP_FORM_HTML],
])('drops the POST of a %s and stays on the page', async (_name, html) => {
  const origin = registerPage(html);
  const { page, waitForEvent } = await openPage(origin);

  await page.evaluate('document.forms[0].submit()');

  await waitForEvent({ kind: 'navigation_blocked', method: 'POST' });
  expect(listPostBodies(origin)).toEqual([]);
  expect(page.url()).toBe(`${origin}/`);
});

test.each([
  ['form', FORM_HTML],
  ['new-window form', POPUP_FORM_HTML],
])('sends the permitted POST of a %s', async (_name, html) => {
  const origin = registerPage(html);
  const { session, page, waitForEvent } = await openPage(origin);

  await session.allowNavigationOnce(`${origin}/submit`, 'POST');
  await page.evaluate('document.forms[0].submit()');

  await waitForEvent({ phase: 'finished', url: `${origin}/submit` });
  expect(listPostBodies(origin)).toEqual(['a=1']);
});

test('reports a failure for a host that is not a demo host', async () => {
  const { waitForEvent } = await startSession('https://unregistered.invalid/');

  await waitForEvent({ phase: 'failed', errorMessage: 'net::ERR_NAME_NOT_RESOLVED' });
});

test('keeps storage within one profile after its session closes', async () => {
  const [origin, profileId] = [registerPage('Page'), randomUUID()];
  const { page, session } = await openPage(origin, profileId);
  await page.evaluate('document.cookie = "a=1"');

  await session.closeSession();

  expect(await (await openPage(origin, profileId)).page.evaluate('document.cookie')).toBe('a=1');
  expect(await (await openPage(origin)).page.evaluate('document.cookie')).toBe('');
});

test('deletes the cookies and storage of a domain', async () => {
  const [origin, profileId] = [registerPage('Page'), randomUUID()];
  const { page } = await openPage(origin, profileId);
  await page.evaluate('document.cookie = "a=1"; localStorage.a = 1');

  await browser.deleteSiteData(profileId, new URL(origin).host);

  await page.reload();
  expect(await page.evaluate('[document.cookie, localStorage.length]')).toEqual(['', 0]);
});

test('passes the result of a dialog to the page', async () => {
  const { session, page, events, waitForEvent } = await openPage(registerPage('Page'));
  const result = page.evaluate('confirm("Sure?")');
  await waitForEvent({ kind: 'dialog', message: 'Sure?' });

  await session.resolveDialog(events.find((event) => event.kind === 'dialog')!.dialogId, true);

  expect(await result).toBe(true);
});

test('stores a download', async () => {
  const headers = {
    'content-type': 'text/csv',
    'content-disposition': 'attachment; filename=a.csv',
  };
  const { events, waitForEvent } = await startSession(registerPage('a,b', headers));

  await waitForEvent({ kind: 'download', fileName: 'a.csv', mediaType: 'text/csv' });

  expect(
    await fileStorage.getSizeBytes(events.find((event) => event.kind === 'download')!.path),
  ).toBe(3);
});

test('reports a terminated process', async () => {
  const { terminateProcess, waitForEvent } = await openPage(registerPage('Page'));

  terminateProcess();

  await waitForEvent({ kind: 'process_terminated' });
});
