export type PageAction =
  | { kind: 'click' | 'enter'; elementId: number }
  | { kind: 'type' | 'select'; elementId: number; value: string };

export interface ScrollInput {
  elementId?: number;
  direction: 'up' | 'down';
}

export type RefusalReason =
  | 'stale'
  | 'renamed'
  | 'covered'
  | 'disabled'
  | 'not_editable'
  | 'no_such_option'
  | 'secret'
  | 'changed'
  | 'aborted'
  | 'invalid_form';

export interface ActionRefusal {
  kind: 'refused';
  reason: RefusalReason;
  /** The text of the covering element, the available options, or the invalid fields. */
  detail?: string;
}

/** `isFocused` is true when typing left the focus in the field. */
export type ActionOutcome = { kind: 'performed'; isFocused?: boolean } | ActionRefusal;
