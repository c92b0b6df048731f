import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { AvailableModel } from '../../core/models/ModelService';
import type { ModelProviderKind } from '../../core/providers/Provider';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { ProviderTile } from '../providers/ProviderTile';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { describeModel } from './describeModel';

export interface ModelRowItem {
  model: AvailableModel;
  providerKind: ModelProviderKind;
  /** The position in its group, whose outer corners are rounded. */
  isFirst: boolean;
  isLast: boolean;
}

interface ModelRowProps extends ModelRowItem {
  isSelected: boolean;
  onSelect: (modelId: string) => void;
}

export function ModelRow({
  model,
  providerKind,
  isFirst,
  isLast,
  isSelected,
  onSelect,
}: ModelRowProps): ReactElement {
  const { colors } = useTheme();
  const { models, device } = useServices();
  const reportFailure = useFailureToast();

  function toggleStar(): void {
    device.systemUi.playHaptic('selection');
    reportFailure(
      models.setModelStarred(model.id, !model.isStarred),
      'Couldn’t save that. Try again.',
    );
  }

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(model.id)}
        style={({ pressed }) => [styles.option, pressed && styles.pressed]}
      >
        <ProviderTile kind={providerKind} />
        <View style={styles.text}>
          <Text weight="medium">{model.displayName}</Text>
          <Text variant="caption" color="textSecondary">
            {describeModel(model)}
          </Text>
        </View>
        {isSelected && <Icon icon={Check} color="accent" />}
      </Pressable>
      <IconButton
        icon={Star}
        label={`${model.isStarred ? 'Unstar' : 'Star'} ${model.displayName}`}
        variant="plain"
        color={model.isStarred ? 'warning' : 'textSecondary'}
        isFilled={model.isStarred}
        onPress={toggleStar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: { position: 'absolute', top: 0, right: 0, left: 66, height: 1 },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: 11,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1, paddingLeft: SPACING.md },
});
