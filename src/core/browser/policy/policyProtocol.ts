import type { ActionOutcome, ActionRefusal } from '../actionProtocol';

export type SecretKind = 'sign_in' | 'payment_details' | 'one_time_code';

export interface FieldFacts {
  label: string;
  /** The `name`, `id` and `autocomplete` attributes. */
  identifiers: string;
  /** The input type, `select` or `textarea`. */
  type: string;
  /** Empty for a secret field and an unchecked box. */
  value: string;
  secretKind: SecretKind | null;
}

export interface FormFacts {
  method: 'GET' | 'POST' | 'DIALOG';
  actionUrl: string;
  /** The form's `role`, `id`, `name`, `class` and `aria-label` attributes. */
  identifiers: string;
  fields: FieldFacts[];
}

/** What the page script read about the target of an action. */
export interface TargetFacts {
  role: string;
  /** The text that a person sees on the control, or its accessible name when it has none. */
  label: string;
  accessibleName: string;
  isField: boolean;
  /** Set for a link that leads to another http or https page. */
  linkUrl: string | null;
  /** True for a control that opens or toggles something, or lies in a calendar or tab list. */
  isPicker: boolean;
  isInCookieNotice: boolean;
  isCaptcha: boolean;
  secretKind: SecretKind | null;
  /** True when the action submits `form`. */
  isSubmit: boolean;
  form: FormFacts | null;
  /** For a target without a form: the visible fields around it, which its script may send. */
  nearbyFields?: FieldFacts[];
  /** The amount nearest to the target, with its currency and any unit, as the page writes it. */
  amountText: string | null;
  /** The nearest heading, which usually names what the action is about. */
  headingText: string | null;
  /** Label and value pairs that the page shows with the target, such as an order summary. */
  summaryRows: { label: string; value: string }[];
}

export interface TargetInspection {
  kind: 'inspected';
  facts: TargetFacts;
  /** Changes when the origin, the element's label, a form value, the summary or the amount does. */
  binding: string;
}

export interface UploadedFile {
  name: string;
  mediaType: string;
  base64: string;
}

export type PageSummary = Pick<TargetFacts, 'amountText' | 'headingText' | 'summaryRows'>;

export interface PolicyCommands {
  /** Reads what the page shows around the target of the latest action. */
  readPageSummary: { input: null; output: PageSummary };
  hasFileInput: { input: { elementId: number }; output: boolean };
  attachFile: { input: { elementId: number; file: UploadedFile }; output: ActionOutcome };
  inspectTarget: {
    input: { elementId: number; isEnterKey: boolean };
    output: TargetInspection | ActionRefusal;
  };
  /** Compares `binding` and acts in one task, so that no page script can run in between. */
  performBoundAction: {
    input: { kind: 'click' | 'enter'; elementId: number; binding: string; isApproved: boolean };
    output: ActionOutcome;
  };
  /**
   * Hides secret fields and text that matches `patterns`, and marks the element. Returns its
   * centre as a fraction of the viewport.
   */
  prepareScreenshot: {
    input: { elementId: number | null; patterns: { source: string; flags: string }[] };
    output: number | null;
  };
  restoreAfterScreenshot: { input: null; output: null };
}
