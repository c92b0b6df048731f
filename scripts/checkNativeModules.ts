// Checks Swift and Kotlin without the platform SDKs: their syntax, and that each local Expo module
// exposes the names that its TypeScript declares. Install the parsers first:
//
//   npm ci --prefix scripts/native-syntax --ignore-scripts
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extname, join, resolve } from 'node:path';
import { findNameMismatches } from './native-syntax/findNameMismatches';

interface SyntaxNode {
  hasError: boolean;
  children: SyntaxNode[];
  startPosition: { row: number };
}

interface Parser {
  setLanguage(language: unknown): void;
  parse(
    source: string,
    oldTree: undefined,
    options: { bufferSize: number },
  ): { rootNode: SyntaxNode };
}

const GRAMMAR_PACKAGES: Record<string, string> = {
  '.swift': 'tree-sitter-swift',
  '.kt': '@tree-sitter-grammars/tree-sitter-kotlin',
};
const PLATFORM_EXTENSIONS: Record<string, string> = {
  apple: '.swift',
  ios: '.swift',
  android: '.kt',
};

const requireParserPackage = createRequire(resolve('scripts/native-syntax/package.json'));

function listFiles(directory: string, extensions: string[]): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => extensions.includes(extname(path)) && !/(^|\/)build\/|\.test\./.test(path))
    .map((path) => join(directory, path));
}

function readSources(directory: string, extensions: string[]): string {
  return listFiles(directory, extensions)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

function findErrorRow(node: SyntaxNode): number {
  const child = node.children.find((candidate) => candidate.hasError);
  return child ? findErrorRow(child) : node.startPosition.row;
}

function checkSyntax(path: string): string[] {
  const TreeSitterParser = requireParserPackage('tree-sitter') as new () => Parser;
  const parser = new TreeSitterParser();
  parser.setLanguage(requireParserPackage(GRAMMAR_PACKAGES[extname(path)] ?? ''));
  const source = readFileSync(path, 'utf8');
  const { rootNode } = parser.parse(source, undefined, { bufferSize: source.length * 2 + 2 });
  return rootNode.hasError ? [`${path}:${findErrorRow(rootNode) + 1}: syntax error`] : [];
}

function checkNames(moduleDirectory: string): string[] {
  const configText = readFileSync(join(moduleDirectory, 'expo-module.config.json'), 'utf8');
  const { platforms } = JSON.parse(configText) as { platforms: string[] };
  const declaration = readSources(moduleDirectory, ['.ts', '.tsx']);
  return platforms.flatMap((platform) => {
    const nativeSource = readSources(moduleDirectory, [PLATFORM_EXTENSIONS[platform] ?? '']);
    return findNameMismatches(declaration, nativeSource).map(
      (mismatch) => `${moduleDirectory} (${platform}): ${mismatch}`,
    );
  });
}

const sourcePaths = ['modules', 'plugins'].flatMap((directory) =>
  listFiles(directory, Object.keys(GRAMMAR_PACKAGES)),
);
const moduleDirectories = readdirSync('modules', { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => join('modules', entry.name));
const errors = [...sourcePaths.flatMap(checkSyntax), ...moduleDirectories.flatMap(checkNames)];

for (const error of errors) console.error(error);
console.log(
  `Checked ${sourcePaths.length} native files and ${moduleDirectories.length} modules: ${errors.length} errors`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
