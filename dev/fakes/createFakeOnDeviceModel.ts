import { BehaviorSubject } from 'rxjs';
import type { OnDeviceModel, OnDeviceStatus } from '../../src/core/on-device/OnDeviceModel';

export type FakeOnDeviceModel = OnDeviceModel & {
  readonly status$: BehaviorSubject<OnDeviceStatus>;
};

/** About the 4,096 tokens of Apple's model. */
const MAX_CONTEXT_LENGTH = 14_000;

export const FAKE_ON_DEVICE_REPLY =
  'I’m the preview’s scripted **on-device model**. On a supported iPhone, Apple’s model answers here without a connection.';

export function createFakeOnDeviceModel({
  status$ = new BehaviorSubject<OnDeviceStatus>('unsupported'),
  wordDelayMs = 0,
} = {}): FakeOnDeviceModel {
  return {
    status$,
    getStatus: async () => status$.value,
    async generateReply(request, onText, signal) {
      if (JSON.stringify(request).length > MAX_CONTEXT_LENGTH) return 'context_full';
      let text = '';
      for (const word of FAKE_ON_DEVICE_REPLY.split(/(?= )/)) {
        await new Promise((resolve) => setTimeout(resolve, wordDelayMs));
        if (signal.aborted) return 'cancelled';
        text += word;
        onText(text);
      }
      return 'completed';
    },
  };
}
