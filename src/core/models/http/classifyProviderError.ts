import { z } from 'zod';
import { NetworkError } from '../../network/NetworkError';
import type { ProviderConnection } from '../ModelBackend';
import type { ModelFailure } from '../ModelFailure';

const MAX_DETAIL_LENGTH = 300;
const KEY_FRAGMENT_LENGTH = 8;

interface ErrorResponse {
  status: number;
  body: string;
}

const KEY_PATTERN = /API_KEY_INVALID|API key (not valid|expired)|incorrect API key/i;
const CREDIT_PATTERN =
  /insufficient_quota|credit.balance|billing_not_active|spend_limit|usage_limit_exceeded|prepayment|\bcredits\b/i;
const SIZE_PATTERN =
  /context.(length|window)|prompt is too long|request too large|exceeds the maximum number of tokens/i;

/** The first match wins. "Quota" and "billing" prove nothing: Gemini's per-minute 429 has both. */
const RULES: [ModelFailure['kind'], (response: ErrorResponse) => boolean][] = [
  ['key_rejected', ({ status, body }) => status === 401 || KEY_PATTERN.test(body)],
  ['no_credit', ({ status, body }) => status === 402 || CREDIT_PATTERN.test(body)],
  ['daily_quota', ({ status, body }) => status === 429 && body.includes('PerDay')],
  ['not_permitted', ({ status, body }) => status === 403 || /location is not supported/.test(body)],
  ['too_large', ({ status, body }) => status === 413 || SIZE_PATTERN.test(body)],
  ['rate_limited', ({ status }) => status === 429],
  ['overloaded', ({ status }) => status === 408 || status >= 500],
  ['model_unavailable', ({ status, body }) => status === 404 || body.includes('invalid_model')],
];

/** A thrown HTTP error, or the payload of an error inside a 200 stream. */
const errorSchema = z.object({
  statusCode: z.number().optional(),
  responseBody: z.string().optional(),
  code: z.unknown().optional(),
  type: z.unknown().optional(),
  message: z.string().optional(),
});

const bodyMessageSchema = z.union([
  z.object({ error: z.object({ message: z.string() }) }).transform((body) => body.error.message),
  z.object({ error: z.string() }).transform((body) => body.error),
  z.object({ message: z.string() }).transform((body) => body.message),
]);

function readBodyMessage(body: string): string | undefined {
  try {
    return bodyMessageSchema.safeParse([JSON.parse(body)].flat()[0]).data;
  } catch {
    return undefined;
  }
}

/** Providers echo a key whole, or shortened with asterisks. */
function redactKey(text: string, apiKey: string): string {
  const fragments = [
    apiKey.slice(0, KEY_FRAGMENT_LENGTH),
    apiKey.slice(-KEY_FRAGMENT_LENGTH),
    '***',
  ];
  return text.replace(/\S+/g, (word) =>
    fragments.some((fragment) => fragment !== '' && word.includes(fragment)) ? '[key]' : word,
  );
}

export function classifyProviderError(
  error: unknown,
  { providerId, providerLabel, apiKey }: ProviderConnection,
): ModelFailure {
  if (error instanceof NetworkError) return { kind: 'no_connection', providerId, providerLabel };

  const { statusCode, responseBody, code, type, message } = errorSchema.safeParse(error).data ?? {};
  const response = {
    status: statusCode ?? (typeof code === 'number' ? code : 0),
    body: responseBody ?? JSON.stringify({ code, type, message }),
  };
  const [kind] = RULES.find(([, isMatch]) => isMatch(response)) ?? ['unknown' as const];
  const detail = readBodyMessage(response.body);
  return {
    kind,
    providerId,
    providerLabel,
    detail: detail && redactKey(detail, apiKey).slice(0, MAX_DETAIL_LENGTH),
  };
}
