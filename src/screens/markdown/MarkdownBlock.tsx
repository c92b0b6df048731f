import type { MarkedToken, Token, Tokens } from 'marked';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { CodeBlock } from './CodeBlock';
import { isSameToken } from './MarkdownBlockList';
import { MarkdownSpans } from './MarkdownSpans';
import { MarkdownTable } from './MarkdownTable';

const CLOSING_FENCE_PATTERN = /\n *(```|~~~)+\s*$/;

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
      return (
        <CodeBlock
          code={block.text}
          language={block.lang?.split(' ')[0] ?? ''}
          isComplete={CLOSING_FENCE_PATTERN.test(block.raw)}
        />
      );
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

/** A list is one block, so its items are memoized too. */
const ListItem = memo(
  function ListItem({ item, marker }: { item: Tokens.ListItem; marker: string }): ReactElement {
    return (
      <View role="listitem" style={styles.item}>
        <Text variant="reply" color="textSecondary" style={styles.marker}>
          {marker}
        </Text>
        <View style={styles.itemContent}>{renderBlocks(item.tokens)}</View>
      </View>
    );
  },
  (previous, next) => previous.marker === next.marker && isSameToken(previous.item, next.item),
);

function MarkdownList({ list }: { list: Tokens.List }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <ListItem key={index} item={item} marker={getListMarker(list, item, index)} />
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
