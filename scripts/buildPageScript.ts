import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

function bundleScript(entryFileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(SOURCE_DIRECTORY, 'page-script', entryFileName)],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari17', 'chrome120'],
    write: false,
  });
  return JSON.stringify(outputFiles.map(({ text }) => text).join(''));
}

writeFileSync(
  path.join(SOURCE_DIRECTORY, 'core/browser/pageScript.generated.ts'),
  `// Generated from src/page-script by \`npm run build:page-script\`.
export const ISOLATED_WORLD_SCRIPT: string = ${bundleScript('isolatedWorld.ts')};
export const MAIN_WORLD_SCRIPT: string = ${bundleScript('mainWorld.ts')};
`,
);
