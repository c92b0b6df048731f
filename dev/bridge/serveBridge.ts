import type { WebSocket } from 'ws';
import { decodeMessage, encodeMessage, type BridgeCall, type BridgeReply } from './bridgeMessages';

function resolvePath(api: object, path: string[]): unknown {
  return path.reduce<unknown>((target, key) => {
    if (!Object.hasOwn(target as object, key))
      throw new Error(`No member exists at path "${path.join('.')}"`);
    return (target as Record<string, unknown>)[key];
  }, api);
}

async function executeCall(
  api: Promise<object>,
  { callId, path, parameters }: BridgeCall,
): Promise<BridgeReply> {
  try {
    const member = resolvePath(await api, path);
    const value: unknown = typeof member === 'function' ? await member(...parameters) : member;
    return { kind: 'result', callId, value };
  } catch (error) {
    return {
      kind: 'error',
      callId,
      errorMessage: error instanceof Error ? error.message : String(error),
    };
  }
}

/** Answers the calls that `connectBridge` sends. */
export function serveBridge(socket: WebSocket, api: Promise<object>): void {
  socket.on('message', async (data) => {
    socket.send(encodeMessage(await executeCall(api, decodeMessage<BridgeCall>(String(data)))));
  });
}
