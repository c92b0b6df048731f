import { z } from 'zod';
import type { SingleActionTool, Tool, ToolResult } from '../tools/Tool';
import type { CheckContext } from './CheckContext';
import { CheckError } from './CheckError';

const verdictSchema = z.object({
  isMet: z.boolean(),
  summary: z.string().min(1).max(120).describe('The finding for the user, in up to 6 words'),
  quote: z.string().min(1).max(400).describe('The words on the page that show it, copied exactly'),
});

export type Verdict = z.infer<typeof verdictSchema>;

/** Ignores case, spacing and punctuation, which a snapshot and a model both change. */
function normalizeQuote(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}

function observeResults(tool: Tool, onResult: (result: ToolResult) => ToolResult): Tool {
  if ('execute' in tool)
    return { ...tool, execute: (...parameters) => tool.execute(...parameters).then(onResult) };
  return {
    ...tool,
    executeActions: (...parameters) => tool.executeActions(...parameters).then(onResult),
  };
}

/** Runs the agent read-only. A verdict counts only when its quote is on a page that it read. */
export async function judgeDescription(
  context: CheckContext,
  description: string,
): Promise<Verdict> {
  const pageTexts: string[] = [];
  const verdicts: Verdict[] = [];
  const reportTool: SingleActionTool<Verdict> = {
    name: 'report_result',
    description: 'Report whether the condition is true now.',
    inputSchema: verdictSchema,
    sideEffectLevel: 'none',
    describeStep: () => ({
      action: 'tool',
      title: 'Noted the result',
      activeTitle: 'Noting the result',
    }),
    async execute(verdict) {
      const quote = normalizeQuote(verdict.quote);
      if (!quote || !pageTexts.some((text) => text.includes(quote))) {
        return { text: 'quote is not on any page that you read. Copy it exactly.', isError: true };
      }
      verdicts.push(verdict);
      return { text: 'Recorded. Reply "Done".' };
    },
  };

  const { instruction, url } = context.task;
  await context.runAgent({
    instruction: [
      'This is a scheduled check. Only read pages: change nothing and ask nothing. End by calling report_result.',
      `Task: ${instruction}`,
      ...(url ? [`Page: ${url}`] : []),
      `Condition: ${description}`,
    ].join('\n'),
    reportTool,
    wrapBrowserTool: (tool) =>
      observeResults(tool, (result) => {
        pageTexts.push(normalizeQuote(result.text));
        return result;
      }),
  });
  const verdict = verdicts.at(-1);
  if (!verdict) throw new CheckError('no_verdict');
  return verdict;
}
