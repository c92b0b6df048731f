import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useModel } from '../models/useModel';
import { Suggestions } from './Suggestions';

interface ChatEmptyStateProps {
  modelId: string | null;
  onSelect: (text: string) => void;
}

export function ChatEmptyState({ modelId, onSelect }: ChatEmptyStateProps): ReactElement {
  // Every suggestion needs tools, which the on-device model lacks.
  const isOnDevice = useModel(modelId)?.id === ON_DEVICE_MODEL.id;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.topSpacer} />
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {isOnDevice ? 'What would you like to know?' : 'What should I take care of?'}
        </Text>
        <Text color="textSecondary">
          {isOnDevice
            ? 'Quick answers that stay on this phone and work offline. To browse or book, choose another model.'
            : 'I’ll ask before anything final.'}
        </Text>
      </View>
      {!isOnDevice && <Suggestions onSelect={onSelect} />}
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
