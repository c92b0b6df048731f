import type { TokenUsage } from '../chats/Message';
import type { ModelPrice } from './ProviderModel';

/** Returns millionths of a US dollar, or undefined when `price` is unknown. */
export function computeCostMicros(
  usage: TokenUsage,
  price: ModelPrice | undefined,
): number | undefined {
  if (!price) return undefined;
  const { cacheWriteTokens = 0 } = usage;
  return Math.round(
    (usage.inputTokens - usage.cachedInputTokens - cacheWriteTokens) * price.input +
      cacheWriteTokens * (price.cacheWrite ?? price.input) +
      usage.cachedInputTokens * (price.cachedInput ?? price.input) +
      usage.outputTokens * price.output,
  );
}
