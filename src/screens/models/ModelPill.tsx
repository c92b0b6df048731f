import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Chat } from '../../core/chats/Chat';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { Text } from '../../ui/Text';
import { RADIUS, SIZE, SPACING, useTheme } from '../../ui/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useModel } from './useModel';

export function ModelPill({ chat }: { chat: Chat }): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const model = useModel(chat.modelId);
  if (model === undefined) return null;
  const modelName = model?.displayName ?? 'No model';
  return (
    <ScalePressable
      aria-label={`Model: ${modelName}`}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('ModelPicker', { chatId: chat.id, selectedModelId: model?.id });
      }}
      style={[styles.pill, { backgroundColor: colors.surface }]}
    >
      <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
        {modelName}
      </Text>
      <Icon icon={ChevronDown} color="textSecondary" size={16} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZE.target,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  name: { flexShrink: 1 },
});
