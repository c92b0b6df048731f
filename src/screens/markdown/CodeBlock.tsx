import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text as NativeText, View } from 'react-native';
import { Text } from '../../ui/Text';
import { MONOSPACE_FONT, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { CopyButton } from './CopyButton';
import { useCodeSpans } from './useCodeSpans';

interface CodeBlockProps {
  code: string;
  language: string;
  /** False while the closing fence has not arrived. */
  isComplete: boolean;
}

export function CodeBlock({ code, language, isComplete }: CodeBlockProps): ReactElement {
  const { colors } = useTheme();
  const spans = useCodeSpans(code, language, isComplete);
  return (
    <View style={[styles.block, { backgroundColor: colors.surface }]}>
      <View style={[styles.header, { borderBottomColor: colors.border }]}>
        <Text variant="caption" weight="semibold" color="textSecondary" style={styles.language}>
          {language || 'Code'}
        </Text>
        <CopyButton label="Copy code" text={code} />
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        <Text selectable variant="small" style={styles.code}>
          {spans.map(({ text, color }, index) =>
            color === 'text' ? (
              text
            ) : (
              <NativeText key={index} style={{ color: colors[color] }}>
                {text}
              </NativeText>
            ),
          )}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.field, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
  },
  language: { flex: 1 },
  content: { padding: SPACING.lg },
  code: { fontFamily: MONOSPACE_FONT },
});
