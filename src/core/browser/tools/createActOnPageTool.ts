import { z } from 'zod';
import { ActionRefusedError } from '../../tools/ActionRefusedError';
import type {
  ExecuteAction,
  MultiActionTool,
  ToolAction,
  ToolContext,
  ToolResult,
} from '../../tools/Tool';
import type { ProfileField } from '../policy/profilePlaceholders';
import { planHeldRequest } from '../requests/planHeldRequest';
import { NO_CHANGES_TEXT } from '../snapshot/createSnapshotWriter';
import { catchPageError, type ActionResult } from './ActionResult';
import { actionInputSchema, planAction, type ActionInput } from './planAction';
import type { RunBrowser, RunBrowserState } from './RunBrowser';

const MAX_ACTION_COUNT = 20;

const inputSchema = z.object({ actions: z.array(actionInputSchema).min(1).max(MAX_ACTION_COUNT) });

const DESCRIPTION = `Do actions in order on the open page and get what changed. Stops early at an error or a new page.
click ref | type ref value (replaces the text) | select ref value (option text) | enter ref (Enter key) | upload ref value (file name) | scroll (loads more; optional ref, value "up") | wait (for a slow page) | back | hand_over (the user does a sign-in, card, code or CAPTCHA).
Set final on a click that pays, books, sends or deletes.`;

export function createActOnPageTool(
  getRunBrowser: (context: ToolContext) => RunBrowser,
  profileFields: ProfileField[],
): MultiActionTool<z.infer<typeof inputSchema>> {
  const profileHint =
    profileFields.length > 0
      ? `For the user's details type {{profile.X}}, X one of: ${profileFields.join(', ')}.`
      : 'The user has saved no details; ask for those that a form needs.';
  return {
    name: 'act_on_page',
    description: `${DESCRIPTION}\n${profileHint}`,
    inputSchema,
    sideEffectLevel: 'external_write',
    async executeActions({ actions }, context, executeAction) {
      const runBrowser = getRunBrowser(context);
      const results: ActionResult[] = [];
      // The page may have changed while the model was writing.
      runBrowser.state.content = null;
      try {
        for (const action of actions) {
          const result: ActionResult = await catchPageError(() =>
            executeOneAction(runBrowser, action, executeAction),
          );
          results.push(result);
          if (result.isError || result.stopReason) break;
        }
        return await reportResults(runBrowser, results, actions.length);
      } catch (error) {
        if (!(error instanceof ActionRefusedError) || results.length === 0) throw error;
        throw new ActionRefusedError([...listStatusLines(results), error.message].join('\n'));
      }
    },
  };
}

/**
 * 1. A request that the page started since the last action is resolved instead of the action.
 * 2. A press that met something which cannot wait, such as `confirm()`, is repeated under approval.
 * 3. The requests that the action started and that were held are resolved.
 */
async function executeOneAction(
  runBrowser: RunBrowser,
  action: ActionInput,
  executeAction: ExecuteAction,
): Promise<ActionResult> {
  const { state } = runBrowser;
  const executePlan = async (plan: ToolAction<ActionResult> | null): Promise<ActionResult> =>
    plan
      ? executeAction({ ...plan, execute: () => catchPageError(plan.execute) })
      : { text: `Not done: no snapshot has ref ${action.ref}.`, isError: true };

  const earlierResult = await resolveHeldRequests(runBrowser, executePlan);
  if (earlierResult) {
    const text = `Skipped, because an earlier action's request came first. ${earlierResult.text}`;
    return { ...earlierResult, text };
  }
  takeRefusedInterruption(state);
  let result = await executePlan(await planAction(runBrowser, action));
  const interruption = takeRefusedInterruption(state);
  const isPress = action.action === 'click' || action.action === 'enter';
  if (interruption && isPress && !result.approvalOutcome && !hasHeldRequest(runBrowser)) {
    state.notices = [];
    const finalAction = { ...action, final: true };
    result = await executePlan(await planAction(runBrowser, finalAction, interruption.details));
  }
  return (await resolveHeldRequests(runBrowser, executePlan)) ?? result;
}

function takeRefusedInterruption(state: RunBrowserState): RunBrowserState['refusedInterruption'] {
  const interruption = state.refusedInterruption;
  state.refusedInterruption = null;
  return interruption;
}

function hasHeldRequest({ requests }: RunBrowser): boolean {
  return requests.listHeldRequests().length > 0;
}

/** Asks about each held request. Returns the last result, or null when none was held. */
async function resolveHeldRequests(
  runBrowser: RunBrowser,
  executePlan: (plan: ToolAction<ActionResult>) => Promise<ActionResult>,
): Promise<ActionResult | null> {
  let result: ActionResult | null = null;
  for (;;) {
    const [request] = runBrowser.requests.listHeldRequests();
    if (!request || result?.isError) return result;
    try {
      result = await executePlan(await planHeldRequest(runBrowser, request));
    } catch (error) {
      if (!(error instanceof ActionRefusedError)) throw error;
      // The run continues, so the page must lose the request and its means to retry it.
      await runBrowser.reopenPage();
      throw new ActionRefusedError(`The page was reloaded. ${error.message}`);
    }
  }
}

function listStatusLines(results: ActionResult[]): string[] {
  return results.map(({ text }, index) => `${index + 1}. ${text}`);
}

async function reportResults(
  runBrowser: RunBrowser,
  results: ActionResult[],
  actionCount: number,
): Promise<ToolResult> {
  const statusLines = listStatusLines(results);
  const skippedCount = actionCount - results.length;
  if (skippedCount > 0) {
    const stopReason = results.at(-1)?.stopReason ?? `action ${results.length} failed`;
    statusLines.push(`Skipped the last ${skippedCount} of the actions, because ${stopReason}.`);
  }

  const changes = await catchPageError(async () => {
    if (results.at(-1)?.isError) runBrowser.state.content = null;
    return { text: runBrowser.snapshots.writeChanges(await runBrowser.readPageForModel()) };
  });
  const pageText = [...results.flatMap(({ pageDetail }) => pageDetail || []), changes.text];
  return {
    text: [...statusLines, await runBrowser.formatForModel(pageText.join('\n'))].join('\n'),
    isError: results.some(({ isError }) => isError),
    hasNoEffect:
      changes.text === NO_CHANGES_TEXT && results.every(({ hasNoEffect }) => hasNoEffect),
  };
}
