import type { PageRequest } from '../../core/browser/requests/requestProtocol';
import { addHookListener, sendHookMessage } from './hookChannel';

export interface OutgoingRequest extends Pick<PageRequest, 'kind' | 'method' | 'url'> {
  body: string | Promise<string>;
  /** One of these is called, at most once, when the request did not pass at once. */
  sendLater(): void;
  failLater?(): void;
}

export interface Interception {
  /** True when the caller must send the request now. */
  isPassed: boolean;
  /** After this, the request is never sent. */
  reportEnd(hasResponse: boolean): void;
}

const MAX_BODY_LENGTH = 50_000;

/** Without a prototype, so that a page cannot observe it through a replaced built-in. */
const waitingRequests = Object.create(null) as Record<number, OutgoingRequest | undefined>;
let lastRequestId = 0;

export function listenForDecisions(): void {
  addHookListener('decision', ({ requestId, shouldSend }) => resolveRequest(requestId, shouldSend));
}

function resolveRequest(requestId: number, shouldSend: boolean): void {
  const request = waitingRequests[requestId];
  delete waitingRequests[requestId];
  if (shouldSend) request?.sendLater();
  else request?.failLater?.();
}

/** Main world. Asks the isolated world about `request`, and keeps it until that world decides. */
export function interceptRequest(request: OutgoingRequest): Interception {
  const requestId = ++lastRequestId;
  const { kind, body } = request;
  const method = request.method.toUpperCase();
  const url = new URL(request.url, document.baseURI).href;
  const askToPass = (text: string | null): boolean =>
    sendHookMessage('request', {
      requestId,
      kind,
      method,
      url,
      body: text && text.slice(0, MAX_BODY_LENGTH),
    });

  const isPassed = askToPass(typeof body === 'string' ? body : null);
  if (!isPassed) waitingRequests[requestId] = request;
  if (!isPassed && typeof body !== 'string') {
    void body
      .catch(() => '')
      .then((text) => {
        if (waitingRequests[requestId] && askToPass(text)) resolveRequest(requestId, true);
      });
  }
  return {
    isPassed,
    reportEnd(hasResponse) {
      delete waitingRequests[requestId];
      sendHookMessage('ended', { requestId, hasResponse });
    },
  };
}
