import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import {
  launchChromiumBrowser,
  type ChromiumBrowser,
} from '../../../dev/browser/launchChromiumBrowser';
import { createFakeFileStorage } from '../../../dev/fakes/createFakeFileStorage';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import { createScriptedReply } from '../../../dev/model/createScriptedReply';
import { readScriptedPage } from '../../../dev/model/readScriptedPage';
import { buildText, buildToolCall, type ReplyPart } from '../../../dev/model/replyBuilders';
import type { Script } from '../../../dev/model/Scenario';
import type { SiteRequest, SiteResponse } from '../../../dev/sites/DemoSite';
import { startDemoSites, type DemoSites } from '../../../dev/sites/startDemoSites';
import type { Browser } from '../../../src/core/browser/Browser';
import type { ModelRequest } from '../../../src/core/models/ModelClient';
import { EMPTY_USER_PROFILE, userProfileSetting } from '../../../src/core/profile/UserProfile';
import type { Attachment } from '../../../src/core/chats/Message';
import { isRunActive, type RunState } from '../../../src/core/runs/Run';
import { connectTestProvider, createTestServices } from '../../support/createTestServices';
import { waitForRun, waitForRunState } from '../../support/waitForRun';
import { launchWebKitBrowser, type WebKitBrowser } from '../../webkit/launchWebKitBrowser';

export const TEST_PROFILE = {
  ...EMPTY_USER_PROFILE,
  firstName: 'Sam',
  lastName: 'Taylor',
  email: 'sam@example.com',
  phone: '555 0142',
};

const PAGE_URL = 'https://fixture.example/';
const IS_WEBKIT = process.env.BROWSER_ENGINE === 'webkit';
/** WebKit's fixtures are on loopback, which opens only when the user names it. */
const NAMED_HOSTS = IS_WEBKIT ? '127.0.0.1 localhost' : '';

/** An action on the control with the accessible name `name`. */
export interface NamedAction {
  action: string;
  name?: string;
  value?: string;
  final?: boolean;
}

/** The actions of one `act_on_page` call, or any other tool call. */
export type Call = NamedAction[] | ReplyPart;
type Routes = Record<string, (request: SiteRequest) => SiteResponse | Promise<SiteResponse>>;

interface PageRunOptions {
  /** A URL that the user names, instead of the fixture's. */
  pageUrl?: string;
  /** The content of the attachment `ticket.txt`. The user then names the fixture's URL. */
  attachedText?: string;
}

function createCallScript(calls: Call[]): Script {
  return ({ messages }) => {
    const results = messages
      .flatMap(({ parts }) => parts)
      .flatMap((part) => (part.kind === 'tool_result' ? [{ resultText: part.text }] : []));
    const call = calls[results.length] ?? buildText('Finished.');
    if (!Array.isArray(call)) return [call];
    const { controls } = readScriptedPage(results);
    const actions = call.map(({ name, ...action }) => ({
      ...action,
      ref: controls.find((control) => control.name === name)?.ref,
    }));
    return [buildToolCall('act_on_page', { actions })];
  };
}

function prependScript(browser: Browser, script: string): Browser {
  return {
    ...browser,
    createSession: (options) =>
      browser.createSession({
        ...options,
        mainWorldScript: script + options.mainWorldScript,
        isolatedWorldScript: script + options.isolatedWorldScript,
      }),
  };
}

