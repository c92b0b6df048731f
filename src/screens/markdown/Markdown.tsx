import { Lexer } from 'marked';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme';
import { MarkdownBlock } from './MarkdownBlock';

/** The lexer returns new tokens for each chunk, so blocks are compared by their source text. */
const MemoizedBlock = memo(
  MarkdownBlock,
  (previous, next) => previous.token.raw === next.token.raw,
);

/** Renders Markdown that may still be growing. It loads no remote content. */
export function Markdown({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.blocks}>
      {Lexer.lex(text).map((token, index) => (
        <MemoizedBlock key={index} token={token} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: SPACING.md } });
