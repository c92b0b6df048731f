import type { Observable } from 'rxjs';
import type { ModelFailure } from '../models/ModelFailure';
import type { Provider } from './Provider';
import type { ProviderInput } from './providerInputSchema';

export type ProviderTestResult =
  { kind: 'ok'; modelCount: number } | { kind: 'failed'; failure: ModelFailure };

export interface ProviderService {
  observeProviders(): Observable<Provider[]>;
  /** Adds a provider, or edits `providerId`. When editing, an empty key keeps the stored one. */
  saveProvider(input: ProviderInput, providerId?: string): Promise<Provider>;
  /** Checks the stored key, refreshes the provider's models and stores its status. */
  testProvider(providerId: string): Promise<ProviderTestResult>;
  deleteProvider(providerId: string): Promise<void>;
}
