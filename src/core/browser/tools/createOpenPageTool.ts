import { z } from 'zod';
import type { SingleActionTool, ToolContext, ToolResult } from '../../tools/Tool';
import { authorizeDisclosure } from '../policy/authorizeDisclosure';
import { checkUrl } from '../policy/checkUrl';
import { catchPageError } from './ActionResult';
import { describeStep, quotePageTitle } from './describeStep';
import type { RunBrowser } from './RunBrowser';

const inputSchema = z.object({ url: z.string().min(1) });

const REFUSALS: Record<'not_web' | 'local_network', ToolResult> = {
  not_web: { text: 'url must be an http or https address.', summary: 'That isn’t a web address' },
  local_network: {
    text: 'url is a local-network address that the user did not name.',
    summary: 'Local addresses open only when you name them',
  },
};

export function createOpenPageTool(
  getRunBrowser: (context: ToolContext) => RunBrowser,
): SingleActionTool<z.infer<typeof inputSchema>> {
  return {
    name: 'open_page',
    description: 'Open a web page and get its snapshot.',
    inputSchema,
    sideEffectLevel: 'none',
    describeStep({ url }) {
      const host = url.replace(/^\w+:\/\/(www\.)?/, '').split(/[/?#]/)[0] || 'a page';
      return describeStep('open', `Opened ${host}`, `Opening ${host}`);
    },
    async getAuthorizations({ url }, context) {
      const check = checkUrl(url, (await context.getConversationFacts()).userTexts);
      if (check.kind === 'refused') return [];
      const { searchResultUrls, visitedUrls } = getRunBrowser(context).state;
      if (searchResultUrls.has(check.url) || visitedUrls.includes(check.url)) return [];
      return [
        await authorizeDisclosure(context, check.url, { label: 'Address', value: check.url }),
      ];
    },
    async execute({ url }, context) {
      const check = checkUrl(url, (await context.getConversationFacts()).userTexts);
      if (check.kind === 'refused') return { ...REFUSALS[check.reason], isError: true };
      const runBrowser = getRunBrowser(context);
      return catchPageError(async () => {
        await runBrowser.openUrl(check.url);
        const content = await runBrowser.readPageForModel();
        const text = await runBrowser.formatForModel(runBrowser.snapshots.writeSnapshot(content));
        return { text, summary: `Showing ${quotePageTitle(content.title)}` };
      });
    },
  };
}
