import { expect, test } from 'vitest';
import { checkUrl } from './checkUrl';

test('adds https to a bare host', () => {
  expect(checkUrl('shop.example/a', [])).toEqual({
    kind: 'allowed',
    url: 'https://shop.example/a',
  });
});

test.each(['javascript:void(0)', 'data:text/html,a', 'not a url'])('refuses %s', (url) => {
  expect(checkUrl(url, [])).toEqual({ kind: 'refused', reason: 'not_web' });
});

test('refuses a local address that the user did not name', () => {
  expect(checkUrl('http://192.168.1.2/', ['Open 192.168.1.20']).kind).toBe('refused');
});

test('allows a local address that the user named', () => {
  expect(checkUrl('http://studio.local:1234/', ['Open studio.local:1234.']).kind).toBe('allowed');
});
