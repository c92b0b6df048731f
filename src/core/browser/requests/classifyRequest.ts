import { getSiteDomain } from '../getSiteDomain';
import { readRequestFields, splitWords, type RequestField } from './readRequestFields';
import type { PageRequest } from './requestProtocol';

export interface RequestFacts {
  request: Pick<PageRequest, 'kind' | 'method' | 'url' | 'body'>;
  pageUrl: string;
  profilePatterns: RegExp[];
  /** True during a press on a button that names a later step. */
  isLaterStep?: boolean;
}

/** These commit wherever they stand, as in `/save-search`. */
const COMMIT_VERB =
  /\b(pay|buy|purchase|book|reserve|confirm|commit|submit|send|post|publish|upload|subscribe|unsubscribe|register|signup|sign up|create|save|delete|cancel|place|complete|charge|transfer|donate|bid|authori[sz]e|grant)\b/;
/** These commit unless a read follows, as in `/bookings/availability`. */
const COMMIT_NOUN =
  /\b(orders?|bookings?|reservations?|payments?|checkout|messages?|comments?|subscriptions?|newsletter|alerts?)\b/g;
const READ_WORD =
  /\b(search|find|filters?|sort|quer(y|ies)|availability|suggest\w*|autocomplete|typeahead|lookup|validate|get|fetch|load|results|recommendations|estimate)\b/g;
const LOOKUP_WORD = /\b(suggest\w*|autocomplete|typeahead|lookup|validate|search)\b/;
const CART_WORDS =
  /\b(cart|basket|bag)( (add|update|change|items?|lines?|js|json|\d+))*$|\badd (\w+ )?to (cart|basket|bag)\b|\b(cart|basket|bag) add\b/g;
const TELEMETRY_WORD =
  /\b(analytics|telemetry|collect|pixel|metrics|rum|heartbeat|keep ?alive|ping|track(ing)?|stats|vitals|pageview|impressions?|csp|envelope|cookie consent)\b/g;
const TELEMETRY_HOST =
  /analytics|telemetry|metrics|doubleclick|sentry|segment\.|mixpanel|amplitude|hotjar|clarity\.ms|datadog|nr-data|posthog|optimizely|onetrust|cookielaw|fullstory|omtrdc|criteo|adsystem|googlesyndication/;
const OPERATION_FIELD = /^(action|op|operation(Name)?|_?method|cmd|command|do|wc-ajax)$/;
const QUERY_FIELD =
  /^(q|s|query|keywords?|search|sort|order ?by|filter|page|limit|per page|view|lang\w*|locale|currency|category|size|colou?r|variant|date|month|guests?|party|adults)\b/;
const SOCKET_CONTROL_MESSAGE =
  /^(\d{1,2}(probe)?|ping|pong|ka|heartbeat|keep_?alive|connection_init|phx_join|subscribe|unsubscribe)$/i;

/** A request needs approval unless it is recognisably harmless. */
export function classifyRequest(facts: RequestFacts): 'allow' | 'require_approval' {
  return isAllowlisted(facts) ? 'allow' : 'require_approval';
}

function isAllowlisted({ request, pageUrl, profilePatterns, isLaterStep }: RequestFacts): boolean {
  const url = new URL(request.url);
  const fields = [...readRequestFields(url.search.slice(1)), ...readRequestFields(request.body)];
  const hasProfileValue = [request.url, ...fields.map(({ value }) => value)].some((text) =>
    profilePatterns.some((pattern) => text.search(pattern) >= 0),
  );
  const isSameSite = getSiteDomain(request.url) === getSiteDomain(pageUrl);
  const graphQlDocuments = fields.filter(isGraphQlDocument).map(({ value }) => value);
  const mutations = graphQlDocuments.filter((document) => /(^|[\s}])mutation\b/.test(document));
  const operationNames = [
    ...fields.filter(({ name }) => OPERATION_FIELD.test(name)).map(({ value }) => value),
    ...mutations.map((document) => /mutation[^{]*\{\s*(?:\w+\s*:\s*)?(\w+)/.exec(document)?.[1]),
  ];
  const words = splitWords([url.pathname, ...operationNames].join(' '));

  if (hasProfileValue && !isSameSite) return false;
  if (graphQlDocuments.length > 0 && mutations.length === 0) return true;
  if (!hasProfileValue && !isSameSite && TELEMETRY_HOST.test(url.hostname)) return true;
  if (COMMIT_VERB.test(words)) return false;
  if (isLaterStep && isSameSite) return !/\b(orders?|bookings?|reservations?)$/.test(words);
  if (request.kind === 'websocket') return !hasProfileValue && isSocketControlMessage(fields);
  if (isLastTopic(CART_WORDS, words)) return !hasProfileValue;
  if (mutations.length > 0 || !['GET', 'POST'].includes(request.method)) return false;
  if (hasProfileValue) return LOOKUP_WORD.test(words) && isLastTopic(READ_WORD, words);
  if (isLastTopic(READ_WORD, words) || isLastTopic(TELEMETRY_WORD, words)) return true;
  return request.method === 'GET' && fields.some(({ name }) => QUERY_FIELD.test(splitWords(name)));
}

function isGraphQlDocument({ name, value }: RequestField): boolean {
  const isDocumentField = name === 'query' || name === '';
  return (
    isDocumentField &&
    /^\s*(#.*\s*)*((query|mutation|subscription|fragment)\b[^{]*)?\{\s*[\w.]/.test(value)
  );
}

function isSocketControlMessage(fields: RequestField[]): boolean {
  const typeField = fields.find(({ name }) => /^(|type|event|op|action|command)$/.test(name));
  return typeField !== undefined && SOCKET_CONTROL_MESSAGE.test(typeField.value);
}

/** True when `pattern` matches and no commit noun comes after the match. */
function isLastTopic(pattern: RegExp, words: string): boolean {
  const findLastIndex = (each: RegExp): number => [...words.matchAll(each)].at(-1)?.index ?? -1;
  return findLastIndex(pattern) > findLastIndex(COMMIT_NOUN);
}
