import type { PageRequest } from '../../core/browser/requests/requestProtocol';
import { addWindowListener } from '../addWindowListener';

/** A random name that the driver binds around both scripts. No page script can read it. */
declare const AGENT_CHANNEL_NAME: string;

interface HookMessages {
  /** To the isolated world, which answers true to let it pass. A null body is still being read. */
  request: Omit<PageRequest, 'body'> & { body: string | null };
  ended: { requestId: number; hasResponse: boolean };
  /** To the main world. */
  decision: { requestId: number; shouldSend: boolean };
}

// Captured before any page script runs, because a replaced built-in would see the event's name.
const { apply } = Reflect;
const { parse, stringify } = JSON;
const NativeCustomEvent = CustomEvent;
const dispatchNativeEvent = dispatchEvent.bind(window);
const queueNativeMicrotask = queueMicrotask.bind(window);
const getDetail = Reflect.getOwnPropertyDescriptor(CustomEvent.prototype, 'detail')!.get!;

/** Returns the listener's answer, or false when there is no listener. */
export function sendHookMessage<Name extends keyof HookMessages>(
  name: Name,
  message: HookMessages[Name],
): boolean {
  const init = { detail: stringify(message), cancelable: true };
  return !dispatchNativeEvent(new NativeCustomEvent(`${AGENT_CHANNEL_NAME}:${name}`, init));
}

export function addHookListener<Name extends keyof HookMessages>(
  name: Name,
  listener: (message: HookMessages[Name]) => boolean | void,
): void {
  const receiveEvent = (event: Event): void => {
    const message = parse(apply(getDetail, event, []) as string) as HookMessages[Name];
    // Page code that ran during the dispatch could read the name from `window.event`.
    if (name === 'decision') queueNativeMicrotask(() => listener(message));
    else if (listener(message)) event.preventDefault();
  };
  addWindowListener(`${AGENT_CHANNEL_NAME}:${name}`, receiveEvent);
}
