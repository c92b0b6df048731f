import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { chromium, type Page } from '@playwright/test';
import { openPhone } from '../../test/acceptance/support/openPhone';
import { findChromiumPath } from '../browser/findChromiumPath';
import { SCREENSHOT_FLOWS } from './screenshotFlows';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../artifacts/screenshots');
const TRANSITION_DURATION_MS = 500;

/** Starts a preview that stops when this process exits, and returns its URL. */
async function spawnPreview(): Promise<string> {
  const scriptPath = resolve(__dirname, '../server/startPreview.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, '--port', '0'], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => child.kill());
  for await (const line of createInterface(child.stdout)) {
    const url = /Preview ready at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return url;
  }
  throw new Error('The preview exited before it was ready');
}

async function captureBothThemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}

/** Runs the flows named in `flowNames`, or all of them when it is empty. */
async function captureScreenshots(flowNames: string[]): Promise<void> {
  const previewUrl = process.env.PREVIEW_URL ?? (await spawnPreview());
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const [flowName, runFlow] of Object.entries(SCREENSHOT_FLOWS)) {
    if (flowNames.length > 0 && !flowNames.includes(flowName)) continue;
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
    });
    const phone = await openPhone(page, previewUrl);
    await runFlow(phone, (name) => captureBothThemes(page, name));
    await phone.control((preview) => preview.eraseDevice());
    await page.close();
  }
  await browser.close();
  console.log(`Wrote ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots(process.argv.slice(2)).then(() => process.exit());
