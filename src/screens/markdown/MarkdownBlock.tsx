import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { CodeBlock } from './CodeBlock';
import { MarkdownSpans } from './MarkdownSpans';
import { MarkdownTable } from './MarkdownTable';

export function MarkdownBlock({ token }: { token: Token }): ReactElement | null {
  const { colors } = useTheme();
  // The lexer has no extensions, so it emits only built-in tokens.
  const block = token as MarkedToken;
  switch (block.type) {
    case 'heading':
      return (
        <Text
          role="heading"
          selectable
          variant={block.depth <= 2 ? 'title' : 'reply'}
          weight="semibold"
        >
          <MarkdownSpans tokens={block.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
    case 'html':
      return (
        <Text selectable variant="reply">
          <MarkdownSpans tokens={block.type === 'paragraph' ? block.tokens : [block]} />
        </Text>
      );
    case 'list':
      return <MarkdownList list={block} />;
    case 'blockquote':
      return (
        <View style={[styles.quote, { borderLeftColor: colors.border }]}>
          {renderBlocks(block.tokens)}
        </View>
      );
    case 'code':
      return <CodeBlock code={block.text} language={block.lang} />;
    case 'table':
      return <MarkdownTable table={block} />;
    case 'hr':
      return <View style={[styles.rule, { backgroundColor: colors.border }]} />;
    default:
      return null;
  }
}

function renderBlocks(tokens: readonly Token[]): ReactElement[] {
  return tokens.map((token, index) => <MarkdownBlock key={index} token={token} />);
}

function getListMarker(list: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (item.task) return item.checked ? '☑' : '☐';
  return list.ordered ? `${Number(list.start) + index}.` : '•';
}

function MarkdownList({ list }: { list: Tokens.List }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant="reply" color="textSecondary" style={styles.marker}>
            {getListMarker(list, item, index)}
          </Text>
          <View style={styles.itemContent}>{renderBlocks(item.tokens)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: SPACING.sm, paddingLeft: SPACING.md, borderLeftWidth: 3 },
  rule: { height: 1, marginVertical: SPACING.xs },
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 18, textAlign: 'center', fontVariant: ['tabular-nums'] },
  itemContent: { flex: 1, gap: 6 },
});
