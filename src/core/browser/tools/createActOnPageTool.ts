import { z } from 'zod';
import type { ExecuteAction, MultiActionTool, ToolContext, ToolResult } from '../../tools/Tool';
import type { ProfileField } from '../policy/profilePlaceholders';
import { NO_CHANGES_TEXT } from '../snapshot/createSnapshotWriter';
import { catchPageError, type ActionResult } from './ActionResult';
import { actionInputSchema, planAction, type ActionInput } from './planAction';
import type { RunBrowser } from './RunBrowser';

const MAX_ACTION_COUNT = 20;

const inputSchema = z.object({ actions: z.array(actionInputSchema).min(1).max(MAX_ACTION_COUNT) });

const DESCRIPTION = `Do actions in order on the open page and get what changed. Stops early at an error or a new page.
click ref | type ref value (replaces the text) | select ref value (option text) | enter ref (Enter key) | scroll (loads more; optional ref, value "up") | wait (for a slow page) | back | hand_over (the user does a sign-in, card, code or CAPTCHA).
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
      for (const action of actions) {
        const result: ActionResult = await catchPageError(() =>
          executeOneAction(runBrowser, action, executeAction),
        );
        results.push(result);
        if (result.isError || result.isLast) break;
      }
      return reportResults(runBrowser, results, actions.length);
    },
  };
}

async function executeOneAction(
  runBrowser: RunBrowser,
  action: ActionInput,
  executeAction: ExecuteAction,
): Promise<ActionResult> {
  const plan = await planAction(runBrowser, action);
  if (!plan) return { text: `Not done: no snapshot has ref ${action.ref}.`, isError: true };
  return executeAction({ ...plan, execute: () => catchPageError(plan.execute) });
}

async function reportResults(
  runBrowser: RunBrowser,
  results: ActionResult[],
  actionCount: number,
): Promise<ToolResult> {
  const statusLines = results.map(({ text }, index) => `${index + 1}. ${text}`);
  const skippedCount = actionCount - results.length;
  if (skippedCount > 0) statusLines.push(`Skipped the last ${skippedCount} of the actions.`);

  const changes = await catchPageError(async () => {
    const currentContent = results.at(-1)?.isError ? null : runBrowser.state.content;
    const content = currentContent ?? (await runBrowser.readPage());
    return { text: runBrowser.snapshots.writeChanges(content) };
  });
  const pageText = [...results.flatMap(({ pageDetail }) => pageDetail || []), changes.text];
  return {
    text: [...statusLines, await runBrowser.formatForModel(pageText.join('\n'))].join('\n'),
    isError: results.some(({ isError }) => isError),
    hasNoEffect:
      changes.text === NO_CHANGES_TEXT && results.every(({ hasNoEffect }) => hasNoEffect),
    hasPrivateData: results.some(({ hasPrivateData }) => hasPrivateData),
  };
}
