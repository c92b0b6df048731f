import type { Observable } from 'rxjs';
import type { ModelClient } from './ModelClient';
import type { ModelPrice } from './ProviderModel';

/** A model of a connected provider. */
export interface AvailableModel {
  /** `<providerId>/<remoteName>`. */
  id: string;
  providerId: string;
  providerLabel: string;
  remoteName: string;
  displayName: string;
  isStarred: boolean;
  toolSupport: 'supported' | 'unsupported' | 'unknown';
  canReadImages: boolean;
  canReadPdf: boolean;
  contextTokenLimit: number;
  /** Absent when the price is unknown. */
  price?: ModelPrice;
  /** True when the model needs no internet connection. */
  isAvailableOffline?: boolean;
}

export interface ModelService {
  observeModels(): Observable<AvailableModel[]>;
  /**
   * A null `modelId` selects the default model. Emits null without a provider, and for a model that
   * is gone: a chat or task never moves to another provider by itself.
   */
  observeModel(modelId: string | null): Observable<AvailableModel | null>;
  /** The current value of `observeModel`. */
  findModel(modelId: string | null): Promise<AvailableModel | null>;
  setDefaultModel(modelId: string): Promise<void>;
  setModelStarred(modelId: string, isStarred: boolean): Promise<void>;
  createModelClient(model: AvailableModel): ModelClient;
}
