import { expect, test } from 'vitest';
import { classifyAction, type ActionFacts } from './classifyAction';
import type { FormFacts, TargetFacts } from './policyProtocol';

function getDecision(target: Partial<TargetFacts>, action: Partial<ActionFacts> = {}) {
  return classifyAction({
    kind: 'click',
    hasEnteredData: false,
    isSuggestion: false,
    isMarkedFinal: false,
    target: {
      role: 'button',
      label: '',
      accessibleName: '',
      isField: false,
      linkUrl: null,
      isPicker: false,
      isInCookieNotice: false,
      isCaptcha: false,
      secretKind: null,
      isSubmit: false,
      form: null,
      amountText: null,
      headingText: null,
      summaryRows: [],
      ...target,
    },
    ...action,
  }).decision;
}

function createForm(fieldType: string): FormFacts {
  const field = { label: '', identifiers: '', type: fieldType, value: '', secretKind: null };
  return { method: 'POST', actionUrl: 'https://a.example/', identifiers: '', fields: [field] };
}

const linkUrl = 'https://a.example/next';

test.each(['Continue to payment', 'Add to cart', 'Search'])(
  'allows a form submitted by %s',
  (label) => {
    expect(getDecision({ label, isSubmit: true, form: createForm('text') })).toBe('allow');
  },
);

test.each(['Continue', 'Place order', 'Jetzt kaufen', ''])(
  'needs approval for a form submitted by "%s"',
  (label) => {
    expect(getDecision({ label, isSubmit: true, form: createForm('text') })).toBe(
      'require_approval',
    );
  },
);

test('needs approval for a search form with a personal field', () => {
  expect(getDecision({ label: 'Search', isSubmit: true, form: createForm('email') })).toBe(
    'require_approval',
  );
});

test.each(['Confirm order', 'Cancel my reservation'])('needs approval for the link %s', (label) => {
  expect(getDecision({ label, linkUrl })).toBe('require_approval');
});

test('matches commit words on word boundaries', () => {
  expect(getDecision({ label: 'Facebook', linkUrl })).toBe('allow');
});

test('allows a "Book now" link only before anything was entered', () => {
  expect(getDecision({ label: 'Book now', linkUrl })).toBe('allow');
  expect(getDecision({ label: 'Book now', linkUrl }, { hasEnteredData: true })).toBe(
    'require_approval',
  );
});

test('needs approval for an unknown scripted button', () => {
  expect(getDecision({ label: 'Let’s go' })).toBe('require_approval');
});

test('lets the model add a prompt', () => {
  expect(getDecision({ label: 'Show more' }, { isMarkedFinal: true })).toBe('require_approval');
});

test('hands a card field to the user', () => {
  expect(getDecision({ secretKind: 'payment_details' }, { kind: 'type' })).toBe(
    'require_manual_control',
  );
});