/** Starts the demo sites and Chromium, or WebKit under `test:webkit`, for one test file. */
export function setUpBrowserHarness({ preludeScript = '' } = {}) {
  let sites: DemoSites;
  let browser: ChromiumBrowser | WebKitBrowser;
  let firstRequestIndex = 0;
  const fileStorage = createFakeFileStorage();
  beforeAll(async () => {
    sites = await startDemoSites();
    browser = IS_WEBKIT
      ? await launchWebKitBrowser({ demoSites: sites })
      : await launchChromiumBrowser({ demoSites: sites, fileStorage });
  });
  beforeEach(() => void (firstRequestIndex = sites.requests.length));
  afterAll(async () => {
    await browser.close();
    await sites.close();
  });

  function getBrowser(): ChromiumBrowser {
    if ('sessions' in browser) return browser;
    throw new Error('getBrowser requires Chromium, but BROWSER_ENGINE is webkit');
  }

  async function createApp(script: Script = createScriptedReply) {
    const requests: ModelRequest[] = [];
    const fetch = createScriptedProviderFetch({
      script: (request) => (requests.push(request), script(request)),
    });
    const services = await createTestServices({
      browser: prependScript(browser, preludeScript),
      fetch,
      fileStorage,
    });
    onTestFinished(() => services.closeServices());
    await connectTestProvider(services);
    await services.settings.setSetting(userProfileSetting, TEST_PROFILE);
    return { services, requests };
  }

  async function startRun(
    app: Awaited<ReturnType<typeof createApp>>,
    text: string,
    attachments: Attachment[] = [],
  ) {
    const { runs, chats } = app.services;
    const chat = await chats.createChat();
    const sent = await runs.sendMessage(chat.id, { text, attachments });
    if (sent.kind !== 'started') throw new Error(`sendMessage returned ${sent.kind}`);
    const { runId } = sent;
    const waitForState = (state: RunState) => waitForRunState(runs, runId, state);
    const waitForApproval = async () => (await waitForState('awaiting_approval')).approvals.at(-1)!;
    const listParts = async () => (await chats.listMessages(chat.id)).flatMap(({ parts }) => parts);
    return {
      ...app,
      runId,
      waitForState,
      waitForApproval,
      waitForEnd: () => waitForRun(runs, runId, (run) => !isRunActive(run)),
      listParts,
      approve: async () => runs.approveAction(runId, (await waitForApproval()).id),
      decline: async () => runs.declineAction(runId, (await waitForApproval()).id),
      async answerConsent(isGranted: boolean) {
        await waitForState('awaiting_consent');
        await runs.answerConsent(runId, isGranted);
      },
      /** Waits for the run to succeed and returns the text of its last part of this kind. */
      async getLastText(kind: 'tool_result' | 'text' = 'tool_result') {
        await waitForState('succeeded');
        const parts = await listParts();
        return parts.flatMap((part) => (part.kind === kind ? [part.text] : [])).at(-1) ?? '';
      },
    };
  }

  /** Serves `html`, and starts a run that opens it and then makes `calls`. */
  async function startPageRun(
    html: string,
    calls: Call[] = [],
    routes: Routes = {},
    { pageUrl, attachedText }: PageRunOptions = {},
  ) {
    const body = `<!doctype html><meta name="viewport" content="width=device-width"><title>Fixture</title><body>${html}`;
    for (const host of ['fixture.example', 'other.example', 'localhost']) {
      sites.registerSite({
        host,
        handleRequest: (request) =>
          routes[request.url.pathname]?.(request) ??
          (request.url.pathname === '/'
            ? { body }
            : { body: '<title>Result</title><h1>Received</h1>' }),
      });
    }
    const script = createCallScript([
      buildToolCall('open_page', { url: pageUrl ?? PAGE_URL }),
      ...calls,
    ]);
    const app = await createApp(script);
    if (attachedText === undefined) return startRun(app, `Do it ${pageUrl ?? NAMED_HOSTS}`);
    const bytes = new TextEncoder().encode(attachedText);
    const file = {
      id: 'ticket',
      name: 'ticket.txt',
      path: 'attachments/ticket.txt',
      mediaType: 'text/plain',
    };
    await app.services.platform.fileStorage.writeBytes(file.path, bytes);
    return startRun(app, `Do it on ${PAGE_URL}`, [
      { ...file, sizeBytes: bytes.length, text: attachedText },
    ]);
  }

  return {
    createApp,
    startRun,
    startPageRun,
    getBrowser,
    getSites: () => sites,
    getLivePage: () => [...getBrowser().sessions.values()].at(-1)!.page,
    /** Returns the form bodies that the sites received by POST at `path` during this test. */
    listPosts: (path: string) =>
      sites.requests
        .slice(firstRequestIndex)
        .filter(({ method, url }) => method === 'POST' && url.pathname === path)
        .map(({ body }) => Object.fromEntries(new URLSearchParams(body))),
    getLastResult: async (...parameters: Parameters<typeof startPageRun>) =>
      (await startPageRun(...parameters)).getLastText(),
  };
}
