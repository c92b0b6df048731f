import type { DetailRow } from '../../approvals/Approval';
import type { ToolAction } from '../../tools/Tool';
import { authorizeApproval } from '../policy/authorizeApproval';
import { createApprovalRequest } from '../policy/createApprovalRequest';
import { maskSecrets, SECRET_PARAMETER } from '../policy/maskSecrets';
import { observeOutcome } from '../policy/observeOutcome';
import { findCommitKind } from '../policy/classifyAction';
import { createRefusalResult, type ActionResult } from '../tools/ActionResult';
import { describeStep } from '../tools/describeStep';
import { observeEffects } from '../tools/observeEffects';
import type { RunBrowser } from '../tools/RunBrowser';
import type { TrackedRequest } from './createRequestGate';
import { readRequestFields, splitWords } from './readRequestFields';

const MAX_FIELD_COUNT = 30;
const MAX_VALUE_LENGTH = 300;
const TECHNICAL_FIELD = /token|csrf|nonce|viewstate|signature|typename|hash/i;

/** Returns the step that asks the user about a request which a harmless-looking action started. */
export async function planHeldRequest(
  runBrowser: RunBrowser,
  request: TrackedRequest,
): Promise<ToolAction<ActionResult>> {
  const { requests, state } = runBrowser;
  const driver = runBrowser.getDriver();
  const { documentId } = request;
  const { host, pathname, search } = new URL(request.url);
  const summary = await driver.sendCommand('readPageSummary', null, { documentId });
  const approval = createApprovalRequest({
    kind: findCommitKind(splitWords(pathname)) ?? 'submit',
    target: { ...summary, label: state.lastTargetLabel || 'Send', isSubmit: true, form: null },
    origin: request.url,
    profile: await runBrowser.getProfile(),
  });

  async function continueRequest(): Promise<ActionResult> {
    const { amountText } = await driver.sendCommand('readPageSummary', null, { documentId });
    if (amountText !== summary.amountText) {
      await runBrowser.reopenPage();
      return createRefusalResult({ reason: 'changed' });
    }
    return observeEffects(runBrowser, async () => {
      if (!(await requests.continueRequest(request))) return { kind: 'refused', reason: 'aborted' };
      await driver.waitForPageIdle(documentId);
      return undefined;
    });
  }

  return {
    step: describeStep('click', `Sent the request to ${host}`, `Sending a request to ${host}`),
    authorizations: [
      await authorizeApproval(runBrowser, {
        ...approval,
        title: 'Let the page send this?',
        isHeldRequest: true,
        details: [...approval.details, { label: 'To', value: `${host}${pathname}` }],
        fields: [search.slice(1), request.body].flatMap(describeFields).slice(0, MAX_FIELD_COUNT),
      }),
    ],
    execute: async () =>
      driver.getOrigin(documentId) === null
        ? {
            ...createRefusalResult({ reason: 'aborted' }),
            approvalOutcome: { kind: 'invalidated' },
          }
        : observeOutcome(runBrowser, continueRequest),
  };
}

function describeFields(body: string): DetailRow[] {
  return readRequestFields(body)
    .filter(({ name, value }) => value && !TECHNICAL_FIELD.test(name))
    .map(({ name, value }) => ({
      label: splitWords(name).replace(/^./, (letter) => letter.toUpperCase()) || 'Content',
      value: SECRET_PARAMETER.test(name) ? 'Hidden' : maskSecrets(value).slice(0, MAX_VALUE_LENGTH),
    }));
}
