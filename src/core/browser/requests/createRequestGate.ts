import type { PageDriver } from '../driver/PageDriver';
import { classifyRequest } from './classifyRequest';
import {
  getEndpoint,
  type InterceptionRules,
  type PageRequest,
  type RequestDecision,
  type RequestMessage,
} from './requestProtocol';

export interface TrackedRequest extends PageRequest {
  documentId: string;
}

/** What the action under way may send without another prompt. */
export interface Allowance {
  level: 'harmless' | 'later_step' | 'approved';
  /** The action of the form that the press submits. */
  formUrl?: string;
}

/** What happened to the requests that needed the latest approval. */
export interface CommitReport {
  hasSentRequest: boolean;
  /** True when a scripted request has no response, because it is slow, failed or was aborted. */
  hasUnansweredRequest: boolean;
  /** True when the page retried, and so may report a failure for a request that succeeded. */
  hasSuppressedRetry: boolean;
}

/** Decides about the requests that one run's pages intercept. */
export interface RequestGate {
  getRules(): InterceptionRules;
  receiveMessage(documentId: string, message: RequestMessage): void;
  setUserInControl(isUserInControl: boolean): void;
  /** From here on, the open page's state-changing requests are intercepted in every frame. */
  startAction(allowance: Allowance, profilePatterns: RegExp[]): void;
  endAction(): void;
  /** Oldest first, without those that the page aborted. */
  listHeldRequests(): TrackedRequest[];
  /** Sends one held request that is identical to `request`. Returns false when none is left. */
  continueRequest(request: TrackedRequest): Promise<boolean>;
  getCommitReport(): CommitReport;
}

interface GateState {
  isUserInControl: boolean;
  /** The main document in which the agent last acted. */
  activeDocumentId: string | null;
  allowance: Allowance;
  profilePatterns: RegExp[];
  heldRequests: TrackedRequest[];
  /** The requests that were sent under the latest approval. */
  commits: (TrackedRequest & { hasResponse: boolean })[];
  hasSuppressedRetry: boolean;
}

interface Dependencies {
  getDriver(): PageDriver | null;
  /** Called for a request that is held, and for a synchronous one that was failed. */
  onRequestStopped(request: PageRequest): void;
}

const NO_ALLOWANCE: Allowance = { level: 'harmless' };

export function createRequestGate(dependencies: Dependencies): RequestGate {
  const { getDriver } = dependencies;
  const state: GateState = {
    isUserInControl: false,
    activeDocumentId: null,
    allowance: NO_ALLOWANCE,
    profilePatterns: [],
    heldRequests: [],
    commits: [],
    hasSuppressedRetry: false,
  };
  function updateState(changes: Partial<GateState>): void {
    Object.assign(state, changes);
    getDriver()?.sendInterceptionRules();
  }

  return {
    getRules: () => createRules(state, getDriver()),
    receiveMessage(documentId, message) {
      if (message.kind === 'request') {
        return receiveRequest(
          state,
          dependencies,
          { ...message.request, documentId },
          message.status,
        );
      }
      const isEnded = (request: TrackedRequest): boolean =>
        request.documentId === documentId && request.requestId === message.requestId;
      state.heldRequests = state.heldRequests.filter((request) => !isEnded(request));
      for (const commit of state.commits.filter(isEnded))
        commit.hasResponse ||= message.hasResponse;
    },
    setUserInControl: (isUserInControl) => updateState({ isUserInControl, activeDocumentId: null }),
    startAction(allowance, profilePatterns) {
      const activeDocumentId = getDriver()?.getMainDocumentId() ?? null;
      const newReport = allowance.level === 'approved' && {
        commits: [],
        hasSuppressedRetry: false,
      };
      updateState({ allowance, profilePatterns, activeDocumentId, ...newReport });
    },
    endAction: () => updateState({ allowance: NO_ALLOWANCE }),
    listHeldRequests: () =>
      state.heldRequests.filter(({ documentId }) => getDriver()?.getOrigin(documentId)),
    continueRequest: (request) => continueHeldRequest(state, getDriver(), request),
    getCommitReport: () => ({
      hasSentRequest: state.commits.length > 0,
      hasUnansweredRequest: state.commits.some(({ hasResponse }) => !hasResponse),
      hasSuppressedRetry: state.hasSuppressedRetry,
    }),
  };
}

