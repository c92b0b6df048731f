import { getLoopbackHint } from '../network/serverUrlSchema';
import { expect, test } from 'vitest';
import { providerInputSchema } from './providerInputSchema';

const parseInput = (input: object) =>
  providerInputSchema.safeParse({ kind: 'gemini', apiKey: 'key', ...input });

test.each(['key\n', '  key ', 'Bearer key'])('trims the pasted key %j', (apiKey) => {
  expect(parseInput({ apiKey }).data?.apiKey).toBe('key');
});

test.each(['', '  ', 'two words', 'clé'])('rejects the key %j', (apiKey) => {
  expect(parseInput({ apiKey }).error?.issues[0]?.path).toEqual(['apiKey']);
});

test.each([
  ['https://api.example/v1', true],
  ['http://192.168.1.20:11434', true],
  ['http://studio.local:1234', true],
  ['http://api.example/v1', false],
  ['not a URL', false],
])('validates baseUrl %s as %s', (baseUrl, isValid) => {
  expect(parseInput({ baseUrl }).success).toBe(isValid);
});

test.each([
  ['https://api.example/', 'https://api.example/v1'],
  ['https://api.example/v1/', 'https://api.example/v1'],
  ['https://api.example/v1/chat/completions', 'https://api.example/v1'],
  ['api.example', 'https://api.example/v1'],
  ['https://api.example/api/v4', 'https://api.example/api/v4'],
  ['192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
  ['studio.local:1234', 'http://studio.local:1234/v1'],
  ['100.64.0.7:8000', 'http://100.64.0.7:8000/v1'],
])('normalizes baseUrl %s to %s', (baseUrl, expectedUrl) => {
  expect(parseInput({ baseUrl }).data?.baseUrl).toBe(expectedUrl);
});

test('does not quote a rejected key in its message', () => {
  expect(parseInput({ apiKey: 'secret value' }).error?.issues[0]?.message).not.toContain('secret');
});

test('requires an address and no key for a custom server', () => {
  const { error } = parseInput({ kind: 'custom_openai', apiKey: '' });

  expect(error?.issues.map(({ path }) => path)).toEqual([['baseUrl']]);
});

test('explains that localhost is the phone', () => {
  expect(getLoopbackHint('localhost:11434')).toContain('the phone itself');
});
