import type { TokenUsage } from '../../src/core/chats/Message';
import type { ModelRequest } from '../../src/core/models/ModelClient';
import type { ReplyPart } from './replyBuilders';

const CHARACTERS_PER_TOKEN = 4;

export function estimateUsage(request: ModelRequest, reply: ReplyPart[]): TokenUsage {
  return {
    inputTokens: Math.ceil(JSON.stringify(request).length / CHARACTERS_PER_TOKEN),
    cachedInputTokens: 0,
    outputTokens: Math.ceil(JSON.stringify(reply).length / CHARACTERS_PER_TOKEN),
  };
}
