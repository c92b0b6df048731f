import type { AvailableModel } from '../../core/models/ModelService';
import type { ModelPrice } from '../../core/models/ProviderModel';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';

/** US dollars per million tokens, at three input tokens for each output token. */
const LOW_COST_LIMIT = 1.5;
const MEDIUM_COST_LIMIT = 6;

function describePrice({ input, output }: ModelPrice): string {
  const blendedPrice = (3 * input + output) / 4;
  if (blendedPrice === 0) return 'free';
  if (blendedPrice < LOW_COST_LIMIT) return 'low\u00A0cost';
  return blendedPrice < MEDIUM_COST_LIMIT ? 'medium\u00A0cost' : 'high\u00A0cost';
}

const TOOL_LABELS = { supported: 'Browses', unsupported: 'Chat only', unknown: 'May browse' };

/** Returns for example "Browses · reads images · low cost". */
export function describeModel({
  id,
  toolSupport,
  canReadImages,
  isAvailableOffline,
  price,
}: AvailableModel): string {
  return [
    id === ON_DEVICE_MODEL.id ? 'Quick answers' : TOOL_LABELS[toolSupport],
    canReadImages && 'reads images',
    isAvailableOffline && 'works offline',
    price && describePrice(price),
  ]
    .filter(Boolean)
    .join(' · ');
}
