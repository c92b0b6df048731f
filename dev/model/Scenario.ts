import type { ModelRequest, ToolDeclaration } from '../../src/core/models/ModelClient';
import type { ReplyPart } from './replyBuilders';

export interface CompletedToolCall {
  toolName: string;
  inputJson: string;
  resultText: string;
}

/** The part of a request that follows the user message which started the scenario. */
export interface ScriptedTurn {
  userText: string;
  /** What the user wrote after `userText`, oldest first. */
  laterUserTexts: string[];
  /** Oldest first. */
  toolCalls: CompletedToolCall[];
  /** True for the first reply after Continue or Retry, when the earlier run's page is closed. */
  isResumed: boolean;
  tools: readonly ToolDeclaration[];
  request: ModelRequest;
}

/** One job of the scripted model. It keeps no state: each reply follows from the turn alone. */
export interface Scenario {
  /** A request that the user can type, listed in the fallback reply. */
  exampleRequest?: string;
  isMatch(userText: string): boolean;
  createReply(turn: ScriptedTurn): ReplyPart[];
}

export type Script = (request: ModelRequest) => ReplyPart[];
