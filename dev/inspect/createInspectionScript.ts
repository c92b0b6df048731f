import { z } from 'zod';
import { readScriptedPage } from '../model/readScriptedPage';
import { buildText, buildToolCall, type ReplyPart } from '../model/replyBuilders';
import type { Script } from '../model/Scenario';

export const inspectionRequestSchema = z.object({
  url: z.string().min(1),
  clickTargetName: z.string().nullish(),
});

export type InspectionRequest = z.infer<typeof inspectionRequestSchema>;

export interface InspectionScript {
  createReply: Script;
  /** The time from the last tool call to its result, or to now when the run ended first. */
  getLastCallDurationMs(): number;
  getError(): string | undefined;
}

/** Opens the URL, then clicks the target, searching the page for it when the snapshot omits it. */
export function createInspectionScript({
  url,
  clickTargetName,
}: InspectionRequest): InspectionScript {
  let callStartedAt = performance.now();
  let callEndedAt: number | null = null;
  let error: string | undefined;

  function createNextCall(results: { toolName: string; resultText: string }[]): ReplyPart | null {
    const lastToolName = results.at(-1)?.toolName;
    if (!lastToolName) return buildToolCall('open_page', { url });
    const page = readScriptedPage(results);
    if (!clickTargetName || !page.url || lastToolName === 'act_on_page') return null;

    const expectedName = clickTargetName.trim().toLowerCase();
    const controls = page.controls.filter(({ name }) => name.toLowerCase().includes(expectedName));
    const exactMatch = controls.find(({ name }) => name.toLowerCase() === expectedName);
    const target = exactMatch ?? (lastToolName === 'read_page' ? controls[0] : undefined);
    if (target)
      return buildToolCall('act_on_page', { actions: [{ action: 'click', ref: target.ref }] });
    if (lastToolName === 'open_page') return buildToolCall('read_page', { query: clickTargetName });
    error = `No control is named ${JSON.stringify(clickTargetName)}`;
    return null;
  }

  return {
    createReply({ messages }) {
      const receivedAt = performance.now();
      const results = messages
        .flatMap(({ parts }) => parts)
        .filter((part) => part.kind === 'tool_result')
        .map(({ toolName, text }) => ({ toolName, resultText: text }));
      const call = createNextCall(results);
      if (call) callStartedAt = receivedAt;
      else callEndedAt = receivedAt;
      return [call ?? buildText('Inspected.')];
    },
    getLastCallDurationMs: () => Math.round((callEndedAt ?? performance.now()) - callStartedAt),
    getError: () => error,
  };
}
