import { firstValueFrom } from 'rxjs';
import type { Services } from '../../src/core/services/Services';

export async function loadSampleProvider({ providers }: Services): Promise<void> {
  if ((await firstValueFrom(providers.observeProviders())).length > 0) return;
  const provider = await providers.saveProvider({ kind: 'gemini', apiKey: 'sample-key' });
  await providers.testProvider(provider.id);
}
