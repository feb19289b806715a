import { LANGUAGES } from '@lanka/core/locales/language';
import { startTestServer } from '@lanka/server/testing/server';
import { expect, onTestFinished, test } from 'vitest';
import { settleIn } from './support/app';
import { launchBrowser, newPhone, screenshot } from './support/browser';
import { raised, recordNotifications } from './support/notifications';

test.each(LANGUAGES)(
  'a curfew from the desk reaches an open app and its cancellation removes it (%s)',
  async (language) => {
    const [server, browser] = await Promise.all([
      startTestServer({ env: { DESK_TOKEN: 'secret' } }),
      launchBrowser(),
    ]);
    onTestFinished(() => browser.close().then(server.close));
    const desk = async (path, payload) =>
      (
        await server.api.inject({
          method: 'POST',
          url: `/desk${path}`,
          payload,
          headers: { authorization: 'Bearer secret' },
        })
      ).json();
    const page = await newPhone(browser, { viewport: { width: 320, height: 740 } });
    await recordNotifications(page);
    await settleIn(page, server.url, language, 'colombo');

    const curfew = await desk('/alerts', {
      category: 'curfew',
      severity: 'warning',
      issuer: 'Sri Lanka Police',
      districts: ['colombo'],
      sourceUrl: 'https://publisher.example/order',
    });
    await page.getByTestId('alert-card').waitFor();
    await expect
      .poll(() => raised(page))
      .toMatchObject([{ tag: curfew.id, body: expect.stringContaining(curfew.title[language]) }]);
    await desk(`/alerts/${curfew.id}/cancel`);
    await page.getByTestId('alert-card').waitFor({ state: 'detached' });
    await expect.poll(() => raised(page)).toMatchObject([{ closed: true }]);

    for (const path of ['notifications', 'notifications/status', 'more']) {
      await page.goto(`${server.url}/app/${path}`, { waitUntil: 'networkidle' });
      await screenshot(page, `${path.split('/').pop()}-${language}`);
    }
  },
);
