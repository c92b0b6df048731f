import type { StartupModule } from './listStartupModules';

/** Packages and scopes that only an `import()` may reach. */
const DEFERRED_PACKAGES = [
  // Providers and MCP
  '@ai-sdk',
  '@openrouter',
  '@modelcontextprotocol',
  // Documents and archives
  'docx',
  'pptxgenjs',
  'fflate',
  'htmlparser2',
  'numfmt',
  'papaparse',
  // Syntax highlighting
  'highlight.js',
  'lowlight',
  // Health
  '@kingstinct',
  'react-native-health-connect',
];

function isDeferredPath(path: string): boolean {
  return DEFERRED_PACKAGES.some((name) => path.includes(`node_modules/${name}/`));
}

/** Reports each static import that makes a launch evaluate a deferred package. */
export function findStartupViolations(modules: StartupModule[]): string[] {
  return modules
    .filter(({ path }) => !isDeferredPath(path))
    .flatMap(({ path, importedPaths }) =>
      importedPaths.filter(isDeferredPath).map((target) => `${path} imports ${target} at launch`),
    );
}
