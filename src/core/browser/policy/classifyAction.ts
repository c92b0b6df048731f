import type { ApprovalRequest } from '../../approvals/Approval';
import type { ManualControlRequest } from '../../approvals/Authorization';
import {
  ADD_TO_CART_LABEL,
  BROWSING_LABEL,
  CHOICE_LABEL,
  FLOW_OPENER_LABEL,
  GO_LABEL,
  JOURNEY_FIELD,
  LATER_STEP_LABEL,
  PERSONAL_FIELD,
  REJECT_COOKIES_LABEL,
  SEARCH_KEYWORDS,
  SELECT_LABEL,
  SUBMIT_KEYWORDS,
  VIEW_LABEL,
} from './keywords';
import type { FieldFacts, FormFacts, TargetFacts } from './policyProtocol';

export interface ActionFacts {
  kind: 'click' | 'enter' | 'type' | 'select';
  target: TargetFacts;
  /** True once the agent has chosen or typed anything on this site. */
  hasEnteredData: boolean;
  /** True when the target appeared as a suggestion for typed text, or as a dropdown's option. */
  isSuggestion: boolean;
  /** The model's own label. It can add a prompt and never removes one. */
  isMarkedFinal: boolean;
}

export type ActionClassification =
  | { decision: 'allow' }
  | { decision: 'require_approval'; kind: ApprovalRequest['kind'] }
  | { decision: 'require_manual_control'; reason: ManualControlRequest['reason'] };

const ALLOW = { decision: 'allow' } as const;
const CHOICE_ROLES = ['tab', 'option', 'combobox', 'radio', 'checkbox', 'treeitem', 'slider'];
const SEARCH_FIELD_NAME = /^(q|s|query|keywords?)\b/i;

/** An action needs the user unless it is known to be harmless. */
export function classifyAction(action: ActionFacts): ActionClassification {
  const { kind, target } = action;
  if (target.isCaptcha) return { decision: 'require_manual_control', reason: 'captcha' };
  if (target.secretKind) return { decision: 'require_manual_control', reason: target.secretKind };
  if (kind === 'type' || kind === 'select') return ALLOW;

  const commitKind = findCommitKind(`${target.label} ${target.accessibleName}`);
  const approval = { decision: 'require_approval', kind: commitKind ?? 'submit' } as const;
  if (action.isMarkedFinal) return approval;
  if (kind === 'click' && target.isField) return ALLOW;
  if (commitKind) return isFlowOpener(action) ? ALLOW : approval;
  return isAllowlisted(action) ? ALLOW : approval;
}

export function findCommitKind(text: string): ApprovalRequest['kind'] | null {
  return SUBMIT_KEYWORDS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

function isFlowOpener({ target, hasEnteredData }: ActionFacts): boolean {
  return target.linkUrl !== null && !hasEnteredData && FLOW_OPENER_LABEL.test(target.label);
}

function isAllowlisted({ kind, target, isSuggestion }: ActionFacts): boolean {
  const { label, form } = target;
  const hasLabel = (pattern: RegExp): boolean =>
    pattern.test(label) || pattern.test(target.accessibleName);

  if (target.linkUrl !== null) return true;
  if (LATER_STEP_LABEL.test(label) || ADD_TO_CART_LABEL.test(label)) return true;
  if (target.isInCookieNotice && hasLabel(REJECT_COOKIES_LABEL)) return true;
  if (target.isSubmit && form) return isQueryForm(form, label);
  if (kind === 'enter') return target.role === 'searchbox' || hasLabel(SEARCH_KEYWORDS);
  return (
    isSuggestion ||
    target.isPicker ||
    CHOICE_ROLES.includes(target.role) ||
    [BROWSING_LABEL, CHOICE_LABEL, SELECT_LABEL, VIEW_LABEL, SEARCH_KEYWORDS].some(hasLabel)
  );
}

/** A search, filter or availability form: evidence of that purpose and no personal field. */
function isQueryForm(form: FormFacts, submitLabel: string): boolean {
  if (form.fields.some(isPersonalField)) return false;
  const visibleFields = form.fields.filter(({ type }) => type !== 'hidden');
  if (form.method !== 'POST') {
    if ([CHOICE_LABEL, SELECT_LABEL, VIEW_LABEL].some((label) => label.test(submitLabel)))
      return true;
    if (GO_LABEL.test(submitLabel) && isJourneyQuery(visibleFields)) return true;
  }
  const evidence = [
    submitLabel,
    form.identifiers,
    new URL(form.actionUrl).pathname,
    ...visibleFields.flatMap(({ type, label, identifiers }) => [type, label, identifiers]),
  ];
  return (
    evidence.some((text) => SEARCH_KEYWORDS.test(text)) ||
    visibleFields.some(({ identifiers }) => SEARCH_FIELD_NAME.test(identifiers))
  );
}

/** True when the fields ask where or when. "From" and "to" count unless they hold an email address. */
function isJourneyQuery(fields: FieldFacts[]): boolean {
  if (fields.some(({ value }) => value.includes('@'))) return false;
  const hasField = (pattern: RegExp): boolean =>
    fields.some(({ type, label, identifiers }) =>
      [type, label, identifiers].some((text) => pattern.test(text)),
    );
  return hasField(JOURNEY_FIELD) || (hasField(/^from\b/i) && hasField(/^to\b/i));
}

function isPersonalField({ type, label, identifiers, secretKind }: FieldFacts): boolean {
  if (secretKind || ['email', 'tel', 'textarea', 'file'].includes(type)) return true;
  return PERSONAL_FIELD.test(label) || PERSONAL_FIELD.test(identifiers);
}
