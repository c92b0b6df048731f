import type { AuditLog } from '../../audit/AuditLog';
import { userProfileSetting } from '../../profile/UserProfile';
import type { Platform } from '../../services/Platform';
import type { SettingsService } from '../../settings/SettingsService';
import { delimitUntrustedText } from '../../tools/delimitUntrustedText';
import type { ToolContext } from '../../tools/Tool';
import type { PageOpener } from '../createPageOpener';
import type { DialogEvent } from '../driver/openPageDriver';
import type { PageDriver } from '../driver/PageDriver';
import { hasProfileConsent } from '../policy/profileConsent';
import { listProfilePatterns, maskProfileValues } from '../policy/profilePlaceholders';
import { createSnapshotWriter } from '../snapshot/createSnapshotWriter';
import { describeBrowserEvent } from './describeBrowserEvent';
import type { RunBrowser, RunBrowserState } from './RunBrowser';

export interface RunBrowserDependencies {
  downloads: RunBrowser['downloads'];
  platform: Platform;
  settings: SettingsService;
  auditLog: AuditLog;
  pageOpener: PageOpener;
}

const MAX_NOTICE_COUNT = 5;

export function createRunBrowser(
  { downloads, platform, settings, auditLog, pageOpener }: RunBrowserDependencies,
  context: ToolContext,
): RunBrowser {
  const state = createInitialState();
  const profileRecipients = new Set<string>();

  async function hasSiteReceivedProfile(): Promise<boolean> {
    const url = state.driver?.getUrl();
    return profileRecipients.size > 0 || (url ? await hasProfileConsent(settings, url) : false);
  }

  const runBrowser: RunBrowser = {
    downloads,
    platform,
    settings,
    context,
    state,
    snapshots: createSnapshotWriter(),
    getDriver() {
      if (!state.driver?.getUrl()) throw new Error('No page is open. Call open_page first.');
      return state.driver;
    },
    openUrl: (url) => openUrl(runBrowser, pageOpener, url),
    async readPage() {
      const driver = runBrowser.getDriver();
      const previousUrl = state.content?.url;
      state.content = await driver.readPage();
      const { url } = state.content;
      if (url !== state.visitedUrls.at(-1)) state.visitedUrls.push(url);
      if (url !== previousUrl) await context.setPage({ sessionId: driver.session.id, url });
      return state.content;
    },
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
      const text = [...state.notices.splice(0).slice(-MAX_NOTICE_COUNT), pageText].join('\n');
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
    renamedElementKey: null,
    hasEnteredData: false,
    hasBlockedNavigation: false,
    isActionApproved: false,
    isUserInControl: false,
  };
}

function bindToRun({ context, state }: RunBrowser): void {
  context.addManualControlListener(async (isUserInControl) => {
    state.isUserInControl = isUserInControl;
    state.content = null;
    if (!state.driver || state.driver.isClosed()) return;
    await state.driver.session.setNavigationPolicy(isUserInControl ? 'unrestricted' : 'get_only');
  });
  // Closing rejects the command in flight, so Stop is immediate. The cleanup reports a failure.
  context.signal.addEventListener('abort', () => {
    state.driver?.closePage().catch(() => undefined);
  });
  context.addCleanup(async () => {
    if (!state.driver) return;
    const url = state.driver.getUrl();
    await state.driver.closePage();
    await context.setPage(url ? { sessionId: null, url } : null);
  });
}

async function openUrl(runBrowser: RunBrowser, pageOpener: PageOpener, url: string): Promise<void> {
  const { context, state } = runBrowser;
  await context.acquireBrowser();
  const previousDriver = state.driver;
  const profileId = await pageOpener.getProfileId(url);
  const isReusable = previousDriver?.profileId === profileId && !previousDriver.isClosed();
  const driver = isReusable ? previousDriver : await createDriver(runBrowser, pageOpener, url);
  state.driver = driver;
  state.content = null;
  if (!isReusable) state.hasEnteredData = false;
  await context.setPage({ sessionId: driver.session.id, url });
  if (!isReusable) await previousDriver?.closePage();
  if (context.signal.aborted) return driver.closePage();
  await driver.loadUrl(url);
}

function createDriver(
  runBrowser: RunBrowser,
  pageOpener: PageOpener,
  url: string,
): Promise<PageDriver> {
  const { context, state } = runBrowser;
  return pageOpener.createDriver(url, {
    purpose: 'Open a page',
    runId: context.runId,
    answerDialog: (dialog) => answerDialog(runBrowser, dialog),
    onEvent(event) {
      if (event.kind === 'download') runBrowser.downloads.collectDownload(event, context);
      if (state.isUserInControl) return;
      if (event.kind === 'navigation_blocked' && event.isMainFrame)
        state.hasBlockedNavigation = true;
      const notice = describeBrowserEvent(event, state.isActionApproved);
      if (notice) state.notices.push(notice);
    },
  });
}

async function answerDialog(
  { platform, state }: RunBrowser,
  dialog: DialogEvent,
): Promise<boolean> {
  if (!state.isUserInControl) {
    return (
      dialog.dialogType === 'alert' || (dialog.dialogType === 'confirm' && state.isActionApproved)
    );
  }
  const title = `${dialog.origin.replace(/^https?:\/\//, '')} says`;
  return platform.systemUi.showConfirmation({ title, message: dialog.message, confirmLabel: 'OK' });
}
