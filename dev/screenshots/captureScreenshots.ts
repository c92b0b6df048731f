import { readdirSync } from 'node:fs';
import { parse, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { openPhone } from '../../test/acceptance/support/openPhone';
import { findChromiumPath } from '../browser/findChromiumPath';
import {
  ALL_VARIANTS,
  REGULAR_VIEWPORT,
  THEME_VARIANTS,
  type DisplayVariant,
} from './displayVariants';
import { findAccessibilityProblems } from './findAccessibilityProblems';
import type { ScreenshotFlow } from './ScreenshotFlow';
import { spawnPreview } from '../server/spawnPreview';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../artifacts/screenshots');
const FLOW_DIRECTORY = resolve(__dirname, 'flows');
const TRANSITION_DURATION_MS = 400;

async function applyVariant(page: Page, variant: DisplayVariant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.evaluate(({ colorScheme, fontScale }) => {
    window.preview.display.colorScheme$.next(colorScheme);
    window.preview.display.fontScale$.next(fontScale);
  }, variant);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

/** Saves the screen in each variant and returns the accessibility problems of the last one. */
async function captureScreen(
  page: Page,
  name: string,
  variants: DisplayVariant[],
): Promise<string[]> {
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, `${name}-${variant.name}.png`) });
  }
  return (await findAccessibilityProblems(page)).map((problem) => `${name}: ${problem}`);
}

/** Usage: `npm run capture:screenshots -- [--quick] [FLOW ...]`. Returns the problems found. */
async function captureScreenshots(): Promise<string[]> {
  const { values, positionals } = parseArgs({
    options: { quick: { type: 'boolean' } },
    allowPositionals: true,
  });
  const variants = values.quick ? THEME_VARIANTS : ALL_VARIANTS;
  const allFlowNames = readdirSync(FLOW_DIRECTORY).map((fileName) => parse(fileName).name);
  const { url: previewUrl } = await spawnPreview();
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu'],
  });
  const problems: string[] = [];
  for (const flowName of positionals.length > 0 ? positionals : allFlowNames) {
    const flowUrl = pathToFileURL(resolve(FLOW_DIRECTORY, `${flowName}.ts`));
    const { runFlow } = (await import(flowUrl.href)) as { runFlow: ScreenshotFlow };
    const context = await browser.newContext({
      viewport: REGULAR_VIEWPORT,
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    const phone = await openPhone(page, previewUrl);
    try {
      await runFlow(phone, async (name) => {
        problems.push(...(await captureScreen(page, name, variants)));
      });
    } catch (error) {
      await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, `${flowName}-failure.png`) });
      problems.push(`Flow ${flowName} failed: ${(error as Error).stack}`);
    }
    await phone.control((preview) => preview.eraseDevice());
    await context.close();
  }
  await browser.close();
  return problems;
}

void captureScreenshots().then((problems) => {
  console.log([...problems, `Wrote ${OUTPUT_DIRECTORY}; ${problems.length} problems`].join('\n'));
  process.exit(problems.length > 0 ? 1 : 0);
});
