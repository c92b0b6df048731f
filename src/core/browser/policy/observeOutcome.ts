import type { Confirmation } from '../../approvals/Approval';
import type { PageContent } from '../driver/PageDriver';
import { PageError } from '../driver/PageError';
import type { ActionResult } from '../tools/ActionResult';
import type { RunBrowser } from '../tools/RunBrowser';
import { maskSecrets } from './maskSecrets';
import { readConfirmationText } from './readConfirmationText';
import { saveScreenshot } from './saveScreenshot';

/**
 * Performs an approved action and adds its outcome. After a state-changing request, that is
 * `executed` only when the page showed something new and had no reason to misreport: no retry and
 * no unanswered request. Without such a request there is nothing to confirm.
 */
export async function observeOutcome(
  runBrowser: RunBrowser,
  performAction: () => Promise<ActionResult>,
): Promise<ActionResult> {
  const { state, requests } = runBrowser;
  const before = await runBrowser.readPage();
  state.hasBlockedNavigation = false;
  try {
    const result = await performAction();
    if (result.isRefused) return { ...result, approvalOutcome: { kind: 'invalidated' } };

    const after = await runBrowser.readPage();
    if (isOutcomeUnknown(runBrowser, before, after)) {
      return createUnknownOutcome('The page showed no confirmation');
    }
    state.verificationPage = hasEmptySecretField(after) ? after : null;
    if (!requests.getCommitReport().hasSentRequest) {
      return { ...result, approvalOutcome: { kind: 'executed' } };
    }
    const isFinished = !state.verificationPage && requests.listHeldRequests().length === 0;
    const confirmation = isFinished ? await readConfirmation(runBrowser, before, after) : null;
    const approvalOutcome = { kind: 'executed' as const, ...(confirmation && { confirmation }) };
    const stopReason = 'an approved request was sent; read its result first';
    return { ...result, stopReason, approvalOutcome };
  } catch (error) {
    if (error instanceof PageError) return createUnknownOutcome(error.userMessage);
    throw error;
  }
}

/** After the user has entered the code that an approved action asked for, stores what followed. */
export async function confirmAfterVerification(runBrowser: RunBrowser): Promise<void> {
  const { state, context } = runBrowser;
  if (!state.verificationPage) return;
  const after = await runBrowser.readPage();
  if (hasEmptySecretField(after)) return;
  const confirmation = await readConfirmation(runBrowser, state.verificationPage, after);
  state.verificationPage = null;
  if (confirmation) await context.setConfirmation(confirmation);
}

async function readConfirmation(
  runBrowser: RunBrowser,
  before: PageContent,
  after: PageContent,
): Promise<Confirmation | null> {
  const text = readConfirmationText(before, after);
  if (text === null) return null;
  // The confirmation has been read, so a failed screenshot must not make the outcome unknown.
  const screenshotPath = (await saveScreenshot(runBrowser).catch(() => null))?.screenshotPath;
  return { text: maskSecrets(text), ...(screenshotPath && { screenshotPath }) };
}

function isOutcomeUnknown(
  { state, requests }: RunBrowser,
  before: PageContent,
  after: PageContent,
): boolean {
  const { hasSentRequest, hasSuppressedRetry, hasUnansweredRequest } = requests.getCommitReport();
  if (state.hasBlockedNavigation || hasSuppressedRetry) return true;
  if (!hasSentRequest || before.documentId !== after.documentId) return false;
  if (hasUnansweredRequest) return true;
  const isUnchanged = JSON.stringify(before) === JSON.stringify(after);
  return isUnchanged && requests.listHeldRequests().length === 0;
}

/** A page that asks for a code or a card is a further step and not a confirmation. */
function hasEmptySecretField({ items }: PageContent): boolean {
  return items.some(
    (item) =>
      item.kind === 'control' && item.secretKind !== 'sign_in' && item.states.includes('secret'),
  );
}

function createUnknownOutcome(summary: string): ActionResult {
  return {
    text: `The outcome is unknown. ${summary}. Do not repeat the action; tell the user to check the site.`,
    summary,
    isError: true,
    approvalOutcome: { kind: 'outcome_unknown' },
  };
}
