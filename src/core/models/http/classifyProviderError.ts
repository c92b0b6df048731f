import { z } from 'zod';
import { NetworkError } from '../../network/NetworkError';
import type { ProviderConnection } from '../ModelBackend';
import type { ModelFailure } from '../ModelFailure';
import { readRetryHint } from './readRetryHint';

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
  /context.(length|window|size)|prompt is too long|request.too.large|maximum prompt length|exceeds the maximum number of tokens/i;
const TOOLS_PATTERN =
  /does not support tools|support tool use|tool calling.{1,5}is not supported|enable-auto-tool-choice|requires --jinja|function calling is not enabled/i;
const MODEL_PATTERN =
  /invalid_model|model_not_found|model_decommissioned|not a valid model|only supports Interactions API/;

/** A 404 whose message names no model or endpoint is about something else. */
function isModelMissing({ status, body }: ErrorResponse): boolean {
  return (
    MODEL_PATTERN.test(body) ||
    (status === 404 && /model|endpoint/i.test(readBodyMessage(body) ?? 'model'))
  );
}

function isOutOfCredit({ status, body }: ErrorResponse): boolean {
  // OpenRouter's in-flight budget frees itself, and its other rate limits advertise credits.
  if (/openrouter_in_flight_budget|Rate limit exceeded/.test(body)) return false;
  return (
    status === 402 ||
    CREDIT_PATTERN.test(body) ||
    (status === 403 && /"limit_source":\s*"\w*(budget|limit)/.test(body))
  );
}

/**
 * The first match wins. "Quota" and "billing" prove nothing: Gemini's per-minute 429 has both. An
 * error inside a 200 stream often has a type and no status.
 */
const RULES: [ModelFailure['kind'], (response: ErrorResponse) => boolean][] = [
  // This body quotes the model's output, which could match any later pattern.
  ['invalid_tool_call', ({ body }) => /tool_use_failed|Tool call validation failed/i.test(body)],
  ['key_rejected', ({ status, body }) => status === 401 || KEY_PATTERN.test(body)],
  ['no_credit', isOutOfCredit],
  ['daily_quota', ({ status, body }) => status === 429 && /PerDay|per.day/.test(body)],
  ['not_permitted', ({ status, body }) => status === 403 || /location is not supported/.test(body)],
  ['too_large', ({ status, body }) => status === 413 || SIZE_PATTERN.test(body)],
  [
    'rate_limited',
    ({ status, body }) => status === 429 || status === 402 || body.includes('rate_limit'),
  ],
  ['tools_unsupported', ({ body }) => TOOLS_PATTERN.test(body)],
  [
    'stale_reasoning',
    ({ body }) =>
      /Invalid .signature. in .thinking|invalid_encrypted_content|of type 'reasoning' was provided without/.test(
        body,
      ),
  ],
  [
    'overloaded',
    ({ status, body }) =>
      status === 408 || status >= 500 || /overloaded_error|server_error|"api_error"/.test(body),
  ],
  ['model_unavailable', isModelMissing],
  ['no_connection', ({ body }) => body.includes('ended without a finish reason')],
];

/** A thrown HTTP error, or the payload of an error inside a 200 stream. */
const errorSchema = z.object({
  statusCode: z.number().optional(),
  responseBody: z.string().optional(),
  responseHeaders: z.record(z.string(), z.string()).optional(),
  error: z.unknown().optional(),
  code: z.unknown().optional(),
  type: z.unknown().optional(),
  message: z.string().optional(),
});

const bodyMessageSchema = z.union([
  // OpenRouter wraps the upstream host's explanation.
  z
    .object({ error: z.object({ metadata: z.object({ raw: z.string().regex(/^[^{]*$/) }) }) })
    .transform((body) => body.error.metadata.raw),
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
  now: number,
): ModelFailure {
  if (error instanceof NetworkError) return { kind: 'no_connection', providerId, providerLabel };

  const {
    statusCode,
    responseBody,
    responseHeaders = {},
    ...payload
  } = errorSchema.safeParse(error).data ?? {};
  const response = {
    status: statusCode ?? (typeof payload.code === 'number' ? payload.code : 0),
    body: responseBody ?? JSON.stringify(payload),
  };
  const [kind] = RULES.find(([, isMatch]) => isMatch(response)) ?? ['unknown' as const];
  const detail = readBodyMessage(response.body);
  return {
    kind,
    providerId,
    providerLabel,
    ...readRetryHint(responseHeaders, response.body, now),
    detail: detail && redactKey(detail, apiKey).slice(0, MAX_DETAIL_LENGTH),
  };
}
