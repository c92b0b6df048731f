const ENTRY_SOURCE = 'src/app/startApp.tsx';
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|bench|scripts|node_modules\/ai-task-agent-preview)\//;

/** `sources` are the paths in a phone bundle's source map, relative to the project root. */
export function findBundleViolations(sources: string[]): string[] {
  const paths = sources.map((source) => source.replace(/^\//, ''));
  // Without this check, a change in the path format would let every bundle pass.
  if (!paths.includes(ENTRY_SOURCE)) return [`source map does not list ${ENTRY_SOURCE}`];
  return paths
    .filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))
    .map((path) => `bundle contains ${path}`);
}
