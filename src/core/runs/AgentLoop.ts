import type { ModelClient } from '../models/ModelClient';
import type { ToolCallEnvironment } from '../tools/executeToolCall';
import type { StreamingReply } from './RunService';
import type { Transcript } from './Transcript';

/** Everything that the agent loop works with. Only `tools` changes during a run. */
export interface AgentLoop extends ToolCallEnvironment {
  modelClient: ModelClient;
  systemPrompt: string;
  transcript: Transcript;
  onStreamingReply(reply: StreamingReply | null): void;
}
