import type { AvailableModel } from '../../core/models/ModelService';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

/** A null `modelId` selects the default model. Returns null without a provider. */
export function useModel(modelId: string | null): AvailableModel | null | undefined {
  const { models } = useServices();
  return useObservable(() => models.observeModel(modelId), [models, modelId]);
}
