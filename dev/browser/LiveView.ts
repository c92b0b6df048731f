export interface ViewportSize {
  width: number;
  height: number;
}

/** Trusted input from the person who holds the phone. Coordinates are CSS pixels. */
export type UserInput =
  | { kind: 'tap'; x: number; y: number }
  | { kind: 'scroll'; x: number; y: number; deltaX: number; deltaY: number }
  | { kind: 'key'; key: string }
  | { kind: 'text'; text: string };

/** What `BrowserView` needs from a session. The agent has no access to it. */
export interface LiveView {
  /** Calls `onFrame` with a base64 JPEG each time the page repaints. */
  startScreencast(onFrame: (jpegBase64: string) => void): Promise<void>;
  stopScreencast(): Promise<void>;
  setViewportSize(size: ViewportSize): Promise<void>;
  dispatchInput(input: UserInput): Promise<void>;
}
