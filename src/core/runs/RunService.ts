import type { Observable } from 'rxjs';
import type { Draft } from '../chats/Chat';
import type { Tool } from '../tools/Tool';
import type { Run } from './Run';
import type { RunStep } from './RunStep';

/** The reply that the model is writing. */
export interface StreamingReply {
  /** The id under which the finished reply is stored. */
  messageId: string;
  text: string;
  reasoning: string;
}

export type SendResult =
  | { kind: 'started' | 'added_to_run'; runId: string }
  | { kind: 'empty_message' | 'message_too_long' | 'no_model' };

export type ApproveResult =
  | 'approved'
  | 'biometrics_failed'
  | 'biometrics_cancelled'
  | 'no_passcode'
  | 'no_connection'
  | 'not_pending';

export interface CheckRequest {
  taskId: string;
  modelId: string | null;
  instruction: string;
  /** The only tools that the check may call. */
  tools: Tool[];
}

export interface RunService {
  /**
   * Stores the message, clears the chat's draft and starts a run. During a run it answers the open
   * question or adds an instruction. When the first model request fails before any reply, the
   * message moves back into the draft and the failed run holds the cause.
   */
  sendMessage(chatId: string, draft: Draft): Promise<SendResult>;
  /** Starts a run on the stored messages: Retry, Regenerate and Continue. */
  continueChat(chatId: string): Promise<SendResult>;
  /** Runs a read-only check to its end. Returns null when there is no model. */
  executeCheck(request: CheckRequest): Promise<{ run: Run; replyText: string } | null>;

  observeRun(runId: string): Observable<Run | null>;
  /** Oldest first. */
  observeChatRuns(chatId: string): Observable<Run[]>;
  observeActiveRuns(): Observable<Run[]>;
  /** A chat's run that this launch found unfinished, until that chat has a later run. */
  observeInterruptedRun(): Observable<Run | null>;
  observeSteps(runId: string): Observable<RunStep[]>;
  observeStreamingReply(runId: string): Observable<StreamingReply | null>;

  /** Takes effect at the next step boundary. */
  pauseRun(runId: string): Promise<void>;
  resumeRun(runId: string): Promise<void>;
  /** Resolves when the run has ended. */
  stopRun(runId: string): Promise<void>;
  stopAllRuns(): Promise<void>;
  setForeground(runId: string, isForeground: boolean): Promise<void>;
  /** Takes effect at the next step boundary. */
  startManualControl(runId: string): Promise<void>;
  endManualControl(runId: string): Promise<void>;
  answerConsent(runId: string, isGranted: boolean): Promise<void>;
  answerQuestion(runId: string, answer: string): Promise<void>;

  /** Shows the biometric prompt, and releases the action when it succeeds. */
  approveAction(runId: string, approvalId: string): Promise<ApproveResult>;
  declineAction(runId: string, approvalId: string): Promise<void>;
  /** Withdraws the approval and returns `note` to the agent. */
  requestChange(runId: string, approvalId: string, note: string): Promise<void>;
}
