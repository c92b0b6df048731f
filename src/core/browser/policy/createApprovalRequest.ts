import type { ApprovalRequest, DetailRow } from '../../approvals/Approval';
import { parsePrice } from '../../money/parsePrice';
import type { UserProfile } from '../../profile/UserProfile';
import type { FieldFacts, PageSummary, TargetFacts } from './policyProtocol';
import { maskProfileValues } from './profilePlaceholders';
import { isUnitRate } from './unitRate';

const TITLES: Partial<Record<ApprovalRequest['kind'], string>> = {
  pay: 'Make this payment?',
  book: 'Confirm this booking?',
  send: 'Send this?',
  share: 'Share this with the site?',
  delete: 'Delete or cancel this?',
};

/** Builds the approval sheet's content from what the app read. No part of it is model text. */
export function createApprovalRequest(facts: {
  kind: ApprovalRequest['kind'];
  target: PageSummary & Pick<TargetFacts, 'label' | 'isSubmit' | 'form' | 'nearbyFields'>;
  origin: string;
  profile: UserProfile;
}): ApprovalRequest {
  const { kind, target, origin, profile } = facts;
  const fields = (target.form?.fields ?? target.nearbyFields ?? []).flatMap((field) =>
    describeField(field, profile),
  );
  const summaryRows = target.summaryRows.filter(
    (row) => !fields.some(({ value }) => value === row.value),
  );
  const { amountText } = target;
  const isRate = amountText !== null && isUnitRate(amountText);
  return {
    kind,
    title: TITLES[kind] ?? (target.isSubmit ? 'Submit this form?' : 'Press this button?'),
    recipient: new URL(origin).host,
    actionLabel: target.label || 'Unlabelled button',
    amount: amountText === null || isRate ? null : parsePrice(amountText),
    details: [
      ...(target.headingText ? [{ label: 'For', value: target.headingText }] : []),
      ...(isRate ? [{ label: 'Rate', value: amountText }] : []),
      ...summaryRows,
    ],
    fields,
  };
}

/** Hidden fields are mostly tokens, so they are listed only when they carry the user's details. */
function describeField(field: FieldFacts, profile: UserProfile): DetailRow[] {
  const { type, value, secretKind } = field;
  const label = field.label.charAt(0).toUpperCase() + field.label.slice(1);
  if (secretKind) return type === 'hidden' ? [] : [{ label, value: 'Hidden' }];
  const isListed = type === 'hidden' ? maskProfileValues(value, profile, true) !== value : value;
  return isListed ? [{ label, value }] : [];
}
