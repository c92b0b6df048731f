import { Lexer, type Token } from 'marked';

/** A chunk can change the last block, and can merge it into the one before, as in a list. */
const OPEN_BLOCK_COUNT = 2;
const GROUP_SIZE = 32;

function findFirstOpenIndex(tokens: readonly Token[]): number {
  const blockIndexes = tokens.flatMap((token, index) => (token.type === 'space' ? [] : [index]));
  return blockIndexes.at(-OPEN_BLOCK_COUNT) ?? 0;
}

/** Returns a copy of `groups` that shares every group which receives no token. */
function appendTokens(groups: readonly Token[][], tokens: readonly Token[]): Token[][] {
  const extendedGroups = [...groups];
  const remainingTokens = [...(extendedGroups.pop() ?? []), ...tokens];
  while (remainingTokens.length > 0) extendedGroups.push(remainingTokens.splice(0, GROUP_SIZE));
  return extendedGroups;
}

/**
 * Returns a function with the result of `Lexer.lex`, in groups. When its text extends the previous
 * one, it parses only the open blocks, and returns the same objects for the groups before them.
 */
export function createIncrementalLexer(): (text: string) => Token[][] {
  let closedGroups: Token[][] = [];
  let closedText = '';

  return (text) => {
    if (text.slice(0, closedText.length) !== closedText) {
      closedGroups = [];
      closedText = '';
    }
    const tailTokens = Lexer.lex(text.slice(closedText.length));
    // A link definition applies to the whole text, so nothing is closed after one appears.
    if (Object.keys(tailTokens.links).length > 0) return appendTokens([], Lexer.lex(text));

    const groups = appendTokens(closedGroups, tailTokens);
    const newlyClosedTokens = tailTokens.slice(0, findFirstOpenIndex(tailTokens));
    const newlyClosedText = newlyClosedTokens.map(({ raw }) => raw).join('');
    // The lexer rewrites carriage returns, so `raw` does not always equal the source.
    if (newlyClosedText !== '' && text.startsWith(newlyClosedText, closedText.length)) {
      closedGroups = appendTokens(closedGroups, newlyClosedTokens);
      closedText = text.slice(0, closedText.length + newlyClosedText.length);
    }
    return groups;
  };
}
