import { expect, test } from 'vitest';
import type { ProviderConnection } from '../ModelBackend';
import { classifyProviderError } from './classifyProviderError';
import { HttpStatusError } from './HttpStatusError';

const connection: ProviderConnection = {
  providerId: 'provider',
  providerLabel: 'Gemini',
  kind: 'gemini',
  baseUrl: 'https://api.example',
  apiKey: 'secret-key-0123456789',
};

function classifyResponse(status: number, error: object) {
  return classifyProviderError(
    new HttpStatusError(status, JSON.stringify({ error })),
    connection,
    0,
  );
}

test.each([
  ['key_rejected', 400, { details: [{ reason: 'API_KEY_INVALID' }] }],
  ['key_rejected', 401, {}],
  ['no_credit', 429, { message: 'Your prepayment credits are depleted.' }],
  ['daily_quota', 429, { details: [{ violations: [{ quotaId: 'RequestsPerDayPerProject' }] }] }],
  ['rate_limited', 429, { message: 'You exceeded your quota, check your billing details.' }],
  ['not_permitted', 403, {}],
  ['too_large', 400, { message: 'The input exceeds the maximum number of tokens allowed.' }],
  ['overloaded', 503, {}],
  ['model_unavailable', 404, {}],
  ['no_credit', 402, {}],
  ['no_credit', 429, { code: 'insufficient_quota' }],
  ['no_credit', 429, { details: { error_code: 'enforced_spend_limit_reached' } }],
  ['no_credit', 403, { message: 'Your team has no credits.' }],
  ['rate_limited', 402, { metadata: { limit_source: 'openrouter_in_flight_budget' } }],
  ['too_large', 413, { code: 'rate_limit_exceeded' }],
  ['overloaded', 529, {}],
  ['key_rejected', 400, { message: 'Incorrect API key provided' }],
  ['tools_unsupported', 400, { message: 'gemma does not support tools' }],
  ['unknown', 400, {}],
])('returns %s for status %i with %j', (expectedKind, status, error) => {
  expect(classifyResponse(status, error).kind).toBe(expectedKind);
});

test('classifies a body that is not JSON by its status', () => {
  expect(classifyProviderError(new HttpStatusError(502, '<html>'), connection, 0).kind).toBe(
    'overloaded',
  );
});

test.each([connection.apiKey, 'sec****6789'])('redacts the echoed key %s', (echoedKey) => {
  expect(classifyResponse(401, { message: `Bad key: ${echoedKey}` }).detail).toBe('Bad key: [key]');
});
