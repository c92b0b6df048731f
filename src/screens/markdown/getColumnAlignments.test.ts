import { expect, test } from '@jest/globals';
import { lexer, type Tokens } from 'marked';
import { getColumnAlignments } from './getColumnAlignments';

function parseTable(...lines: string[]) {
  return lexer(lines.join('\n'))[0] as Tokens.Table;
}

test.each(['$1,840', '**$39.00**', '-3.5%', '5 years', '12,50 €'])('right-aligns %s', (text) => {
  const table = parseTable('|A|B|', '|-|-|', `|x|${text}|`, '|y|–|');

  expect(getColumnAlignments(table)).toEqual(['left', 'right']);
});

test('left-aligns a column that also contains prose', () => {
  const table = parseTable('|A|B|', '|-|-|', '|x|$40|', '|y|14 Pier Road|');

  expect(getColumnAlignments(table)).toEqual(['left', 'left']);
});

test('keeps a declared alignment', () => {
  const table = parseTable('|A|B|', '|-|:-:|', '|x|40|');

  expect(getColumnAlignments(table)).toEqual(['left', 'center']);
});
