import which from 'which';

/** The headless shell comes first: it has no browser UI to load for each test, so it is faster. */
const EXECUTABLES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}
