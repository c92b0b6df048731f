import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Suggestions } from './Suggestions';

export function ChatEmptyState({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.topSpacer} />
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          What should I take care of?
        </Text>
        <Text color="textSecondary">I’ll ask before anything final.</Text>
      </View>
      <Suggestions onSelect={onSelect} />
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  heading: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
});
