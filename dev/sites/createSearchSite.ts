import type { DemoSite, SearchListing } from './DemoSite';
import { escapeHtml } from './escapeHtml';

const STYLES = `
  body { margin: 0; font: 15px/1.4 system-ui, sans-serif; color: #222; }
  form { display: flex; gap: 8px; padding: 14px 16px; border-bottom: 1px solid #e5e5e5; }
  input { font: inherit; padding: 10px 14px; border: 1px solid #ccc; border-radius: 22px; }
  .search__input { flex: 1; min-width: 0; }
  .search__button { background: #b8431f; border-color: #b8431f; color: #fff; }
  .result, .no-results { padding: 14px 16px 4px; }
  .result a { display: block; text-decoration: none; color: #494949; }
  .result__title { margin: 0; font-size: 18px; font-weight: 500; }
  .result .result__a { color: #1a0dab; }
  .result .result__url { margin: 2px 0; color: #20692b; font-size: 13px; }`;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu) ?? [];
}

function findListings(listings: SearchListing[], query: string): SearchListing[] {
  const queryWords = splitWords(query);
  return listings
    .map((listing) => {
      const listingWords = [...splitWords(listing.title), ...listing.keywords];
      return {
        listing,
        matchCount: queryWords.filter((word) => listingWords.includes(word)).length,
      };
    })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({ listing }) => listing);
}

function renderListing({ title, url, snippet }: SearchListing): string {
  // DuckDuckGo links each result through a redirect that carries the target in `uddg`.
  const href = `//duckduckgo.com/l/?uddg=${encodeURIComponent(url)}`;
  return `<div class="result results_links web-result"><div class="links_main result__body">
    <h2 class="result__title"><a rel="nofollow" class="result__a" href="${href}">${escapeHtml(title)}</a></h2>
    <a class="result__url" href="${href}">${escapeHtml(url.replace(/^https?:\/\/|\/$/g, ''))}</a>
    <a class="result__snippet" href="${href}">${escapeHtml(snippet)}</a>
  </div></div>`;
}

function renderResultsPage(query: string, listings: SearchListing[]): string {
  const results =
    listings.map(renderListing).join('') || '<div class="no-results">No results.</div>';
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(query)} at DuckDuckGo</title><style>${STYLES}</style>
    <form action="/html/" method="post" role="search">
      <input class="search__input" name="q" aria-label="Search" value="${escapeHtml(query)}">
      <input class="search__button" type="submit" value="Search">
    </form>
    <div id="links" class="results">${results}</div></html>`;
}

/** Answers in the shape of DuckDuckGo's HTML results, from the other sites' listings. */
export function createSearchSite(getListings: () => SearchListing[]): DemoSite {
  return {
    host: 'duckduckgo.com',
    handleRequest({ url, body }) {
      const targetUrl = url.searchParams.get('uddg');
      if (targetUrl) return { status: 302, headers: { location: targetUrl } };
      const query = url.searchParams.get('q') ?? new URLSearchParams(body).get('q') ?? '';
      return { body: renderResultsPage(query, findListings(getListings(), query)) };
    },
  };
}
