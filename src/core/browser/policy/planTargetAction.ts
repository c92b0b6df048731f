import type { Authorization, ManualControlRequest } from '../../approvals/Authorization';
import type { ToolAction } from '../../tools/Tool';
import { getSiteDomain } from '../getSiteDomain';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import { createRefusalResult, type ActionResult } from '../tools/ActionResult';
import { describeFillStep, describePressStep, describeStep } from '../tools/describeStep';
import { executeFill } from '../tools/executeFill';
import { observeEffects } from '../tools/observeEffects';
import { refuseRenamedTarget } from '../tools/refuseRenamedTarget';
import type { RunBrowser } from '../tools/RunBrowser';
import { checkUrl } from './checkUrl';
import { classifyAction, type ActionFacts } from './classifyAction';
import { createApprovalRequest } from './createApprovalRequest';
import { executeApprovedPress, executePress } from './executePress';
import type { TargetInspection } from './policyProtocol';
import { authorizeProfileUse } from './profileConsent';
import { substitutePlaceholders } from './profilePlaceholders';
import { saveScreenshot } from './saveScreenshot';

export interface TargetAction {
  kind: ActionFacts['kind'];
  control: ReferencedControl;
  value: string;
  isMarkedFinal: boolean;
}

type Plan = ToolAction<ActionResult>;

/** Reads the target from the page and decides what the user must do before the action. */
export async function planTargetAction(
  runBrowser: RunBrowser,
  action: TargetAction,
): Promise<Plan> {
  const { kind, control, isMarkedFinal } = action;
  const { documentId, elementId } = control;
  const driver = runBrowser.getDriver();
  const origin = driver.getOrigin(documentId);
  if (origin === null) return planFailure(action, createRefusalResult({ reason: 'stale' }));

  const input = { elementId, isEnterKey: kind === 'enter' };
  const inspection = await driver.sendCommand('inspectTarget', input, { documentId });
  if (inspection.kind === 'refused') return planFailure(action, createRefusalResult(inspection));

  const refusal =
    kind === 'click' && refuseRenamedTarget(runBrowser, control, inspection.facts.accessibleName);
  if (refusal) return planFailure(action, refusal);

  // A sandboxed or `srcdoc` frame has no origin of its own.
  const siteOrigin = origin.startsWith('http') ? origin : driver.getUrl();
  const target = inspection.facts;
  const { hasEnteredData } = runBrowser.state;
  const classification = classifyAction({ kind, target, hasEnteredData, isMarkedFinal });
  if (classification.decision === 'require_manual_control') {
    return planManualControl(runBrowser, classification.reason);
  }
  if (kind === 'type' || kind === 'select') return planFill(runBrowser, action, kind, siteOrigin);

  const step = describePressStep(kind, target.label);
  const press = { kind, control, inspection };
  if (classification.decision === 'allow') {
    const execute = async (): Promise<ActionResult> =>
      (await followLinkToOtherSite(runBrowser, inspection)) ?? executePress(runBrowser, press);
    return { step, authorizations: [], execute };
  }
  const profile = await runBrowser.getProfile();
  const approval = {
    ...createApprovalRequest({ kind: classification.kind, target, origin: siteOrigin, profile }),
    ...(await saveScreenshot(runBrowser, control)),
  };
  return {
    step,
    authorizations: [{ decision: 'require_approval', approval }],
    execute: () => executeApprovedPress(runBrowser, press),
  };
}

export function planManualControl(
  runBrowser: RunBrowser,
  reason: ManualControlRequest['reason'],
): Plan {
  const { host } = new URL(runBrowser.getDriver().getUrl());
  const manualControl = { reason, host, isProtectedHost: false };
  return {
    step: describeStep('wait', 'Handed the page to you', 'Waiting for you on the page'),
    authorizations: [{ decision: 'require_manual_control', manualControl }],
    async execute() {
      await runBrowser.getDriver().waitForPageIdle();
      const text = 'The user operated the page and handed it back.';
      return { text, summary: 'You handed it back', isLast: true, hasPrivateData: true };
    },
  };
}

async function planFill(
  runBrowser: RunBrowser,
  action: TargetAction,
  kind: 'type' | 'select',
  origin: string,
): Promise<Plan> {
  const profile = await runBrowser.getProfile();
  const substitution = substitutePlaceholders(action.value, profile);
  if (substitution.kind === 'missing_field') {
    const text = `profile.${substitution.fieldName} is not set. Ask the user for the value.`;
    return planFailure(action, { text, summary: 'That isn’t in your details', isError: true });
  }
  const { control } = action;
  const usesProfile = substitution.fields.length > 0;
  const authorizations: Authorization[] = usesProfile
    ? [await authorizeProfileUse(runBrowser.settings, profile, origin)]
    : [];
  return {
    step: describeFillStep(kind, control.name, action.value),
    authorizations,
    async execute() {
      if (usesProfile) await runBrowser.recordProfileUse(origin);
      return executeFill(runBrowser, { kind, control, value: substitution.text });
    },
  };
}

function planFailure({ kind, control, value }: TargetAction, result: ActionResult): Plan {
  const step =
    kind === 'type' || kind === 'select'
      ? describeFillStep(kind, control.name, value)
      : describePressStep(kind, control.name);
  return { step, authorizations: [], execute: async () => result };
}

/** A view's profile is fixed, so such a link opens in a new session. Null for any other target. */
async function followLinkToOtherSite(
  runBrowser: RunBrowser,
  { facts: { linkUrl } }: TargetInspection,
): Promise<ActionResult | null> {
  const currentUrl = runBrowser.getDriver().getUrl();
  if (linkUrl === null || getSiteDomain(linkUrl) === getSiteDomain(currentUrl)) return null;
  const { userTexts } = await runBrowser.context.getConversationFacts();
  if (checkUrl(linkUrl, userTexts).kind === 'refused') {
    const text = 'Not done: the link leads to a local address that the user did not name.';
    return { text, summary: 'The link leads to your local network', isError: true };
  }
  return observeEffects(runBrowser, async () => void (await runBrowser.openUrl(linkUrl)));
}
