import type { z } from 'zod';
import type { Confirmation } from '../approvals/Approval';
import type {
  Authorization,
  ConsentRequest,
  ManualControlRequest,
} from '../approvals/Authorization';
import type { Attachment, Media, ResultCard } from '../chats/Message';
import type { AvailableModel } from '../models/ModelService';
import type { Question, Run } from '../runs/Run';
import type { StepDescription } from '../runs/RunStep';

export type SideEffectLevel = 'none' | 'local_write' | 'external_write';

export interface ToolResult {
  /** What the model receives. */
  text: string;
  isError?: boolean;
  /** True when the call succeeded and changed nothing, such as a click that the page ignored. */
  hasNoEffect?: boolean;
  /** The result in the user's words, for the step log. */
  summary?: string;
  image?: Media;
  card?: ResultCard;
  /** Offered to the model for the rest of the run, in place of any tool with the same name. */
  addedTool?: Tool;
  /** True when `text` holds the user's private data; the chat is then marked as holding some. */
  hasPrivateData?: boolean;
  /**
   * What happened to an approved action. When absent, the approval is `executed`, or
   * `outcome_unknown` if `isError` is set. An unknown outcome ends the run.
   */
  approvalOutcome?:
    | { kind: 'executed'; confirmation?: Confirmation }
    | { kind: 'invalidated' }
    | { kind: 'outcome_unknown' };
}

/** What the run knows about its conversation. */
export interface ConversationFacts {
  /** Everything that the user wrote in the chat, or the task's instruction. */
  userTexts: string[];
  hasPrivateData: boolean;
  consentKeys: string[];
}

/** The run, as a tool sees it. The same object is passed to every call of one run. */
export interface ToolContext {
  readonly runId: string;
  /** Null for a scheduled check, which is read-only and ends at its first prompt. */
  readonly chatId: string | null;
  readonly model: AvailableModel;
  readonly signal: AbortSignal;
  getConversationFacts(): Promise<ConversationFacts>;
  addConsentKey(consentKey: string): Promise<void>;
  markPrivateData(): Promise<void>;
  /** The files that the user attached in this chat, oldest first. */
  listAttachments(): Attachment[];
  /** For a need that appears only once a tool has its result. Others are `Authorization`s. */
  requestConsent(consent: ConsentRequest): Promise<boolean>;
  requestManualControl(manualControl: ManualControlRequest): Promise<void>;
  /** Stores a confirmation that arrived after the latest approved action had returned. */
  setConfirmation(confirmation: Confirmation): Promise<void>;
  askQuestion(question: Question): Promise<string>;
  /** Resolves when this run may use the browser. Until then the run is `queued`. */
  acquireBrowser(): Promise<void>;
  setPage(page: Run['page']): Promise<void>;
  /** `listener` completes before the user gets the page, and again before the agent resumes. */
  addManualControlListener(listener: (isUserInControl: boolean) => Promise<void>): void;
  /** `cleanup` completes before the run's final state is stored. */
  addCleanup(cleanup: () => Promise<void>): void;
}

/** One step of the step log. */
export interface ToolAction<Result extends ToolResult = ToolResult> {
  step: StepDescription;
  /** Each is obtained in order before `execute`. An empty list allows the action. */
  authorizations: readonly Authorization[];
  execute(): Promise<Result>;
}

/**
 * Authorizes, executes and logs one action. It throws when the user refuses or the run ends; the
 * tool must let that error propagate.
 */
export type ExecuteAction = <Result extends ToolResult>(
  action: ToolAction<Result>,
) => Promise<Result>;

interface ToolDefinition<Input> {
  name: string;
  description: string;
  inputSchema: z.ZodType<Input>;
  /** Sent to the model instead of the schema derived from `inputSchema`. */
  inputJsonSchema?: Record<string, unknown>;
  sideEffectLevel: SideEffectLevel;
}

export interface SingleActionTool<Input = unknown> extends ToolDefinition<Input> {
  describeStep(input: Input): StepDescription;
  /** Without this, an `external_write` tool needs approval and the others are allowed. */
  getAuthorizations?(input: Input, context: ToolContext): Promise<Authorization[]>;
  execute(input: Input, context: ToolContext): Promise<ToolResult>;
}

/** A tool whose actions depend on what earlier ones found. Every effect is inside an action. */
export interface MultiActionTool<Input = unknown> extends ToolDefinition<Input> {
  executeActions(
    input: Input,
    context: ToolContext,
    executeAction: ExecuteAction,
  ): Promise<ToolResult>;
}

export type Tool<Input = unknown> = SingleActionTool<Input> | MultiActionTool<Input>;

/** Returns the tools that an area offers now. It is called once, when a run starts. */
export type ToolSource = (model: AvailableModel) => Promise<Tool[]>;
