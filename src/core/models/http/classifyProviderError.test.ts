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
  return classifyProviderError(new HttpStatusError(status, JSON.stringify({ error })), connection);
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
  ['unknown', 400, {}],
])('returns %s for status %i with %j', (expectedKind, status, error) => {
  expect(classifyResponse(status, error).kind).toBe(expectedKind);
});

test('classifies a body that is not JSON by its status', () => {
  expect(classifyProviderError(new HttpStatusError(502, '<html>'), connection).kind).toBe(
    'overloaded',
  );
});

test.each([connection.apiKey, 'sec****6789'])('redacts the echoed key %s', (echoedKey) => {
  expect(classifyResponse(401, { message: `Bad key: ${echoedKey}` }).detail).toBe('Bad key: [key]');
});
