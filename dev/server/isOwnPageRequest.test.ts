import { expect, test } from 'vitest';
import { isOwnPageRequest } from './isOwnPageRequest';

const host = 'localhost:8100';

test('accepts a request from the preview page', () => {
  expect(
    isOwnPageRequest({ host, origin: `http://${host}`, 'sec-fetch-site': 'same-origin' }, 8100),
  ).toBe(true);
});

test.each([
  ['a foreign host', { host: 'other.example:8100' }],
  ['a foreign origin', { host, origin: 'http://localhost:3000' }],
  ['a cross-site subresource', { host, 'sec-fetch-site': 'cross-site' }],
])('rejects %s', (_name, headers) => {
  expect(isOwnPageRequest(headers, 8100)).toBe(false);
});
