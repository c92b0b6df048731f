import { resolve } from 'node:path';
import { chromium } from 'playwright-core';
import { findChromiumPath } from '../dev/browser/findChromiumPath';

const SIZE_PX = 1024;
const ACCENT_COLOR = '#0B6B4F';
// Lucide's "mouse-pointer-click" icon (ISC licence), on a 24-unit grid.
const GLYPH_PATH =
  'M14 4.1 12 6M5.1 8l-2.9-.8M6 12l-1.9 2M7.2 2.2 8 5.1M9.037 9.69a.498.498 0 0 1 .653-.653l11 4.5a.5.5 0 0 1-.074.949l-4.349 1.041a1 1 0 0 0-.74.739l-1.04 4.35a.5.5 0 0 1-.95.074z';

// Android masks the outer third of an adaptive icon, and of a splash icon's circle.
const ICONS = [
  {
    fileName: 'icon.png',
    glyphScale: 0.6,
    tile: `<rect width="100" height="100" fill="${ACCENT_COLOR}"/>`,
  },
  { fileName: 'adaptive-icon.png', glyphScale: 0.42, tile: '' },
  { fileName: 'notification-icon.png', glyphScale: 0.96, tile: '' },
  {
    fileName: 'splash-icon.png',
    glyphScale: 0.56,
    tile: `<rect width="100" height="100" rx="29" fill="${ACCENT_COLOR}"/>`,
  },
];

/** Writes the PNG files in `assets/`. Run with `npx tsx scripts/renderAppIcons.ts`. */
async function renderAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { fileName, glyphScale, tile } of ICONS) {
    const transform = `translate(50 50) scale(${(glyphScale * 100) / 24}) translate(-11.6 -11.6)`;
    await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${tile}
      <path d="${GLYPH_PATH}" transform="${transform}" fill="none" stroke="#fff" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"/></svg>`);
    await page.screenshot({
      path: resolve(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderAppIcons();
