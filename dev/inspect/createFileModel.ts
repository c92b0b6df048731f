import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { buildText, buildToolCall, type ReplyPart } from '../model/replyBuilders';
import { formatModelRequest } from './formatModelRequest';
import type { UnattendedChatOptions } from './runUnattendedChat';

const POLL_INTERVAL_MS = 100;
const REPLY_FORMAT = `{"text": "optional", "toolCalls": [{"name": "tool_name", "input": {}}]}. A reply without toolCalls ends the run.`;

const replySchema = z.strictObject({
  text: z.string().optional(),
  toolCalls: z
    .array(z.object({ name: z.string(), input: z.record(z.string(), z.unknown()) }))
    .default([]),
});

/** Reports each malformed version of the file, and waits for a correct one. */
async function waitForReply(path: string, logLine: (line: string) => void): Promise<ReplyPart[]> {
  let rejectedJson = '';
  for (;;) {
    const json = existsSync(path) ? readFileSync(path, 'utf8') : '';
    try {
      if (json !== rejectedJson) {
        const { text, toolCalls } = replySchema.parse(JSON.parse(json));
        const calls = toolCalls.map(({ name, input }) => buildToolCall(name, input));
        return text ? [buildText(text), ...calls] : calls;
      }
    } catch (error) {
      rejectedJson = json;
      logLine(`${path} is not a valid reply: ${String(error)}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** A model that writes `N.request.md` in `directory` and takes its reply from `N.reply.json`. */
export function createFileModel(
  directory: string,
  logLine: (line: string) => void,
): UnattendedChatOptions['createReply'] {
  let requestCount = 0;
  return async (request, fileStorage) => {
    for (const part of request.messages.flatMap(({ parts }) => parts)) {
      if (part.kind !== 'tool_result' || !part.image) continue;
      const imagePath = join(directory, part.image.path);
      mkdirSync(dirname(imagePath), { recursive: true });
      writeFileSync(imagePath, await fileStorage.readBytes(part.image.path));
    }
    const basePath = join(directory, String(++requestCount));
    const instruction = `## Your reply\nWrite ${basePath}.reply.json as ${REPLY_FORMAT}`;
    // The rename makes the file appear complete.
    writeFileSync(`${basePath}.partial`, `${formatModelRequest(request)}\n\n${instruction}\n`);
    renameSync(`${basePath}.partial`, `${basePath}.request.md`);
    logLine(`Wrote ${basePath}.request.md`);
    return waitForReply(`${basePath}.reply.json`, logLine);
  };
}
