import { expect, test } from 'vitest';
import { compactMessages } from './compactMessages';

const USER_MESSAGE = { role: 'user', parts: [{ kind: 'text', text: 'Book a table' }] };

function createHistory(exchangeCount) {
  const exchanges = Array.from({ length: exchangeCount }, (_, index) => {
    const call = { callId: `${index}`, toolName: 'read' };
    const text = `page ${index} `.repeat(400);
    return [
      { role: 'assistant', parts: [{ kind: 'tool_call', ...call, inputJson: '{}' }] },
      { role: 'tool', parts: [{ kind: 'tool_result', ...call, text, isError: false }] },
    ];
  });
  return [USER_MESSAGE, ...exchanges.flat()];
}

test('returns a history that fits unchanged', () => {
  expect(compactMessages(createHistory(3), 10_000)).toEqual(createHistory(3));
});

test('keeps the request and the latest result of a history that is too long', () => {
  const history = createHistory(30);

  const compacted = compactMessages(history, 10_000);

  expect(JSON.stringify(compacted).length / 3).toBeLessThan(10_000);
  expect([compacted[0], compacted.at(-1)]).toEqual([history[0], history.at(-1)]);
});

test('keeps the prefix stable between two compactions', () => {
  const earlier = compactMessages(createHistory(9), 10_000);

  const later = compactMessages(createHistory(10), 10_000);

  expect(earlier).not.toEqual(createHistory(9));
  expect(later.slice(0, earlier.length)).toEqual(earlier);
});

test('drops the oldest turns when text alone is too long', () => {
  const turn = [
    USER_MESSAGE,
    { role: 'assistant', parts: [{ kind: 'text', text: 'a'.repeat(3_000) }] },
  ];

  const compacted = compactMessages([...Array(20).fill(turn).flat(), USER_MESSAGE], 10_000);

  expect(compacted.length).toBeLessThan(20);
  expect(compacted[0].role).toBe('user');
});
