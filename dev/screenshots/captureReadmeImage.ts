import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import {
  APPROVE_LABEL,
  BOOKING_REQUEST,
  CONSENT_LABEL,
} from '../../test/acceptance/support/bookingActions';
import { openPhone, type Phone } from '../../test/acceptance/support/openPhone';
import {
  getButton,
  getText,
  openTab,
  sendMessage,
} from '../../test/acceptance/support/pageActions';
import { findChromiumPath } from '../browser/findChromiumPath';
import { REGULAR_VIEWPORT } from './displayVariants';
import { spawnPreview } from '../server/spawnPreview';

const OUTPUT_PATH = resolve(__dirname, '../../docs/images/screens.png');
const RENDER_DELAY_MS = 1500;
const ROW_STYLE = `
  body { margin: 0; display: flex; gap: 24px; width: max-content }
  img { width: ${REGULAR_VIEWPORT.width}px; border: 1px solid #8886; border-radius: 44px }`;

async function captureScreens({ page, control, loadSampleData }: Phone): Promise<Buffer[]> {
  const screens: Buffer[] = [];
  async function captureScreen(): Promise<void> {
    await page.waitForTimeout(RENDER_DELAY_MS);
    screens.push(await page.screenshot());
  }

  // The preview's status bar always shows 9:41.
  await control((preview) => preview.advanceTime(new Date().setHours(9, 41) - Date.now()));
  await loadSampleData();
  await getText(page, 'Portland').waitFor();
  await captureScreen();

  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).waitFor();
  await control((preview) => preview.networkCondition$.next('stalled'));
  await getButton(page, CONSENT_LABEL).click();
  await getText(page, 'Tapped “Continue to review”').waitFor();
  await captureScreen();

  await control((preview) => preview.networkCondition$.next('normal'));
  await getButton(page, APPROVE_LABEL).waitFor();
  await captureScreen();

  await getButton(page, 'Decline').click();
  await getText(page, 'You declined').waitFor();
  await getButton(page, 'Back').last().click();
  await openTab(page, 'Tasks');
  await getButton(page, /^Trail/)
    .last()
    .click();
  await control(({ display }) => display.colorScheme$.next('dark'));
  await captureScreen();
  await control((preview) => preview.eraseDevice());
  return screens;
}

async function joinScreens(browser: Browser, screens: Buffer[]): Promise<Buffer> {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${ROW_STYLE}</style>${images.join('')}`);
  return page.locator('body').screenshot({ omitBackground: true });
}

async function captureReadmeImage(): Promise<void> {
  const { url: previewUrl } = await spawnPreview();
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({
    viewport: REGULAR_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const screens = await captureScreens(await openPhone(page, previewUrl));
  const input = await joinScreens(browser, screens);
  await browser.close();
  // ImageMagick reduces the image to a palette, which makes the file a third of the size.
  execFileSync('convert', ['png:-', '+dither', '-colors', '255', '-strip', OUTPUT_PATH], { input });
}

void captureReadmeImage().then(() => process.exit(0));
