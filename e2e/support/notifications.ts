import type { Page } from 'playwright-core';

/** Grants notifications, and records each one in the page's `window.raised`. */
export async function recordNotifications(page: Page): Promise<void> {
  await page.addInitScript(`
    window.raised = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, options) { raised.push(Object.assign(this, { title }, options)); }
      close() { this.closed = true; }
    };`);
}

export function raised(
  page: Page,
): Promise<{ title: string; body: string; tag: string; closed?: true }[]> {
  return page.evaluate('JSON.parse(JSON.stringify(raised))');
}
