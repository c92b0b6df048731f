import type { DetailRow } from '../../approvals/Approval';
import type { Authorization, ManualControlRequest } from '../../approvals/Authorization';
import type { ToolAction } from '../../tools/Tool';
import { getSiteDomain } from '../getSiteDomain';
import { getControlKey, type ReferencedControl } from '../snapshot/createReferenceTable';
import { createRefusalResult, type ActionResult } from '../tools/ActionResult';
import { describeFillStep, describePressStep, describeStep } from '../tools/describeStep';
import { executeFill } from '../tools/executeFill';
import { observeEffects } from '../tools/observeEffects';
import { refuseRenamedTarget } from '../tools/refuseRenamedTarget';
import type { RunBrowser } from '../tools/RunBrowser';
import { authorizeApproval } from './authorizeApproval';
import { authorizeDisclosure } from './authorizeDisclosure';
import { classifyAction, type ActionFacts } from './classifyAction';
import { createApprovalRequest } from './createApprovalRequest';
import { executeApprovedPress, executePress } from './executePress';
import type { TargetInspection } from './policyProtocol';
import { authorizeProfileUse } from './profileConsent';
import { removePlaceholders, substitutePlaceholders } from './profilePlaceholders';
import { describeHandOver, listProtectedDocuments } from './guardProtectedPage';
import { isSignInField } from './pageSigns';

export interface TargetAction {
  kind: ActionFacts['kind'];
  control: ReferencedControl;
  value: string;
  isMarkedFinal: boolean;
  /** Further facts for the approval sheet. */
  details?: DetailRow[];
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
  if (driver.getOrigin(documentId) === null)
    return planFailure(action, createRefusalResult({ reason: 'stale' }));

  if (await isProtectedSignIn(runBrowser, control)) {
    return planManualControl(runBrowser, control, 'sign_in');
  }

  const input = { elementId, isEnterKey: kind === 'enter' };
  const inspection = await driver.sendCommand('inspectTarget', input, { documentId });
  if (inspection.kind === 'refused') return planFailure(action, createRefusalResult(inspection));

  const refusal =
    kind === 'click' && refuseRenamedTarget(runBrowser, control, inspection.facts.accessibleName);
  if (refusal) return planFailure(action, refusal);

  const siteOrigin = runBrowser.getSiteOrigin(documentId);
  const target = inspection.facts;
  runBrowser.state.lastTargetLabel = target.isField ? target.accessibleName : target.label;
  const { hasEnteredData } = runBrowser.state;
  const isSuggestion = runBrowser.state.suggestionKeys.has(getControlKey(control));
  const classification = classifyAction({
    kind,
    target,
    hasEnteredData,
    isSuggestion,
    isMarkedFinal,
  });
  if (classification.decision === 'require_manual_control') {
    return planManualControl(runBrowser, control, classification.reason);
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
  const request = createApprovalRequest({
    kind: classification.kind,
    target,
    origin: siteOrigin,
    profile,
  });
  const approval = { ...request, details: [...(action.details ?? []), ...request.details] };
  return {
    step,
    authorizations: [await authorizeApproval(runBrowser, approval, control)],
    execute: () => executeApprovedPress(runBrowser, press),
  };
}

/** Without `reason`, it follows from the first empty secret field of the page. */
export async function planManualControl(
  runBrowser: RunBrowser,
  control?: ReferencedControl,
  reason?: ManualControlRequest['reason'],
): Promise<Plan> {
  const content = await runBrowser.readPage();
  const emptySecretKind = content.items
    .flatMap((item) => (item.kind === 'control' && item.states.includes('secret') ? item : []))
    .at(0)?.secretKind;
  const origin = runBrowser.getSiteOrigin(control?.documentId ?? content.documentId);
  const manualControl = describeHandOver(
    content,
    reason ?? emptySecretKind ?? 'user_request',
    origin,
    await runBrowser.sites.getProtection(origin),
  );
  return {
    step: describeStep('wait', 'Handed the page to you', 'Waiting for you on the page'),
    authorizations: [{ decision: 'require_manual_control', manualControl }],
    async execute() {
      const text = 'The user operated the page and handed it back.';
      return {
        text,
        summary: 'You handed it back',
        stopReason: 'the user may have changed the page',
      };
    },
  };
}

/** On a protected host, the agent touches no field of a document that has a sign-in form. */
async function isProtectedSignIn(
  runBrowser: RunBrowser,
  { documentId, isField }: ReferencedControl,
): Promise<boolean> {
  if (!isField) return false;
  const content = runBrowser.state.content ?? (await runBrowser.readPage());
  const isInDocument = (item: { documentId: string }): boolean => item.documentId === documentId;
  return (
    content.items.filter(isInDocument).some(isSignInField) &&
    (await listProtectedDocuments(runBrowser, content)).some(isInDocument)
  );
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
  const authorizations: Authorization[] = [];
  if (usesProfile)
    authorizations.push(await authorizeProfileUse(runBrowser.sites, profile, origin));
  if (kind === 'type' && removePlaceholders(action.value).trim()) {
    const content = { label: 'Text', value: action.value } as const;
    authorizations.push(await authorizeDisclosure(runBrowser.context, origin, content));
  }
  return {
    step: describeFillStep(kind, control.name, action.value),
    authorizations,
    async execute() {
      if (usesProfile) await runBrowser.recordProfileUse(origin);
      return runBrowser.withAllowance({ level: 'harmless' }, () =>
        executeFill(runBrowser, { kind, control, value: substitution.text }),
      );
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
  return observeEffects(runBrowser, async () => void (await runBrowser.openUrl(linkUrl)));
}
