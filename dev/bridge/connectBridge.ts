import { Subject, type Observable } from 'rxjs';
import type { DeviceServerApi } from '../server/createDeviceServerApi';
import { decodeMessage, encodeMessage, type BridgeEvent, type BridgeReply } from './bridgeMessages';

/** `Target` as the page sees it: a method becomes asynchronous, and a value becomes a getter. */
export type Remote<Target> = Target extends (...parameters: infer Parameters) => infer Result
  ? (...parameters: Parameters) => Promise<Awaited<Result>>
  : Target extends string | number | boolean | readonly unknown[]
    ? () => Promise<Target>
    : { readonly [Key in keyof Target]-?: Remote<Target[Key]> };

export interface Bridge {
  readonly server: Remote<DeviceServerApi>;
  readonly event$: Observable<BridgeEvent>;
}

type SendCall = (path: string[], parameters: unknown[]) => Promise<unknown>;

function createRemote(sendCall: SendCall, path: string[]): unknown {
  return new Proxy(() => undefined, {
    // Without `then`, `await` does not mistake the proxy for a promise.
    get: (_target, key) =>
      typeof key === 'string' && key !== 'then'
        ? createRemote(sendCall, [...path, key])
        : undefined,
    apply: (_target, _receiver, parameters) => sendCall(path, parameters),
  });
}

/** Connects the page to the parts of its device that run in the development server. */
export function connectBridge(deviceId: string, onClose: () => void): Bridge {
  const socket = new WebSocket(`ws://${location.host}/preview/bridge?deviceId=${deviceId}`);
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  const event$ = new Subject<BridgeEvent>();
  const replyHandlers = new Map<number, (reply: BridgeReply) => void>();
  let nextCallId = 0;

  socket.addEventListener('close', onClose);
  socket.addEventListener('message', ({ data }) => {
    const message = decodeMessage<BridgeReply | BridgeEvent>(data as string);
    if (!('callId' in message)) return event$.next(message);
    replyHandlers.get(message.callId)?.(message);
    replyHandlers.delete(message.callId);
  });

  const sendCall: SendCall = async (path, parameters) => {
    await opened;
    const callId = nextCallId++;
    socket.send(encodeMessage({ callId, path, parameters }));
    const reply = await new Promise<BridgeReply>((resolve) => replyHandlers.set(callId, resolve));
    if (reply.kind === 'error') throw new Error(reply.errorMessage);
    return reply.value;
  };

  return { server: createRemote(sendCall, []) as Remote<DeviceServerApi>, event$ };
}
