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
