import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium or Chrome executable that is installed. */
export function findChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CANDIDATES.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}
