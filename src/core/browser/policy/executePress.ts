import { PageError } from '../driver/PageError';
import type { Allowance } from '../requests/createRequestGate';
import { getControlKey, type ReferencedControl } from '../snapshot/createReferenceTable';
import { createRefusalResult, type ActionResult } from '../tools/ActionResult';
import { listNewControls } from '../tools/listNewControls';
import { observeEffects } from '../tools/observeEffects';
import type { RunBrowser } from '../tools/RunBrowser';
import { CHOICE_LABEL, LATER_STEP_LABEL, SELECT_LABEL } from './keywords';
import { observeOutcome } from './observeOutcome';
import type { TargetInspection } from './policyProtocol';

/** How long an approval stays open for a page that has sent nothing by the time it is idle. */
const DELAYED_REQUEST_TIMEOUT_MS = 2500;
const MAX_EXTRA_IDLE_WAIT_COUNT = 3;
const DROPDOWN_CARET = /[▾▼⌄]$/;

export interface Press {
  kind: 'click' | 'enter';
  control: ReferencedControl;
  inspection: TargetInspection;
}

/** Presses a harmless target if it is as inspected. */
export async function executePress(runBrowser: RunBrowser, press: Press): Promise<ActionResult> {
  const { label, role } = press.inspection.facts;
  const before = runBrowser.state.content ?? (await runBrowser.readPage());
  const level = LATER_STEP_LABEL.test(label) ? 'later_step' : 'harmless';
  const result = await pressTarget(runBrowser, press, level);
  const after = runBrowser.state.content;
  if (!after || result.isError || result.stopReason) return result;

  if (role === 'combobox' || DROPDOWN_CARET.test(label)) {
    // A dropdown's options often have no role, and choosing one is as harmless as opening it.
    const options = listNewControls(before, after).filter(({ name }) => name !== '');
    for (const option of options) runBrowser.state.suggestionKeys.add(getControlKey(option));
  }
  const pressedControl = after.items.find(
    (item) => item.kind === 'control' && getControlKey(item) === getControlKey(press.control),
  );
  if (role !== 'checkbox' || pressedControl?.kind !== 'control') return result;
  return pressedControl.states.includes('checked')
    ? { ...result, text: 'Done. Now checked.', summary: 'Now ticked' }
    : { ...result, text: 'Done. Now unchecked.', summary: 'Now unticked' };
}

/** The approval covers the press's requests and automatic form redirects until the page is idle. */
export function executeApprovedPress(runBrowser: RunBrowser, press: Press): Promise<ActionResult> {
  return observeOutcome(runBrowser, () => pressTarget(runBrowser, press, 'approved'));
}

async function pressTarget(
  runBrowser: RunBrowser,
  { kind, control, inspection }: Press,
  level: Allowance['level'],
): Promise<ActionResult> {
  const { documentId, elementId } = control;
  const { facts, binding } = inspection;
  const driver = runBrowser.getDriver();
  if (driver.getOrigin(documentId) === null) return createRefusalResult({ reason: 'stale' });

  const isApproved = level === 'approved';
  const mainDocumentId = driver.getMainDocumentId();
  // An approved script button may submit its form too.
  const form = facts.isSubmit || isApproved ? facts.form : null;
  if (form?.method === 'POST') await driver.session.allowNavigationOnce(form.actionUrl, 'POST');
  return runBrowser.withAllowance({ level, formUrl: form?.actionUrl }, () =>
    observeEffects(runBrowser, async () => {
      const input = { kind, elementId, binding, isApproved };
      const outcome = await driver.sendCommand('performBoundAction', input, { documentId });
      // A page that acts on `mousedown` may have sent its request before the click was refused.
      const hasSentRequest = isApproved && runBrowser.requests.getCommitReport().hasSentRequest;
      if (outcome.kind === 'refused' && !hasSentRequest) return outcome;
      const isChoice = CHOICE_LABEL.test(facts.label) || SELECT_LABEL.test(facts.label);
      if (facts.isField || facts.isSubmit || isChoice) {
        runBrowser.state.hasEnteredData = true;
      }
      await driver.waitForPageIdle(documentId);
      if (isApproved) await waitForCommit(runBrowser, documentId, mainDocumentId);
      return undefined;
    }),
  );
}

/** A page may delay its request with a timer, and a payment may outlast one wait for idle. */
async function waitForCommit(
  runBrowser: RunBrowser,
  documentId: string,
  mainDocumentId: string | null,
): Promise<void> {
  const { requests } = runBrowser;
  const driver = runBrowser.getDriver();
  const isDocumentLoaded =
    driver.getMainDocumentId() === mainDocumentId && driver.getOrigin(documentId) !== null;
  if (!requests.getCommitReport().hasSentRequest && isDocumentLoaded) {
    const input = { timeoutMs: DELAYED_REQUEST_TIMEOUT_MS };
    await driver.sendCommand('waitForRequest', input, { documentId }).catch((error: unknown) => {
      if (!(error instanceof PageError && error.kind === 'unloaded')) throw error;
    });
    await driver.waitForPageIdle(documentId);
  }
  for (let waitCount = 0; waitCount < MAX_EXTRA_IDLE_WAIT_COUNT; waitCount++) {
    if (!driver.isBusy() || !requests.getCommitReport().hasUnansweredRequest) return;
    await driver.waitForPageIdle(documentId);
  }
}
