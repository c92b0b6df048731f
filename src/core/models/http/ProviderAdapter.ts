import type {
  LanguageModelV4,
  LanguageModelV4CallOptions,
  LanguageModelV4StreamPart,
} from '@ai-sdk/provider';
import type { ProviderConnection } from '../ModelBackend';
import type { ListedModel, ProviderModel } from '../ProviderModel';

/** Sends a GET to `path` under the base URL. Throws `HttpStatusError` unless the status is 2xx. */
export type FetchJson = (path: string, headers: Record<string, string>) => Promise<unknown>;

/** Everything that differs between providers. */
export interface ProviderAdapter {
  /** Must fail when the key is invalid, because this is also the key test. */
  listModels(connection: ProviderConnection, fetchJson: FetchJson): Promise<ListedModel[]>;
  createLanguageModel(
    connection: ProviderConnection,
    model: ProviderModel,
    fetch: typeof globalThis.fetch,
  ): LanguageModelV4;
  /** Returns the fields of `call` to add or replace. */
  getCallOptions?(
    model: ProviderModel,
    call: LanguageModelV4CallOptions,
  ): Partial<LanguageModelV4CallOptions>;
  createStreamTransform?(): TransformStream<LanguageModelV4StreamPart, LanguageModelV4StreamPart>;
}
