import type { BrowserEvent } from '../Browser';
import type { PageOpener } from '../createPageOpener';
import type { DialogEvent } from '../driver/openPageDriver';
import { PageError } from '../driver/PageError';
import { checkUrl } from '../policy/checkUrl';
import { describeBrowserEvent } from './describeBrowserEvent';
import type { RunBrowser } from './RunBrowser';

const MAX_QUESTION_LENGTH = 300;

/** Loads `url` in its site's profile, replacing the session when that differs. */
export async function openUrl(
  runBrowser: RunBrowser,
  pageOpener: PageOpener,
  url: string,
): Promise<void> {
  const { context, state, requests } = runBrowser;
  const { userTexts } = await context.getConversationFacts();
  if (checkUrl(url, userTexts).kind === 'refused') {
    throw new PageError(
      'local_network',
      'url is a local-network address that the user did not name',
    );
  }
  await context.acquireBrowser();
  const previousDriver = state.driver;
  const profileId = await pageOpener.getProfileId(url);
  const isReusable = previousDriver?.profileId === profileId && !previousDriver.isClosed();
  const driver = isReusable
    ? previousDriver
    : await pageOpener.createDriver(url, {
        purpose: 'Open a page',
        runId: context.runId,
        userTexts,
        interceptor: requests,
        answerDialog: (dialog) => answerDialog(runBrowser, dialog),
        onEvent: (event) => receiveEvent(runBrowser, event),
      });
  state.driver = driver;
  state.content = null;
  state.profileUrl = url;
  state.lastTargetLabel = '';
  state.verificationPage = null;
  state.usedProfileIds.add(profileId);
  if (!isReusable) state.hasEnteredData = false;
  await context.setPage({ sessionId: driver.session.id, url });
  if (!isReusable) await previousDriver?.closePage();
  if (context.signal.aborted) return driver.closePage();
  await driver.loadUrl(url);
}

function receiveEvent({ context, state, downloads }: RunBrowser, event: BrowserEvent): void {
  if (event.kind === 'download') downloads.collectDownload(event, context);
  if (state.isUserInControl) {
    // The user must see which host receives a password. Nothing but the origin is stored.
    if (event.kind === 'navigation' && event.phase === 'committed' && state.driver) {
      const page = { sessionId: state.driver.session.id, url: new URL(event.url).origin };
      if (page.url.startsWith('http')) context.setPage(page).catch(() => undefined);
    }
    return;
  }
  if (event.kind === 'navigation_blocked' && event.isMainFrame) {
    state.hasBlockedNavigation = true;
    state.refusedInterruption ??= { details: [] };
  }
  const notice = describeBrowserEvent(event, state.isActionApproved);
  if (notice) state.notices.push(notice);
}

async function answerDialog(
  { platform, state }: RunBrowser,
  dialog: DialogEvent,
): Promise<boolean> {
  const { dialogType, message, origin } = dialog;
  if (state.isUserInControl) {
    const title = `${origin.replace(/^https?:\/\//, '')} says`;
    return platform.systemUi.showConfirmation({ title, message, confirmLabel: 'OK' });
  }
  if (dialogType !== 'confirm') return dialogType === 'alert';
  if (state.isActionApproved) return true;
  const question = { label: 'Says yes to', value: message.slice(0, MAX_QUESTION_LENGTH) };
  state.refusedInterruption = { details: [question] };
  return false;
}
