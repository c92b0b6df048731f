import { z } from 'zod';
import type { SingleActionTool, ToolContext } from '../../tools/Tool';
import { catchPageError } from './ActionResult';
import { describeStep, quoteText } from './describeStep';
import type { RunBrowser } from './RunBrowser';

const inputSchema = z.object({
  query: z.string().optional(),
  offset: z.number().int().min(0).optional(),
});

export function createReadPageTool(
  getRunBrowser: (context: ToolContext) => RunBrowser,
): SingleActionTool<z.infer<typeof inputSchema>> {
  return {
    name: 'read_page',
    description:
      'Read what a snapshot left out: the lines containing any word of query, or all lines from offset.',
    inputSchema,
    sideEffectLevel: 'none',
    describeStep: ({ query }) =>
      query
        ? describeStep('read', `Looked for ${quoteText(query)}`, `Looking for ${quoteText(query)}`)
        : describeStep('read', 'Read the page', 'Reading the page'),
    execute: (options, context) =>
      catchPageError(async () => {
        const runBrowser = getRunBrowser(context);
        await runBrowser.readPage();
        const excerpt = runBrowser.snapshots.writeExcerpt(
          await runBrowser.readPageForModel(),
          options,
        );
        return { text: await runBrowser.formatForModel(excerpt) };
      }),
  };
}
