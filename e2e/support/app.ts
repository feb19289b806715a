import { settingsText } from '@lanka/core/locales/settings';
import { LANGUAGE_NAMES, type Language } from '@lanka/core/locales/language';
import { districtName, type DistrictId } from '@lanka/core/places/districts';
import type { Page } from 'playwright-core';

/** Answers first launch's language and district as a person does, and goes on to Home. */
export async function settleIn(
  page: Page,
  url: string,
  language: Language,
  home: DistrictId,
): Promise<void> {
  await page.goto(url);
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  await page.getByRole('button', { name: settingsText(language)('next') }).click();
  await page.getByRole('radio', { name: districtName(home, language), exact: true }).click();

  // The permission step is left unanswered, so that each test decides about notifications.
  await page.waitForFunction((id) => localStorage['persist:profile']?.includes(id), home);
  await page.addInitScript(() => (localStorage['persist:launch'] = '{"welcomed":"true"}'));
  await page.goto(url);
  await page.getByRole('tablist').waitFor();
}
