import { fromUint8Array, toUint8Array } from 'js-base64';
import type { BrowserEvent } from '../../src/core/browser/Browser';

export interface BridgeCall {
  callId: number;
  /** Property names from the root of `DeviceServerApi`. */
  path: string[];
  parameters: unknown[];
}

export type BridgeEvent =
  | { kind: 'browser_event'; sessionId: string; event: BrowserEvent }
  | { kind: 'screencast_frame'; sessionId: string; jpegBase64: string };

export type BridgeReply =
  | { kind: 'result'; callId: number; value: unknown }
  | { kind: 'error'; callId: number; errorMessage: string };

/** JSON, with `Uint8Array` values in base64. */
export function encodeMessage(message: BridgeCall | BridgeReply | BridgeEvent): string {
  return JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Uint8Array ? { $bytes: fromUint8Array(value) } : value,
  );
}

export function decodeMessage<Message>(text: string): Message {
  return JSON.parse(text, (_key, value: { $bytes?: string } | null) =>
    typeof value?.$bytes === 'string' ? toUint8Array(value.$bytes) : value,
  ) as Message;
}
