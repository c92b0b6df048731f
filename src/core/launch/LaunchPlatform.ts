import type { Observable } from 'rxjs';
import { z } from 'zod';
import type { ExternalFile } from '../files/FilePlatform';

export interface SharedContent {
  /** Text and links. */
  texts: string[];
  files: ExternalFile[];
}

export interface ShareInbox {
  /** Returns what another app shared, or null. It stays in the inbox until `clearShare`. */
  readShare(): Promise<SharedContent | null>;
  /** Also deletes the shared files. */
  clearShare(): Promise<void>;
}

export const intentRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ask'), text: z.string() }),
  z.object({ kind: z.literal('list_tasks') }),
  z.object({ kind: z.literal('run_task'), taskId: z.string() }),
  z.object({ kind: z.literal('run_due_checks') }),
]);

export type IntentRequest = z.infer<typeof intentRequestSchema>;

export interface IntentResponse {
  /** What Siri says or Shortcuts shows. */
  dialog?: string;
  tasks?: { id: string; title: string }[];
}

/** Requests from Siri and Shortcuts. They arrive inside the process, so a link cannot forge one. */
export interface AppIntents {
  /** Must be called while the bundle loads, because the system may start the app with no UI. */
  setHandler(handler: (request: IntentRequest) => Promise<IntentResponse>): void;
}

export interface LaunchPlatform {
  /** The link that opened the interface, then each later one. Any app or page can send one. */
  readonly incomingUrl$: Observable<string>;
  readonly shareInbox: ShareInbox;
  /** Null on Android. */
  readonly appIntents: AppIntents | null;
}
