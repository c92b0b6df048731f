import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { MONOSPACE_FONT, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { CopyButton } from './CopyButton';

export function CodeBlock({ code, language }: { code: string; language?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors.surface }]}>
      <View style={[styles.header, { borderBottomColor: colors.border }]}>
        <Text variant="caption" weight="semibold" color="textSecondary" style={styles.language}>
          {language || 'Code'}
        </Text>
        <CopyButton label="Copy code" text={code} />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <Text selectable variant="small" style={styles.code}>
          {code}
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
