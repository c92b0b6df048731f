import type { ToolResult } from '../../tools/Tool';
import { PageError } from '../driver/PageError';
import type { ActionRefusal, RefusalReason } from '../actionProtocol';

/** `text` is a short status without page content; the tool appends the snapshot once. */
export interface ActionResult extends ToolResult {
  /** Page text that explains `text`. It reaches the model as untrusted. */
  pageDetail?: string;
  /** Set when the call's remaining actions are dropped. It follows "because" in the result. */
  stopReason?: string;
  /** True when the page script did not touch the page. */
  isRefused?: boolean;
}

const REFUSALS: Record<RefusalReason, { text: string; summary: string }> = {
  stale: { text: 'the element is gone or hidden', summary: 'It’s no longer on the page' },
  renamed: {
    text: 'the element changed since you read it; check that it is still the right one',
    summary: 'It changed just before the tap',
  },
  covered: {
    text: 'something covers the element; close that first',
    summary: 'Something covers it',
  },
  disabled: { text: 'the element is disabled', summary: 'It isn’t available' },
  not_editable: {
    text: 'the element takes no value; click it, then click an option',
    summary: 'It doesn’t take text',
  },
  no_such_option: { text: 'no single option matches', summary: 'That isn’t one of the choices' },
  secret: { text: 'only the user may fill this field', summary: 'Only you can fill this in' },
  changed: {
    text: 'the form or amount changed before the click, and nothing was sent',
    summary: 'The page changed, so nothing was sent',
  },
  aborted: {
    text: 'the page gave up its request before the approval, and nothing was sent; repeat the click with final: true',
    summary: 'The page gave up waiting, so nothing was sent',
  },
  invalid_form: {
    text: 'the form has empty or invalid fields',
    summary: 'The form isn’t complete',
  },
};

export function createRefusalResult({ reason, detail }: Omit<ActionRefusal, 'kind'>): ActionResult {
  const { text, summary } = REFUSALS[reason];
  return {
    text: `Not done: ${text}.`,
    summary,
    pageDetail: detail,
    isError: true,
    isRefused: true,
  };
}

/** Turns a `PageError` into a result that the model and the step log can show. */
export async function catchPageError<Result extends ToolResult>(
  execute: () => Promise<Result>,
): Promise<Result | ToolResult> {
  try {
    return await execute();
  } catch (error) {
    if (!(error instanceof PageError)) throw error;
    return {
      text: `${error.userMessage}. ${error.message}.`,
      summary: error.userMessage,
      isError: true,
    };
  }
}
