import type { z } from 'zod';
import type { Authorization } from '../approvals/Authorization';
import type { DetailRow } from '../approvals/Approval';
import type { ToolResult } from '../tools/Tool';
import type { IntegrationName } from './integrationGrants';

/** What one call will do. Planning may read, and must not write. */
export interface OperationPlan {
  /** The step's title when it has succeeded, in the user's words. */
  title: string;
  activeTitle: string;
  /** Absent for a read, and for a write that needs no prompt. */
  authorization?: Authorization;
  /** A string is a successful result. Either text reaches the model as untrusted. */
  execute(): Promise<string | ToolResult>;
}

export interface Operation {
  inputSchema: z.ZodObject;
  planCall(input: unknown): Promise<OperationPlan>;
}

/** The model sees one tool for each integration, and selects an operation with `action`. */
export interface Integration {
  name: IntegrationName;
  toolName: string;
  /** Follows the operations' signatures in the tool's description. */
  usageNote?: string;
  /** What the provider receives, in the user's words, such as "the events that it looks up". */
  sharedData: string;
  operations: Record<string, Operation>;
}

export const INTEGRATION_LABELS: Record<IntegrationName, string> = {
  calendar: 'Calendar',
  reminders: 'Reminders',
  contacts: 'Contacts',
  maps: 'Maps',
  weather: 'Weather',
  health: 'Health',
  music: 'Music',
  home: 'Home',
  files: 'Files',
};

export function defineOperation<Schema extends z.ZodObject>(
  inputSchema: Schema,
  planCall: (input: z.infer<Schema>) => OperationPlan | Promise<OperationPlan>,
): Operation {
  return { inputSchema, planCall: async (input) => planCall(inputSchema.parse(input)) };
}

/** Asks for one tap before a write. A row of `values` without a value is omitted. */
export function requireWriteConsent(
  text: { title: string; description: string; confirmLabel: string },
  values: Record<string, string | null | undefined>,
): Authorization {
  return { decision: 'require_consent', consent: { ...text, details: toDetailRows(values) } };
}

export function toDetailRows(values: Record<string, string | null | undefined>): DetailRow[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
