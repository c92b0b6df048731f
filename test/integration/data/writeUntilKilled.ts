// A child process of kill.test.ts. Usage: node writeUntilKilled.js DIRECTORY WRITE_COUNT
import fs from 'node:fs';
import { join } from 'node:path';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../../dev/fakes/createNodeSqliteDriver';
import { createChatService } from '../../../src/core/chats/createChatService';
import { openDatabase } from '../../../src/core/database/openDatabase';

const STDOUT = 1;
const [directory, writeCountText] = process.argv.slice(2) as [string, string];
const { writeSync } = fs;

/** SQLite writes through `fs.writeSync`. The last write stores half of its bytes, then kills. */
function killAtWrite(writeCount: number): void {
  let remainingCount = writeCount;
  const writeOrKill = (
    descriptor: number,
    buffer: Uint8Array,
    offset: number,
    length: number,
    position: number,
  ) => {
    if (--remainingCount > 0) return writeSync(descriptor, buffer, offset, length, position);
    writeSync(descriptor, buffer, offset, Math.floor(length / 2), position);
    process.kill(process.pid, 'SIGKILL');
  };
  Object.assign(fs, { writeSync: writeOrKill });
}

async function writeRecords(): Promise<void> {
  const device = createFakeDevice();
  const sqlite = createNodeSqliteDriver({ directory: join(directory, 'databases') });
  const database = await openDatabase({ ...device, sqlite });
  const chats = createChatService({ ...device, database });
  while (true) {
    const { id: chatId } = await chats.createChat();
    for (const length of [20, 9_000, 300]) {
      const parts = [{ kind: 'text' as const, text: 'word '.repeat(length / 5) }];
      const id = device.cryptography.createUuid();
      await chats.appendMessage({ id, chatId, runId: 'run', role: 'user', parts });
      writeSync(STDOUT, `${id}\n`);
    }
    // A deletion checkpoints the journal, so kills also hit writes to the main file.
    await chats.deleteChat((await chats.createChat()).id);
  }
}

killAtWrite(Number(writeCountText));
void writeRecords();
