export type PageAction =
  | { kind: 'click' | 'enter'; elementId: number }
  | { kind: 'type' | 'select'; elementId: number; value: string }
  | { kind: 'scroll'; elementId?: number; direction: 'up' | 'down' };

export type RefusalReason =
  | 'stale'
  | 'covered'
  | 'disabled'
  | 'not_editable'
  | 'no_such_option'
  | 'secret'
  | 'changed'
  | 'invalid_form';

export interface ActionRefusal {
  kind: 'refused';
  reason: RefusalReason;
  /** The text of the covering element, the available options, or the invalid fields. */
  detail?: string;
}

/** `actualValue` is what the field holds after typing or selecting. */
export type ActionOutcome = { kind: 'performed'; actualValue?: string } | ActionRefusal;
