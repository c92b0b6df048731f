import { expect, test } from 'vitest';
import { maskSecrets } from './maskSecrets';

test('hides a card number', () => {
  expect(maskSecrets('Paid with 4242 4242 4242 4242.')).toBe('Paid with (card number).');
});

test('keeps a long number without a card checksum', () => {
  expect(maskSecrets('Order 4242424242424241')).toBe('Order 4242424242424241');
});

test('hides a password in a URL', () => {
  expect(maskSecrets('https://a.example/?user=sam&password=secret')).toBe(
    'https://a.example/?user=sam&password=hidden',
  );
});
