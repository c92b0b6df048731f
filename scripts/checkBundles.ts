import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleViolations } from './findBundleViolations';
import { findStartupViolations } from './findStartupViolations';
import { listStartupModules, PHONE_PLATFORMS, type PhonePlatform } from './listStartupModules';

function formatMegabytes(byteCounts: number[]): string {
  return `${(byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / 1e6).toFixed(2)} MB`;
}

function readSources(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

/** Checks the bundle that `expo export --source-maps` wrote to `outputDirectory`. */
function checkBundle(outputDirectory: string, platform: PhonePlatform): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const paths = readdirSync(bundleDirectory).map((fileName) => join(bundleDirectory, fileName));
  const sources = paths.filter((path) => path.endsWith('.map')).flatMap(readSources);
  const bundlePaths = paths.filter((path) => !path.endsWith('.map'));
  const size = formatMegabytes(bundlePaths.map((path) => statSync(path).size));
  console.log(`${platform}: the bundle has ${sources.length} modules in ${size}`);
  return findBundleViolations(sources);
}

async function checkStartup(platform: PhonePlatform): Promise<string[]> {
  const modules = await listStartupModules(platform);
  const size = formatMegabytes(modules.map(({ byteCount }) => byteCount));
  console.log(
    `${platform}: a launch evaluates at most ${modules.length} modules with ${size} of source, besides React Native`,
  );
  return findStartupViolations(modules);
}

async function checkBundles(outputDirectory: string): Promise<void> {
  for (const platform of PHONE_PLATFORMS) {
    const violations = [
      ...checkBundle(outputDirectory, platform),
      ...(await checkStartup(platform)),
    ];
    for (const violation of violations) console.error(`${platform}: ${violation}`);
    if (violations.length > 0) process.exitCode = 1;
  }
}

checkBundles(process.argv[2] ?? 'dist').catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
