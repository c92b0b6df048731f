import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme';
import { MarkdownBlock } from './MarkdownBlock';
import { MarkdownBlockList } from './MarkdownBlockList';

/** Renders Markdown that may still be growing. It loads no remote content. */
export const Markdown = memo(function Markdown({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.blocks}>
      <MarkdownBlockList text={text} Block={MarkdownBlock} />
    </View>
  );
});

const styles = StyleSheet.create({ blocks: { gap: SPACING.md } });
