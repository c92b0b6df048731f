import { expect, test } from '@jest/globals';
import { Lexer } from 'marked';
import { createIncrementalLexer } from './createIncrementalLexer';

test.each([
  '# Title\n\nOne\n\n1. a\n\n2. b\n   - c\n\nText\n===\n\n> quote\nmore\n\nEnd',
  'Intro\n\n```js\na\n\nb\n```\n\n| A | B |\n|---|---|\n| 1 | 2 |\n\nOne\r\n\r\nTwo',
  'See [the site][1].\n\nOne\n\nTwo\n\nThree\n\n[1]: https://example.com\n\nEnd',
])('matches a full parse after each character of %j', (text) => {
  const lexText = createIncrementalLexer();

  for (let length = 1; length <= text.length; length++) {
    expect(lexText(text.slice(0, length)).flat()).toEqual([...Lexer.lex(text.slice(0, length))]);
  }
});

test('starts again when the text is replaced', () => {
  const lexText = createIncrementalLexer();
  lexText('One\n\nTwo\n\nThree\n\nFour');

  expect(
    lexText('Other')
      .flat()
      .map(({ raw }) => raw),
  ).toEqual(['Other']);
});
