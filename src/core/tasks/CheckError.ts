import type { CheckFailureKind } from './TaskCheck';

export const CHECK_FAILURES: Record<CheckFailureKind, { summary: string; advice: string }> = {
  page_unavailable: {
    summary: 'Couldn’t open the page',
    advice: 'The site may be down. Check the link, or try again later.',
  },
  bot_check: {
    summary: 'The site asked for a human',
    advice: 'It showed a robot check instead of the page. Try again later.',
  },
  no_price: {
    summary: 'Couldn’t find the price',
    advice: 'Check that the link opens the page of one product.',
  },
  stock_unknown: {
    summary: 'Couldn’t tell if it’s in stock',
    advice: 'The page doesn’t say so clearly. Describe what to look for instead.',
  },
  variant_missing: {
    summary: 'Couldn’t find your size or option',
    advice: 'Write it as the page does, or use a link that has it selected.',
  },
  product_changed: {
    summary: 'The page shows something else',
    advice: 'The product or option changed, so the prices weren’t compared.',
  },
  currency_changed: {
    summary: 'The currency changed',
    advice: 'The prices weren’t compared. This can happen when you travel.',
  },
  sign_in_required: {
    summary: 'Needs you to sign in',
    advice: 'Checks only read pages. Sign in once and they’ll carry on.',
  },
  user_required: {
    summary: 'Needs your go-ahead',
    advice: 'Checks only read pages, and this one reached a step that needs you.',
  },
  no_model: {
    summary: 'Needs a model',
    advice: 'Add a provider, or choose a model that can browse.',
  },
  model_failed: {
    summary: 'The model didn’t answer',
    advice: 'Check your provider in Settings, or choose another model.',
  },
  no_verdict: {
    summary: 'Couldn’t reach an answer',
    advice: 'Add a link or more detail to the instruction.',
  },
  internal_error: { summary: 'Something went wrong', advice: 'Nothing was changed. Try again.' },
};

/** An expected reason for which a check has no result. */
export class CheckError extends Error {
  readonly kind: CheckFailureKind;

  constructor(kind: CheckFailureKind) {
    super(`Check failed with kind ${kind}`);
    this.name = 'CheckError';
    this.kind = kind;
  }
}
