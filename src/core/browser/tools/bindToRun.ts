import { PageError } from '../driver/PageError';
import { confirmAfterVerification } from '../policy/observeOutcome';
import { isSignInField } from '../policy/pageSigns';
import type { RunBrowser } from './RunBrowser';

/** Ties the browser to its run's manual control, Stop and end. */
export function bindToRun(runBrowser: RunBrowser): void {
  const { context, state, sites } = runBrowser;
  let hadSignInForm = false;

  context.addManualControlListener(async (isUserInControl) => {
    if (isUserInControl) {
      // A page with a held request would retry it as soon as the hooks are lifted.
      if (runBrowser.requests.listHeldRequests().length > 0) await runBrowser.reopenPage();
      hadSignInForm = (await hasSignInForm(runBrowser)) === true;
      return setUserInControl(runBrowser, true);
    }
    // The user's last tap may still be loading, and its requests are the user's own.
    await state.driver?.waitForPageIdle().catch(ignorePageError);
    await setUserInControl(runBrowser, false);
    await confirmAfterVerification(runBrowser).catch(ignorePageError);
    if (hadSignInForm && (await hasSignInForm(runBrowser)) === false) {
      await sites.updateSite(state.profileUrl, { isSignedIn: true });
    }
  });
  // Closing rejects the command in flight, so Stop is immediate. The cleanup reports a failure.
  context.signal.addEventListener('abort', () => {
    state.driver?.closePage().catch(() => undefined);
  });
  context.addCleanup(async () => {
    if (!state.driver) return;
    const url = state.driver.getUrl();
    try {
      await state.driver.closePage();
    } finally {
      for (const profileId of state.usedProfileIds) await sites.eraseProtectedData(profileId);
    }
    await context.setPage(url ? { sessionId: null, url: new URL(url).origin } : null);
  });
}

async function setUserInControl(
  { state, requests }: RunBrowser,
  isUserInControl: boolean,
): Promise<void> {
  state.isUserInControl = isUserInControl;
  state.hasUserOperatedPage = true;
  state.content = null;
  requests.setUserInControl(isUserInControl);
  if (!state.driver || state.driver.isClosed()) return;
  await state.driver.session.setNavigationPolicy(isUserInControl ? 'unrestricted' : 'get_only');
}

/** Returns undefined when the page cannot be read. */
async function hasSignInForm({ state }: RunBrowser): Promise<boolean | undefined> {
  return (await state.driver?.readPage().catch(ignorePageError))?.items.some(isSignInField);
}

/** The next tool call reports a page that has failed. */
function ignorePageError(error: unknown): undefined {
  if (error instanceof PageError) return undefined;
  throw error;
}
