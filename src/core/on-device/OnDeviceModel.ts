export type OnDeviceStatus = 'available' | 'unsupported' | 'turned_off' | 'downloading';

export interface OnDeviceRequest {
  instructions: string;
  /** The earlier turns, oldest first. */
  history: { isUser: boolean; text: string }[];
  prompt: string;
}

export type OnDeviceOutcome =
  'completed' | 'cancelled' | 'context_full' | 'refused' | 'unsupported_language' | 'busy';

/** The operating system's language model. */
export interface OnDeviceModel {
  getStatus(): Promise<OnDeviceStatus>;
  /** Calls `onText` with the whole reply so far, each time that it grows. */
  generateReply(
    request: OnDeviceRequest,
    onText: (text: string) => void,
    signal: AbortSignal,
  ): Promise<OnDeviceOutcome>;
}
