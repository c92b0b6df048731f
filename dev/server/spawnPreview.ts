import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export interface RunningPreview {
  url: string;
  stop(): void;
}

/** Starts a preview that stops when this process exits, unless `PREVIEW_URL` names a running one. */
export async function spawnPreview(): Promise<RunningPreview> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };
  const scriptPath = resolve(__dirname, 'startPreview.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, '--port', '0'], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = (): void => void child.kill();
  process.on('exit', stop);
  for await (const line of createInterface(child.stdout)) {
    const url = /Preview ready at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return { url, stop };
  }
  throw new Error('The preview exited before it was ready');
}
