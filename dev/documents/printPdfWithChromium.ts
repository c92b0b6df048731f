import { chromium } from 'playwright-core';
import type { PrintJob } from '../../src/core/files/FilePlatform';
import { findChromiumPath } from '../browser/findChromiumPath';

const POINTS_PER_INCH = 72;

/** Stands in for the phone's print service. The margin comes from the `@page` rule, as on Android. */
export async function printPdfWithChromium({ html, width, height }: PrintJob): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html);
    const size = { width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` };
    return new Uint8Array(await page.pdf(size));
  } finally {
    await browser.close();
  }
}
