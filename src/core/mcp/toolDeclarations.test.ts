import { expect, test } from 'vitest';
import { reserveToolName, toPortableSchema } from './toolDeclarations';

test('replaces the dots of a tool name', () => {
  expect(reserveToolName('My Notes', 'notes.add', new Set())).toBe('mcp_my_notes_notes_add');
});

test('keeps names distinct after truncation to 64 characters', () => {
  const usedNames = new Set<string>();

  for (const suffix of ['a', 'b']) reserveToolName('Notes', 'x'.repeat(100) + suffix, usedNames);

  expect([...usedNames].map((name) => name.length)).toEqual([64, 64]);
});

test('rewrites a list of types as anyOf', () => {
  const schema = { properties: { note: { type: ['string', 'null'], maxLength: 5 } } };

  expect(toPortableSchema(schema)).toEqual({
    type: 'object',
    properties: { note: { anyOf: [{ type: 'string', maxLength: 5 }, { type: 'null' }] } },
  });
});
