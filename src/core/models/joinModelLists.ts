import { formatModelName } from './formatModelName';
import type { ListedModel, ProviderModel } from './ProviderModel';

const DEFAULT_CONTEXT_TOKEN_LIMIT = 32_000;

function joinModel(listed: ListedModel, known: ProviderModel | undefined): ProviderModel {
  return {
    remoteName: listed.remoteName,
    displayName: known?.displayName ?? listed.displayName ?? formatModelName(listed.remoteName),
    toolSupport: listed.toolSupport ?? known?.toolSupport ?? 'unknown',
    canReadImages: listed.canReadImages ?? known?.canReadImages ?? false,
    canReadPdf: listed.canReadPdf ?? known?.canReadPdf ?? false,
    contextTokenLimit:
      listed.contextTokenLimit ?? known?.contextTokenLimit ?? DEFAULT_CONTEXT_TOKEN_LIMIT,
    price: listed.price ?? known?.price,
  };
}

/** Returns the live list, completed from the catalogue, with catalogued models first. */
export function joinModelLists(
  catalogModels: readonly ProviderModel[],
  listedModels: readonly ListedModel[],
): ProviderModel[] {
  const remainingModels = new Map(listedModels.map((model) => [model.remoteName, model]));
  const models: ProviderModel[] = [];
  for (const known of catalogModels) {
    const listed = remainingModels.get(known.remoteName);
    if (listed) models.push(joinModel(listed, known));
    remainingModels.delete(known.remoteName);
  }
  return [...models, ...[...remainingModels.values()].map((model) => joinModel(model, undefined))];
}
