import { PageError } from '../driver/PageError';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import { createRefusalResult, type ActionResult } from '../tools/ActionResult';
import { observeEffects } from '../tools/observeEffects';
import type { RunBrowser } from '../tools/RunBrowser';
import { CHOICE_LABEL } from './keywords';
import type { TargetInspection } from './policyProtocol';
import { readConfirmationText } from './readConfirmationText';
import { saveScreenshot } from './saveScreenshot';

export interface Press {
  kind: 'click' | 'enter';
  control: ReferencedControl;
  inspection: TargetInspection;
}

/** Presses the target if it is as inspected. Its form's POST is permitted until the page is idle. */
export async function executePress(runBrowser: RunBrowser, press: Press): Promise<ActionResult> {
  const { kind, control, inspection } = press;
  const { documentId, elementId } = control;
  const { facts, binding } = inspection;
  const driver = runBrowser.getDriver();
  if (driver.getOrigin(documentId) === null) return createRefusalResult({ reason: 'stale' });

  // An approved script button may submit its form too.
  const canSubmit = facts.isSubmit || runBrowser.state.isActionApproved;
  if (canSubmit && facts.form?.method === 'POST') {
    await driver.session.allowNavigationOnce(facts.form.actionUrl, 'POST');
  }
  try {
    return await observeEffects(runBrowser, async () => {
      const input = { kind, elementId, binding };
      const outcome = await driver.sendCommand('performBoundAction', input, { documentId });
      if (outcome.kind === 'refused') return outcome;
      if (facts.isField || facts.isSubmit || CHOICE_LABEL.test(facts.label)) {
        runBrowser.state.hasEnteredData = true;
      }
      await driver.waitForPageIdle(documentId);
      return undefined;
    });
  } finally {
    if (!driver.isClosed()) await driver.session.setNavigationPolicy('get_only');
  }
}

/** The outcome is `executed` only when the page showed something new afterwards. */
export async function executeApprovedPress(
  runBrowser: RunBrowser,
  press: Press,
): Promise<ActionResult> {
  const { state } = runBrowser;
  const driver = runBrowser.getDriver();
  const before = await driver.readPage();
  state.isActionApproved = true;
  state.hasBlockedNavigation = false;
  try {
    const result = await executePress(runBrowser, press);
    if (result.isRefused) return { ...result, approvalOutcome: { kind: 'invalidated' } };

    const after = await driver.readPage();
    if (state.hasBlockedNavigation || JSON.stringify(before) === JSON.stringify(after)) {
      return createUnknownOutcome('The page showed no confirmation');
    }
    const text = readConfirmationText(before, after);
    if (text === null) return { ...result, isLast: true, approvalOutcome: { kind: 'executed' } };
    // The confirmation has been read, so a failed screenshot must not make the outcome unknown.
    const screenshotPath = (await saveScreenshot(runBrowser).catch(() => null))?.screenshotPath;
    const confirmation = { text, ...(screenshotPath && { screenshotPath }) };
    return { ...result, isLast: true, approvalOutcome: { kind: 'executed', confirmation } };
  } catch (error) {
    if (error instanceof PageError) return createUnknownOutcome(error.userMessage);
    throw error;
  } finally {
    state.isActionApproved = false;
  }
}

function createUnknownOutcome(summary: string): ActionResult {
  return {
    text: `The outcome is unknown. ${summary}. Do not repeat the action; tell the user to check the site.`,
    summary,
    isError: true,
    approvalOutcome: { kind: 'outcome_unknown' },
  };
}
