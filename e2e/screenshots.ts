/** Takes the README's pictures from the running app. */
import { join } from 'node:path';

import { chromium, type Locator, type Page } from '@playwright/test';
import { withPayTerms } from '@tracker/core/testing/sample-terms';
import { sampleWork } from '@tracker/core/testing/sample-work';

import { buildWebApp, ROOT } from '../scripts/builds';
import { chromiumOptions, ensureChromium } from '../scripts/chromium';
import { runScript } from '../scripts/foreground';
import { openSite, PHONE, signIn } from './browser/site';

// Fixed, so that the pictures change only when the app does.
const TODAY = '2026-10-22';

async function tour(page: Page): Promise<void> {
  const field = (name: string): Locator => page.getByRole('textbox', { name });
  const button = (name: string): Locator => page.getByRole('button', { name, exact: true });
  const shoot = async (name: string): Promise<void> => {
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(ROOT, 'docs/screenshots', `${name}.png`) });
  };

  await shoot('dashboard');
  await button('Add job').tap();
  await field('Client').fill('Dental');
  await page.getByRole('group', { name: 'Past clients' }).getByRole('button').first().tap();
  await page.getByLabel('Job type').selectOption({ label: 'Lock install' });
  await field('Job total').fill('500');
  await field('Material cost').fill('100');
  await button('Mark completed').tap();
  await page
    .getByText('Client', { exact: true })
    .evaluate((label) => label.scrollIntoView({ block: 'center' }));
  await shoot('job');
  await button('Save').tap();
  await page.getByText('Job saved').waitFor();
  await page.getByText('Job saved').waitFor({ state: 'hidden' });

  await page.getByRole('tab', { name: 'Tracker' }).tap();
  await page.getByRole('radio', { name: 'Week', exact: true }).tap();
  await shoot('tracker');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('tab', { name: 'Payouts' }).tap();
  await shoot('payouts');
}

runScript(async () => {
  ensureChromium();
  buildWebApp();
  const site = await openSite();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
    await page.clock.install({ time: `${TODAY}T17:00:00Z` });
    await signIn(
      page,
      site,
      await site.seed(withPayTerms(sampleWork({ seed: 3, jobs: 600, months: 12, today: TODAY }), 3)),
    );
    await tour(page);
  } finally {
    await browser.close();
    await site.stop();
  }
});
