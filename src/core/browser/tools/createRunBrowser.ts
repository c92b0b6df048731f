import type { AuditLog } from '../../audit/AuditLog';
import { userProfileSetting } from '../../profile/UserProfile';
import type { SettingsService } from '../../settings/SettingsService';
import { delimitUntrustedText } from '../../tools/delimitUntrustedText';
import type { ToolContext } from '../../tools/Tool';
import type { PageOpener } from '../createPageOpener';
import { guardProtectedPage } from '../policy/guardProtectedPage';
import { maskSecrets } from '../policy/maskSecrets';
import { listProfilePatterns, maskProfileValues } from '../policy/profilePlaceholders';
import { createRequestGate, type Allowance, type RequestGate } from '../requests/createRequestGate';
import { createSnapshotWriter } from '../snapshot/createSnapshotWriter';
import { bindToRun } from './bindToRun';
import { openUrl } from './openUrl';
import type { RunBrowser, RunBrowserState } from './RunBrowser';

export interface RunBrowserDependencies extends Pick<
  RunBrowser,
  'downloads' | 'files' | 'platform' | 'sites'
> {
  settings: SettingsService;
  auditLog: AuditLog;
  pageOpener: PageOpener;
}

const MAX_NOTICE_COUNT = 5;
const HELD_REQUEST_NOTICE = 'A request of the page needs approval. The wait action asks the user.';

export function createRunBrowser(
  { settings, auditLog, pageOpener, ...services }: RunBrowserDependencies,
  context: ToolContext,
): RunBrowser {
  const state = createInitialState();
  const profileRecipients = new Set<string>();

  async function hasSiteReceivedProfile(): Promise<boolean> {
    const url = state.driver?.getUrl();
    const site = url ? await services.sites.findSite(url) : null;
    return profileRecipients.size > 0 || site?.hasProfileConsent === true;
  }

  const runBrowser: RunBrowser = {
    ...services,
    context,
    state,
    snapshots: createSnapshotWriter(),
    requests: createRunRequestGate(state),
    getDriver() {
      if (!state.driver?.getUrl()) throw new Error('No page is open. Call open_page first.');
      return state.driver;
    },
    getSiteOrigin(documentId) {
      const driver = runBrowser.getDriver();
      const origin = driver.getOrigin(documentId);
      return origin?.startsWith('http') ? origin : new URL(driver.getUrl()).origin;
    },
    openUrl: (url) => openUrl(runBrowser, pageOpener, url),
    async reopenPage() {
      const driver = runBrowser.getDriver();
      await driver.closePage();
      await runBrowser.openUrl(driver.getUrl());
    },
    readPage: () => readPage(runBrowser),
    readPageForModel: async () =>
      guardProtectedPage(runBrowser, state.content ?? (await runBrowser.readPage())),
    withAllowance: (allowance, performAction) =>
      withAllowance(runBrowser, allowance, performAction),
    getProfile: () => settings.getSetting(userProfileSetting),
    async recordProfileUse(origin) {
      const recipient = new URL(origin).hostname;
      if (profileRecipients.has(recipient)) return;
      profileRecipients.add(recipient);
      const event = { recipient, purpose: 'Fill in a form', dataKinds: ['Your details'] };
      await auditLog.recordEvent({ recipientKind: 'site', runId: context.runId, ...event });
    },
    listPrivatePatterns: async () =>
      listProfilePatterns(await runBrowser.getProfile(), await hasSiteReceivedProfile()),
    async formatForModel(pageText) {
      const notices = state.notices.splice(0).slice(-MAX_NOTICE_COUNT);
      if (runBrowser.requests.listHeldRequests().length > 0) notices.push(HELD_REQUEST_NOTICE);
      const text = maskSecrets([...notices, pageText].join('\n'));
      const profile = await runBrowser.getProfile();
      return delimitUntrustedText(maskProfileValues(text, profile, await hasSiteReceivedProfile()));
    },
  };
  bindToRun(runBrowser);
  return runBrowser;
}

function createInitialState(): RunBrowserState {
  return {
    driver: null,
    content: null,
    notices: [],
    visitedUrls: [],
    searchResultUrls: new Set(),
    profileUrl: '',
    usedProfileIds: new Set(),
    handedOverDomains: new Set(),
    renamedElementKey: null,
    lastTargetLabel: '',
    refusedInterruption: null,
    verificationPage: null,
    suggestionKeys: new Set(),
    hasEnteredData: false,
    hasBlockedNavigation: false,
    hasUserOperatedPage: false,
    isActionApproved: false,
    isUserInControl: false,
  };
}

function createRunRequestGate(state: RunBrowserState): RequestGate {
  return createRequestGate({
    getDriver: () => (state.driver?.isClosed() ? null : state.driver),
    onRequestStopped({ kind }) {
      if (kind !== 'synchronous_xhr') return;
      state.refusedInterruption ??= { details: [] };
      state.notices.push('Blocked a request of the page that was not approved.');
    },
  });
}

async function readPage({
  context,
  state,
  getDriver,
}: RunBrowser): ReturnType<RunBrowser['readPage']> {
  const driver = getDriver();
  const previousUrl = state.content?.url;
  const content = await driver.readPage();
  const { url } = content;
  state.content = content;
  if (url !== state.visitedUrls.at(-1)) state.visitedUrls.push(url);
  if (url !== previousUrl) {
    await context.setPage({ sessionId: driver.session.id, url: maskSecrets(url) });
  }
  return content;
}

async function withAllowance<Result>(
  { state, requests, getProfile }: RunBrowser,
  allowance: Allowance,
  performAction: () => Promise<Result>,
): Promise<Result> {
  requests.startAction(allowance, listProfilePatterns(await getProfile(), false));
  state.isActionApproved = allowance.level === 'approved';
  try {
    return await performAction();
  } finally {
    state.isActionApproved = false;
    requests.endAction();
    // Clears the navigation permits that the action did not use.
    if (state.driver?.isClosed() === false) {
      await state.driver.session.setNavigationPolicy('get_only');
    }
  }
}
