import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleViolations } from './findBundleViolations';

/** Checks the source maps that `expo export --source-maps` wrote to `outputDirectory`. */
function checkBundles(outputDirectory: string): string[] {
  return ['ios', 'android'].flatMap((platform) => {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const sources = readdirSync(bundleDirectory)
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap(
        (fileName) =>
          (
            JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')) as {
              sources: string[];
            }
          ).sources,
      );
    console.log(`${platform}: ${sources.length} modules`);
    return findBundleViolations(sources).map((violation) => `${platform}: ${violation}`);
  });
}

const violations = checkBundles(process.argv[2] ?? 'dist');
for (const violation of violations) console.error(violation);
process.exitCode = violations.length > 0 ? 1 : 0;
