import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { ModelList } from './ModelList';

export function ModelPickerScreen({ route, navigation }: ScreenProps<'ModelPicker'>): ReactElement {
  const { chatId, selectedModelId } = route.params;
  const { models, chats, device } = useServices();
  const reportFailure = useFailureToast();
  const availableModels = useObservable(() => models.observeModels(), [models]);
  const hasOnlyOnDeviceModel =
    availableModels?.length === 1 && availableModels[0]?.id === ON_DEVICE_MODEL.id;

  function selectModel(modelId: string): void {
    device.systemUi.playHaptic('selection');
    reportFailure(
      chatId ? chats.updateChat(chatId, { modelId }) : models.setDefaultModel(modelId),
      'Couldn’t change the model. Try again.',
    );
    navigation.goBack();
  }

  return (
    <Sheet
      title={chatId ? 'Choose a model' : 'Default model'}
      layout="fixed"
      onClose={navigation.goBack}
    >
      {availableModels?.length === 0 && (
        <EmptyState
          icon={KeyRound}
          title="No models yet"
          description="Add a provider and its models appear here."
          action={{ label: 'Add provider', onPress: () => navigation.replace('ProviderEdit', {}) }}
        />
      )}
      {availableModels && availableModels.length > 0 && (
        <ModelList
          models={availableModels}
          selectedModelId={selectedModelId}
          onSelect={selectModel}
        />
      )}
      {hasOnlyOnDeviceModel && (
        <View style={styles.addProvider}>
          <Button
            label="Add a provider to browse and book"
            variant="secondary"
            onPress={() => navigation.replace('ProviderEdit', {})}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ addProvider: { padding: SPACING.lg } });
