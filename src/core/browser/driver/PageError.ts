export type PageErrorKind =
  | 'unsupported'
  | 'update_required'
  | 'load_failed'
  | 'load_timeout'
  | 'local_network'
  | 'unresponsive'
  | 'unloaded'
  | 'closed';

const USER_MESSAGES: Record<PageErrorKind, string> = {
  unsupported: 'This phone can’t run the private browser',
  update_required: 'Update Android System WebView to use the browser',
  load_failed: 'The site couldn’t be reached',
  load_timeout: 'The page didn’t load in time',
  local_network: 'Local addresses open only when you name them',
  unresponsive: 'The page stopped responding',
  unloaded: 'The page changed before this could finish',
  closed: 'The page closed unexpectedly',
};

/** An expected failure of a page or of the web engine. */
export class PageError extends Error {
  readonly kind: PageErrorKind;
  readonly userMessage: string;

  constructor(kind: PageErrorKind, message: string) {
    super(message);
    this.name = 'PageError';
    this.kind = kind;
    this.userMessage = USER_MESSAGES[kind];
  }
}
