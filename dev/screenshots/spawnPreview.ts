import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

/** Starts a preview that stops when this process exits, and returns its URL. */
export async function spawnPreview(): Promise<string> {
  const scriptPath = resolve(__dirname, '../server/startPreview.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, '--port', '0'], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => child.kill());
  for await (const line of createInterface(child.stdout)) {
    const url = /Preview ready at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return url;
  }
  throw new Error('The preview exited before it was ready');
}
