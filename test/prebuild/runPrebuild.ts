import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const INPUT_PATHS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs `expo prebuild` on a temporary copy of the project, and returns the copy's directory. */
export function runPrebuild(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of INPUT_PATHS) cpSync(path, join(outputDirectory, path), { recursive: true });
  symlinkSync(realpathSync('node_modules'), join(outputDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return outputDirectory;
}
