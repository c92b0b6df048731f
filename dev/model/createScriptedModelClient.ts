import type { ModelClient } from '../../src/core/models/ModelClient';
import { createScriptedReply } from './createScriptedReply';
import { estimateUsage } from './estimateUsage';
import { toMessagePart } from './replyBuilders';
import type { Script } from './Scenario';

/** A test passes its own `script` to replace the scenarios. */
export function createScriptedModelClient(script: Script = createScriptedReply): ModelClient {
  return {
    async *sendMessages(request, signal) {
      const reply = script(request);
      for (const [index, part] of reply.entries()) {
        if (signal.aborted) return;
        if (part.kind === 'text') yield { kind: 'text_delta', text: part.text };
        const callId = `call_${request.messages.length}_${index}`;
        yield { kind: 'part', part: toMessagePart(part, callId) };
      }
      const reason = reply.some(({ kind }) => kind === 'tool_call') ? 'tool_calls' : 'stop';
      yield { kind: 'finish', reason, usage: estimateUsage(request, reply) };
    },
  };
}
