import { Lexer, type Token } from 'marked';

/** A chunk can change the last block, and can merge it into the one before, as in a list. */
const OPEN_BLOCK_COUNT = 2;

function findFirstOpenIndex(tokens: readonly Token[]): number {
  const blockIndexes = tokens.flatMap((token, index) => (token.type === 'space' ? [] : [index]));
  return blockIndexes.at(-OPEN_BLOCK_COUNT) ?? 0;
}

/**
 * Returns a function with the result of `Lexer.lex`. When its text extends the previous one, it
 * parses only the open blocks, and returns the same objects for the blocks before them.
 */
export function createIncrementalLexer(): (text: string) => Token[] {
  let closedTokens: Token[] = [];
  let closedText = '';

  return (markdown) => {
    const text = markdown.replace(/\r\n?/g, '\n');
    if (text.slice(0, closedText.length) !== closedText) {
      closedTokens = [];
      closedText = '';
    }
    const tailTokens = Lexer.lex(text.slice(closedText.length));
    // A link definition applies to the whole text, so nothing is closed after one appears.
    if (Object.keys(tailTokens.links).length > 0) return Lexer.lex(text);

    const tokens = closedTokens.concat(tailTokens);
    const newlyClosedTokens = tailTokens.slice(0, findFirstOpenIndex(tailTokens));
    const newlyClosedText = newlyClosedTokens.map(({ raw }) => raw).join('');
    if (newlyClosedText !== '' && text.startsWith(newlyClosedText, closedText.length)) {
      closedTokens = closedTokens.concat(newlyClosedTokens);
      closedText = text.slice(0, closedText.length + newlyClosedText.length);
    }
    return tokens;
  };
}
