import { orderAlerts } from '@lanka/core/alerts/order';
import { isActive, severityRank } from '@lanka/core/alerts/status';
import { LANGUAGES } from '@lanka/core/locales/language';
import { HOUR } from '@lanka/core/time';
import { startStandIn } from '@lanka/server/demo/standIn';
import { startTestServer, testClock } from '@lanka/server/testing/server';
import { expect, onTestFinished, test } from 'vitest';
import { settleIn } from './support/app';
import { launchBrowser, newPhone, screenshot } from './support/browser';
import { DITWAH, serveDitwah } from './support/ditwah';
import { raised, recordNotifications } from './support/notifications';

test(
  'through Cyclone Ditwah, Ratnapura comes first and each alert notifies once, then only on a rise',
  { timeout: 600_000 },
  async () => {
    const clock = testClock(DITWAH.from - 6 * 24 * HOUR);
    const [standIn, browser] = await Promise.all([startStandIn(), launchBrowser()]);
    const server = await startTestServer({ clock, env: await serveDitwah(standIn, clock.now) });
    onTestFinished(() => browser.close().then(server.close).then(standIn.close));
    const pages = await Promise.all(
      LANGUAGES.map(async (language) => {
        const page = await newPhone(browser);
        await recordNotifications(page);
        await page.clock.setFixedTime(clock.now());
        await settleIn(page, server.url, language, 'ratnapura');
        await page.getByRole('tab').nth(1).click();
        return page;
      }),
    );

    const ranks = new Map();
    const expected = [];
    for (clock.set(DITWAH.from); clock.now() < DITWAH.until; clock.advance(3 * HOUR)) {
      await Promise.all(pages.map((page) => page.clock.setFixedTime(clock.now())));
      await server.poll();
      const live = (await server.get('/alerts')).filter((alert) => isActive(alert, clock.now()));
      const home = orderAlerts(
        live.filter(({ districts }) => districts.includes('ratnapura')),
        null,
      );
      for (const { id, severity } of home) {
        if (severityRank(severity) > (ranks.get(id) ?? -1)) expected.push(id);
        ranks.set(id, severityRank(severity));
      }
      for (const [at, page] of pages.entries()) {
        const topCard = () =>
          page
            .getByTestId('alert-card')
            .filter({ visible: true })
            .evaluateAll(
              (cards) =>
                cards
                  .filter((card) => !card.closest('[aria-hidden=true]'))
                  .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0]
                  ?.textContent,
            );
        await expect
          .poll(async () => (await raised(page)).map(({ tag }) => tag).sort())
          .toEqual(expected.toSorted());
        if (home[0]) await expect.poll(topCard).toContain(home[0].title[LANGUAGES[at]]);
        if (clock.now() === DITWAH.from + 36 * HOUR)
          await screenshot(page, `ditwah-${LANGUAGES[at]}`);
      }
    }

    const all = await server.get('/alerts?past=true');
    console.log(`${all.length} alerts; Ratnapura was told of ${expected.join(', ')}`);
    expect(new Set(expected.map((id) => id.split(':')[0]))).toEqual(
      new Set(['landslide', 'weather', 'gauge']),
    );
    expect(all.find(({ id }) => id.startsWith('gauge:nagalagam')).measurement.unit).toBe('ft');
    expect(
      all.filter(({ id }) => id.startsWith('flood:')).map(({ id }) => id.split(':')[1]),
    ).toEqual(expect.arrayContaining(['kelani', 'kalu', 'deduru', 'mahaweli', 'mundeni']));
    expect((await server.get('/sources')).flatMap(({ unread }) => unread)).toEqual([]);
  },
);