function createRules(state: GateState, driver: PageDriver | null): InterceptionRules {
  const { allowance, activeDocumentId } = state;
  if (state.isUserInControl) return { mode: 'off', permittedFormUrl: null, profilePatterns: [] };
  const hasActed = activeDocumentId !== null && activeDocumentId === driver?.getMainDocumentId();
  return {
    mode: allowance.level === 'approved' ? 'granted' : hasActed ? 'all' : 'forms',
    permittedFormUrl: (hasActed && allowance.formUrl) || null,
    profilePatterns: state.profilePatterns.map(({ source, flags }) => ({ source, flags })),
  };
}

function receiveRequest(
  state: GateState,
  { getDriver, onRequestStopped }: Dependencies,
  request: TrackedRequest,
  status: Extract<RequestMessage, { kind: 'request' }>['status'],
): void {
  const driver = getDriver();
  if (!driver) return;
  if (status === 'failed') return onRequestStopped(request);
  if (status === 'sent') {
    const isCommit = request.kind === 'form' || !isHarmless(state, driver, request);
    if (isCommit && state.allowance.level === 'approved') recordCommit(state, request);
    return;
  }
  const decision = decideRequest(state, driver, request);
  if (decision === 'approve') recordCommit(state, request);
  if (decision === 'hold') {
    state.heldRequests.push(request);
    onRequestStopped(request);
  }
  // A document that has unloaded can no longer send the request.
  resolveRequest(driver, request, decision).catch(() => undefined);
}

function decideRequest(
  state: GateState,
  driver: PageDriver,
  request: TrackedRequest,
): RequestDecision {
  if (isHarmless(state, driver, request)) return 'continue';
  const earlierCommits = state.commits.filter((each) => getEndpoint(each) === getEndpoint(request));
  const isRetryOf = (commit: GateState['commits'][number]): boolean =>
    isIdentical(commit, request) ||
    (!commit.hasResponse && commit.documentId === request.documentId);
  if (earlierCommits.some(isRetryOf)) {
    state.hasSuppressedRetry = true;
    return 'fail';
  }
  if (state.allowance.level === 'approved' && earlierCommits.length === 0) return 'approve';
  // A form that a frame posts before the agent has acted is an advertisement or a tracker.
  const isUnprovoked = createRules(state, driver).mode === 'forms';
  return isUnprovoked && request.documentId !== driver.getMainDocumentId() ? 'fail' : 'hold';
}

function isHarmless(state: GateState, driver: PageDriver, request: PageRequest): boolean {
  const { allowance, profilePatterns } = state;
  const { level, formUrl } = allowance;
  // A script that sends a harmless form itself uses the form's action.
  const isOwnRequest = request.kind !== 'form' && request.url.split('#')[0] === formUrl;
  if (level !== 'approved' && isOwnRequest) return true;
  const isLaterStep = level === 'later_step';
  return (
    classifyRequest({ request, pageUrl: driver.getUrl(), profilePatterns, isLaterStep }) === 'allow'
  );
}

function isIdentical(first: PageRequest, second: PageRequest): boolean {
  return first.method === second.method && first.url === second.url && first.body === second.body;
}

function recordCommit(state: GateState, request: TrackedRequest): void {
  state.commits.push({
    ...request,
    hasResponse: request.kind !== 'fetch' && request.kind !== 'xhr',
  });
}

async function resolveRequest(
  driver: PageDriver,
  { documentId, requestId, kind, method, url }: TrackedRequest,
  decision: RequestDecision,
): Promise<boolean> {
  const isSent = decision === 'continue' || decision === 'approve';
  if (isSent && kind === 'form' && method === 'POST') {
    await driver.session.allowNavigationOnce(url, method);
  }
  return driver.sendCommand('resolveRequest', { requestId, decision }, { documentId });
}

/** The page waits for its latest attempt. Every other request to the endpoint is a retry. */
async function continueHeldRequest(
  state: GateState,
  driver: PageDriver | null,
  approvedRequest: TrackedRequest,
): Promise<boolean> {
  const attempts = state.heldRequests.filter(
    (request) =>
      getEndpoint(request) === getEndpoint(approvedRequest) &&
      driver?.getOrigin(request.documentId),
  );
  const request = attempts.filter((attempt) => isIdentical(attempt, approvedRequest)).at(-1);
  if (!driver || !request) return false;
  state.heldRequests = state.heldRequests.filter((held) => !attempts.includes(held));
  Object.assign(state, { commits: [], hasSuppressedRetry: false });
  recordCommit(state, request);
  const retries = attempts.filter((attempt) => attempt !== request);
  await Promise.all(retries.map((retry) => resolveRequest(driver, retry, 'fail')));
  const isSent = await resolveRequest(driver, request, 'approve');
  if (!isSent) state.commits = [];
  return isSent;
}
