import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AvailableModel } from '../../core/models/ModelService';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme';
import { ProviderTile } from '../providers/ProviderTile';
import { useProviders } from '../providers/useProviders';

interface ModelListProps {
  models: readonly AvailableModel[];
  selectedModelId: string | undefined;
  onSelect: (modelId: string) => void;
}

function describeCapabilities(model: AvailableModel): string {
  const capabilities = [model.toolSupport === 'unsupported' ? 'Chat only' : 'Browses'];
  if (model.canReadImages) capabilities.push('reads images');
  return capabilities.join(' · ');
}

/** Starred models first, then one group per provider. */
export function ModelList({ models, selectedModelId, onSelect }: ModelListProps): ReactElement {
  const providers = useProviders() ?? [];
  const [query, setQuery] = useState('');
  const matches = models.filter((model) =>
    `${model.displayName} ${model.providerLabel}`
      .toLowerCase()
      .includes(query.trim().toLowerCase()),
  );
  const groups = [
    { id: 'starred', title: 'Starred', models: matches.filter((model) => model.isStarred) },
    ...providers.map(({ id, label }) => ({
      id,
      title: label,
      models: matches.filter((model) => model.providerId === id && !model.isStarred),
    })),
  ].filter((group) => group.models.length > 0);

  function renderModel(model: AvailableModel): ReactElement {
    const provider = providers.find(({ id }) => id === model.providerId);
    const isSelected = model.id === selectedModelId;
    return (
      <ListRow
        key={model.id}
        title={model.displayName}
        subtitle={describeCapabilities(model)}
        leading={provider && <ProviderTile kind={provider.kind} />}
        trailing={isSelected && <Icon icon={Check} color="accent" />}
        isSelected={isSelected}
        onPress={() => onSelect(model.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search models" value={query} onChangeText={setQuery} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.groups}>
        {groups.map((group) => (
          <ListGroup key={group.id} title={group.title}>
            {group.models.map(renderModel)}
          </ListGroup>
        ))}
        {matches.length === 0 && (
          <EmptyState
            icon={Search}
            tone="neutral"
            title="No models found"
            description="Try a shorter name."
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  groups: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
