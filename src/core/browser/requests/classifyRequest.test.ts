import { expect, test } from 'vitest';
import { classifyRequest, type RequestFacts } from './classifyRequest';

const PAGE_URL = 'https://shop.example/';

function getDecision(
  path: string,
  request: Partial<RequestFacts['request']> = {},
  isLaterStep = false,
) {
  return classifyRequest({
    request: {
      kind: 'fetch',
      method: 'POST',
      url: new URL(path, PAGE_URL).href,
      body: '',
      ...request,
    },
    pageUrl: PAGE_URL,
    profilePatterns: [/sam@example\.com/g],
    isLaterStep,
  });
}

test.each([
  '/api/search',
  '/bookings/availability',
  '/checkout/cart/add',
  '/cart/add.js',
  '/heartbeat',
  'https://www.google-analytics.com/g/x',
])('allows a POST to %s', (path) => {
  expect(getDecision(path)).toBe('allow');
});

test.each([
  '/api/v2/x',
  '/save-search',
  '/availability/bookings',
  '/cart/checkout',
  '/search?action=subscribe',
  '/get/placeOrder',
])('needs approval for a POST to %s', (path) => {
  expect(getDecision(path)).toBe('require_approval');
});

test('needs approval for analytics that carry a profile value', () => {
  expect(getDecision('/collect', { body: 'user=sam%40example.com' })).toBe('require_approval');
});

test('needs approval for a GraphQL batch that contains a mutation', () => {
  const body = JSON.stringify([{ query: '{ tables }' }, { query: 'mutation { hold }' }]);

  expect(getDecision('/query', { body })).toBe('require_approval');
});

test('allows a GraphQL mutation that adds to the cart', () => {
  const body = JSON.stringify({ query: 'mutation Add { addItemToCart(id: 1) { id } }' });

  expect(getDecision('/graphql', { body })).toBe('allow');
});

test('allows a WebSocket heartbeat', () => {
  expect(
    getDecision('/socket', { kind: 'websocket', method: 'SEND', body: '{"type":"ping"}' }),
  ).toBe('allow');
});

test('allows the request of a button that names a later step', () => {
  expect(getDecision('/checkout/shipping', { body: 'email=sam@example.com' }, true)).toBe('allow');
});

test('needs approval when a button that names a later step places an order', () => {
  expect(getDecision('/api/orders', {}, true)).toBe('require_approval');
});
