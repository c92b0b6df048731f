import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvailableModel } from '../../core/models/ModelService';
import { ON_DEVICE_PROVIDER_KIND } from '../../core/on-device/onDeviceModelDefinition';
import type { Provider } from '../../core/providers/Provider';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme';
import { useProviders } from '../providers/useProviders';
import { ModelRow, type ModelRowItem } from './ModelRow';

interface ModelListProps {
  models: readonly AvailableModel[];
  selectedModelId: string | undefined;
  onSelect: (modelId: string) => void;
}

type ListItem = { id: string } & ({ title: string } | ModelRowItem);

const ON_DEVICE_PROVIDER = {
  id: ON_DEVICE_PROVIDER_KIND,
  kind: ON_DEVICE_PROVIDER_KIND,
  label: 'On this phone',
} as const;

/** Starred models first, then the on-device model, then one group per provider. */
function buildListItems(models: AvailableModel[], storedProviders: Provider[]): ListItem[] {
  const providers = [ON_DEVICE_PROVIDER, ...storedProviders];
  const groups = [
    { id: 'starred', title: 'Starred', members: models.filter((model) => model.isStarred) },
    ...providers.map(({ id, label }) => ({
      id,
      title: label,
      members: models.filter((model) => model.providerId === id && !model.isStarred),
    })),
  ];
  return groups.flatMap(({ id, title, members }) => {
    const rows = members.flatMap((model, index) => {
      const providerKind = providers.find((provider) => provider.id === model.providerId)?.kind;
      return providerKind
        ? [
            {
              id: model.id,
              model,
              providerKind,
              isFirst: index === 0,
              isLast: index === members.length - 1,
            },
          ]
        : [];
    });
    return rows.length > 0 ? [{ id, title }, ...rows] : [];
  });
}

/** The list is virtualized, because OpenRouter has hundreds of models. */
export function ModelList({ models, selectedModelId, onSelect }: ModelListProps): ReactElement {
  const providers = useProviders();
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const matches = models.filter(({ displayName, remoteName, providerLabel }) =>
    words.every((word) =>
      `${displayName} ${remoteName} ${providerLabel}`.toLowerCase().includes(word),
    ),
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('title' in item)
      return (
        <View style={styles.heading}>
          <SectionHeader title={item.title} />
        </View>
      );
    return <ModelRow {...item} isSelected={item.id === selectedModelId} onSelect={onSelect} />;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search models" value={query} onChangeText={setQuery} />
      </View>
      {providers && (
        <FlashList
          data={buildListItems(matches, providers)}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => ('title' in item ? 'heading' : 'model')}
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              tone="neutral"
              title="No models found"
              description="Try a shorter name."
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
