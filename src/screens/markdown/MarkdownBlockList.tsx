import type { Token } from 'marked';
import { memo, useState, type ComponentType, type ReactNode } from 'react';
import { createIncrementalLexer } from './createIncrementalLexer';

const REFERENCE_LINK_PATTERN = /\](?!\()/;

interface BlockProps {
  token: Token;
  Block: ComponentType<{ token: Token }>;
}

/** Equal source text renders alike, unless it has a reference link whose definition came later. */
export function isSameToken(first: Token, second: Token | undefined): boolean {
  return first === second || (first.raw === second?.raw && !REFERENCE_LINK_PATTERN.test(first.raw));
}

const MemoizedBlock = memo(
  function MemoizedBlock({ token, Block }: BlockProps): ReactNode {
    return <Block token={token} />;
  },
  (previous, next) => isSameToken(previous.token, next.token),
);

/** Grouping keeps the number of elements that a chunk creates small in a long reply. */
const BlockGroup = memo(function BlockGroup({
  tokens,
  Block,
}: Pick<BlockProps, 'Block'> & { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <MemoizedBlock key={index} token={token} Block={Block} />);
});

/** Renders `Block` for each block of `text`, and again only when that block changes. */
export function MarkdownBlockList({
  text,
  Block,
}: Pick<BlockProps, 'Block'> & { text: string }): ReactNode {
  const [lexText] = useState(createIncrementalLexer);
  return lexText(text).map((tokens, index) => (
    <BlockGroup key={index} tokens={tokens} Block={Block} />
  ));
}
