import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '..');
const ICON_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/@lobehub/icons-static-svg/icons');
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'src/screens/providers/providerLogos.json');
const LICENSE = 'From @lobehub/icons-static-svg, MIT License, Copyright (c) 2023 LobeHub';
const ICON_NAMES = [
  'gemini',
  'openrouter',
  'openai',
  'anthropic',
  'groq',
  'deepseek',
  'mistral',
  'xai',
];

/** Each icon is monochrome, on a 24 by 24 view box. */
function readIconPaths(name: string): string[] {
  const svg = readFileSync(join(ICON_DIRECTORY, `${name}.svg`), 'utf8');
  return [...svg.matchAll(/<path[^>]* d="([^"]+)"/g)].flatMap((match) => match[1] ?? []);
}

// The package's React Native edition is one module with every logo, so only these are copied.
const paths = Object.fromEntries(ICON_NAMES.map((name) => [name, readIconPaths(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ license: LICENSE, paths }, null, 2)}\n`);
