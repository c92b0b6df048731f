import type { CommandHandlers } from '../../core/browser/pageProtocol';
import {
  getEndpoint,
  type InterceptionRules,
  type PageRequest,
  type RequestCommands,
  type RequestMessage,
} from '../../core/browser/requests/requestProtocol';
import { markNavigationIntent } from '../idle/navigationIntent';
import { markActionContinued, markActionStarted, waitUntil } from '../idle/pageActivity';
import { redactSecretValues } from '../policy/getSecretKind';
import { addHookListener, sendHookMessage } from './hookChannel';
import { requestStates } from './requestStates';

const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/** Null until the app has answered this document's `ready` message. */
let rules: InterceptionRules | null = null;
let requestsAwaitingRules: PageRequest[] = [];
let reportedCount = 0;
const grantedEndpoints = new Set<string>();
const kindsByRequestId = new Map<number, PageRequest['kind']>();
let sendMessage: (message: RequestMessage) => void;

/** Isolated world. Applies the app's rules to what the main world's hooks intercept. */
export function guardRequests(sendToApp: (message: RequestMessage) => void): void {
  sendMessage = sendToApp;
  addHookListener('request', ({ body, ...head }) => {
    if (isExempt(head)) return true;
    return body !== null && admitRequest({ ...head, body });
  });
  addHookListener('ended', ({ requestId, hasResponse }) => {
    if (requestStates.get(requestId) === 'in_flight') markActionContinued();
    if (requestStates.delete(requestId) && rules?.mode !== 'off') {
      sendMessage({ kind: 'request_ended', requestId, hasResponse });
    }
  });
}

function isExempt({ kind, method, url }: Omit<PageRequest, 'body'>): boolean {
  const isRead = READ_METHODS.includes(method);
  if (!rules) return isRead || kind === 'synchronous_xhr';
  if (rules.mode === 'off') return true;
  if (rules.mode === 'forms') return isRead || kind !== 'form';
  if (!isRead || kind === 'form') return false;
  const hasMatch = ({ source, flags }: InterceptionRules['profilePatterns'][number]): boolean =>
    new RegExp(source, flags).test(url);
  return rules.mode === 'granted' || !rules.profilePatterns.some(hasMatch);
}

/** Returns true when the request may be sent now. Otherwise the app decides. */
function admitRequest(request: PageRequest): boolean {
  const { requestId, kind } = request;
  kindsByRequestId.set(requestId, kind);
  if (!rules) {
    requestStates.set(requestId, 'undecided');
    requestsAwaitingRules.push(request);
    return false;
  }
  const isSent = takePermission(request, rules);
  const status = isSent ? 'sent' : kind === 'synchronous_xhr' ? 'failed' : 'intercepted';
  if (isSent) markSent(requestId);
  if (status === 'intercepted') requestStates.set(requestId, 'undecided');
  reportedCount += 1;
  const body = redactSecretValues(request.body);
  sendMessage({ kind: 'request', status, request: { ...request, body } });
  return isSent;
}

function takePermission(request: PageRequest, currentRules: InterceptionRules): boolean {
  if (request.kind === 'form') {
    const isPermitted = request.url.split('#')[0] === currentRules.permittedFormUrl;
    if (isPermitted) currentRules.permittedFormUrl = null;
    return isPermitted;
  }
  const endpoint = getEndpoint(request);
  if (currentRules.mode !== 'granted' || grantedEndpoints.has(endpoint)) return false;
  grantedEndpoints.add(endpoint);
  return true;
}

function markSent(requestId: number): void {
  const kind = kindsByRequestId.get(requestId);
  if (kind === 'fetch' || kind === 'xhr') requestStates.set(requestId, 'in_flight');
  else requestStates.delete(requestId);
}

export const REQUEST_HANDLERS: CommandHandlers<keyof RequestCommands> = {
  setInterceptionRules(newRules) {
    rules = newRules;
    grantedEndpoints.clear();
    const requests = requestsAwaitingRules.filter(({ requestId }) =>
      requestStates.delete(requestId),
    );
    requestsAwaitingRules = [];
    for (const request of requests) {
      if (isExempt(request) || admitRequest(request)) {
        sendHookMessage('decision', { requestId: request.requestId, shouldSend: true });
      }
    }
    return null;
  },

  resolveRequest({ requestId, decision }) {
    const state = requestStates.get(requestId);
    if (state !== 'undecided' && state !== 'held') return false;
    if (decision === 'hold') return Boolean(requestStates.set(requestId, 'held'));

    const shouldSend = decision !== 'fail';
    requestStates.delete(requestId);
    if (decision === 'approve') {
      markActionStarted(null);
      markSent(requestId);
    }
    if (shouldSend && kindsByRequestId.get(requestId) === 'form') markNavigationIntent();
    sendHookMessage('decision', { requestId, shouldSend });
    return true;
  },

  async waitForRequest({ timeoutMs }) {
    const initialCount = reportedCount;
    await waitUntil(() => reportedCount > initialCount, timeoutMs);
    return null;
  },
};
