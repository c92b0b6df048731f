import { z } from 'zod';
import type { SingleActionTool, ToolContext } from '../../tools/Tool';
import type { PageContent } from '../driver/PageDriver';
import { getSiteDomain } from '../getSiteDomain';
import { authorizeDisclosure } from '../policy/authorizeDisclosure';
import { catchPageError } from './ActionResult';
import { describeStep, quoteText } from './describeStep';
import type { RunBrowser } from './RunBrowser';

const SEARCH_URL = 'https://html.duckduckgo.com/html/';
const MAX_RESULT_COUNT = 6;

const inputSchema = z.object({ query: z.string().min(1) });

export function createSearchWebTool(
  getRunBrowser: (context: ToolContext) => RunBrowser,
): SingleActionTool<z.infer<typeof inputSchema>> {
  return {
    name: 'search_web',
    description: 'Search the web. Returns titles, URLs and snippets, and replaces the open page.',
    inputSchema,
    sideEffectLevel: 'none',
    describeStep: ({ query }) =>
      describeStep('open', `Searched for ${quoteText(query)}`, `Searching for ${quoteText(query)}`),
    getAuthorizations: async ({ query }, context) => [
      await authorizeDisclosure(context, SEARCH_URL, { label: 'Search', value: query }),
    ],
    execute: ({ query }, context) =>
      catchPageError(async () => {
        const runBrowser = getRunBrowser(context);
        await runBrowser.openUrl(`${SEARCH_URL}?q=${encodeURIComponent(query)}`);
        const content = await runBrowser.readPageForModel();
        const results = listResults(content).slice(0, MAX_RESULT_COUNT);
        for (const { url } of results) runBrowser.state.searchResultUrls.add(url);
        // Without results the page itself says why, which may be a bot check.
        const text =
          results.map((result) => result.text).join('\n\n') ||
          runBrowser.snapshots.writeSnapshot(content);
        const summary = `${results.length || 'No'} ${results.length === 1 ? 'result' : 'results'}`;
        return { text: await runBrowser.formatForModel(text), summary };
      }),
  };
}

/** A result is several links to one URL: its title first and its snippet last. */
function listResults({ items }: PageContent): { url: string; text: string }[] {
  const textsByUrl = new Map<string, string[]>();
  for (const item of items) {
    if (item.kind !== 'control' || !item.linkUrl?.startsWith('http')) continue;
    const url = new URL(item.linkUrl).searchParams.get('uddg') ?? item.linkUrl;
    // Advertisements and the engine's own pages stay on its domain.
    if (!url.startsWith('http') || getSiteDomain(url) === getSiteDomain(SEARCH_URL)) continue;
    textsByUrl.set(url, [...(textsByUrl.get(url) ?? []), item.name]);
  }
  return [...textsByUrl].map(([url, [title, ...otherTexts]]) => ({
    url,
    text: [title, url, ...otherTexts.slice(-1)].join('\n'),
  }));
}
