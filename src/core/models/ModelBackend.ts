import type { ProviderKind } from '../providers/Provider';
import type { ModelClient } from './ModelClient';
import type { ModelFailure } from './ModelFailure';
import type { ListedModel, ProviderModel } from './ProviderModel';

/** A provider with its key. It lives for one request and is never stored. */
export interface ProviderConnection {
  providerId: string;
  providerLabel: string;
  kind: ProviderKind;
  baseUrl: string;
  apiKey: string;
}

export type ModelListResult =
  { kind: 'ok'; models: ListedModel[] } | { kind: 'failed'; failure: ModelFailure };

/** The providers' remote APIs. */
export interface ModelBackend {
  listModels(connection: ProviderConnection, signal: AbortSignal): Promise<ModelListResult>;
  createModelClient(connection: ProviderConnection, model: ProviderModel): ModelClient;
}
