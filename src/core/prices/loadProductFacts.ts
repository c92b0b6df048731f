import type { PageOpener } from '../browser/createPageOpener';
import type { ProductFacts } from '../browser/productProtocol';
import { MARKER_PATTERN } from '../money/currencyMarkers';

/** Opens `url` in its site's profile, reads it and closes it. It presses nothing. */
export async function loadProductFacts(
  pageOpener: PageOpener,
  url: string,
  signal?: AbortSignal,
): Promise<ProductFacts> {
  const driver = await pageOpener.createDriver(url, { purpose: 'Check a price' });
  const abortLoad = (): void => void driver.closePage().catch(console.error);
  signal?.addEventListener('abort', abortLoad);
  try {
    if (signal?.aborted) throw new Error('signal was aborted before the page loaded');
    await driver.loadUrl(url);
    return await driver.sendCommand('readProduct', { markerPattern: MARKER_PATTERN });
  } finally {
    signal?.removeEventListener('abort', abortLoad);
    await driver.closePage();
  }
}
