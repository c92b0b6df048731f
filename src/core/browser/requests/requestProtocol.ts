export interface PageRequest {
  /** Unique within its document. */
  requestId: number;
  kind: 'form' | 'fetch' | 'xhr' | 'synchronous_xhr' | 'beacon' | 'websocket';
  method: string;
  url: string;
  /** Form data is URL-encoded. The values of secret fields are redacted. */
  body: string;
}

export interface InterceptionRules {
  /**
   * - `off`: nothing is intercepted or reported. The user is in control, or there is no run.
   * - `forms`: only POST forms are intercepted. The agent has not acted on this page.
   * - `all`: every state-changing request is intercepted.
   * - `granted`: as `all`, but the first scripted request to each endpoint is sent at once.
   */
  mode: 'off' | 'forms' | 'all' | 'granted';
  /** The action of the form that the current press may submit once. */
  permittedFormUrl: string | null;
  /** In mode `all`, a GET whose URL matches one of these is intercepted too. */
  profilePatterns: { source: string; flags: string }[];
}

/** `continue` is for a harmless request, `approve` for one whose response must be waited for. */
export type RequestDecision = 'continue' | 'approve' | 'hold' | 'fail';

export type RequestMessage =
  | { kind: 'request'; status: 'intercepted' | 'sent' | 'failed'; request: PageRequest }
  | { kind: 'request_ended'; requestId: number; hasResponse: boolean };

export interface RequestCommands {
  setInterceptionRules: { input: InterceptionRules; output: null };
  /** Returns false when the request was aborted or already resolved. */
  resolveRequest: { input: { requestId: number; decision: RequestDecision }; output: boolean };
  /** Resolves at the next state-changing request, or after `timeoutMs`. */
  waitForRequest: { input: { timeoutMs: number }; output: null };
}

/** Two requests to one endpoint may be one action and its retry. */
export function getEndpoint({ method, url }: Pick<PageRequest, 'method' | 'url'>): string {
  return `${method} ${url.split(/[?#]/)[0]}`;
}
