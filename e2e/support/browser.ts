import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium named by `CHROMIUM`, else the first on the PATH. */
export function launchBrowser(): Promise<Browser> {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path');
  return chromium.launch({ executablePath, args: ['--disable-quic', '--disable-sync'] });
}

/** A page in a fresh profile, the size of a cheap phone and set to a zone far from Sri Lanka's. */
export async function newPhone(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(45_000);
  return context.newPage();
}

/** Makes every API call fail, while the app's own files still load as they do on a phone. */
export async function cutOffApi(page: Page): Promise<void> {
  await page.route(
    (url) => url.pathname !== '/' && !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket('**/live', (socket) => socket.close());
}

/** Saves `e2e/output/<name>.png`. */
export async function screenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(import.meta.dirname, '../output', `${name}.png`) });
}
