import { onDeviceModelModule } from '../../../modules/on-device-model/src/OnDeviceModelModule';
import type { OnDeviceModel } from '../../core/on-device/OnDeviceModel';

export function createOnDeviceModel(): OnDeviceModel | null {
  const nativeModule = onDeviceModelModule;
  if (!nativeModule) return null;
  let requestCount = 0;
  return {
    getStatus: () => nativeModule.getStatus(),
    async generateReply(request, onText, signal) {
      if (signal.aborted) return 'cancelled';
      const requestId = ++requestCount;
      const cancelReply = (): void => void nativeModule.cancelReply(requestId);
      const subscription = nativeModule.addListener('onText', (event) => {
        if (event.requestId === requestId) onText(event.text);
      });
      signal.addEventListener('abort', cancelReply);
      try {
        const { outcome, text } = await nativeModule.generateReply(requestId, request);
        onText(text);
        return outcome;
      } finally {
        subscription.remove();
        signal.removeEventListener('abort', cancelReply);
      }
    },
  };
}
