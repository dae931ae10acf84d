import { addJob } from '@tracker/core/testing/commands';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { makeTempFolder, removeFolder } from '../../server/testing/temp-folder';
import { expect, test } from './fixtures';
import { openSite, signIn, WEB_BUILD } from './site';
import { logExpense, OFFLINE_BANNER } from './steps';

test.use({ serviceWorkers: 'allow' });

function edit(file: string, from: string | RegExp, to: string) {
  writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
}

test('the app is installable, and starts offline at any address', async ({ app, page, context, start }) => {
  await start([addJob(1)]);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const browser = await context.newCDPSession(page);
  const { errors, data = '{}' } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Commission Tracker', start_url: '/', display: 'standalone' });
  expect(manifest.icons).toContainEqual(expect.objectContaining({ sizes: '512x512' }));

  await app.goOffline();
  await page.goto('/jobs');
  await expect(app.jobRows).toContainText('Client 1');
  await app.expectText(OFFLINE_BANNER);
  for (const { src } of manifest.icons)
    expect(await page.evaluate(async (icon) => (await fetch(icon)).ok, src)).toBe(true);
  expect(await page.evaluate(async () => (await document.fonts.load('16px ionicons')).length)).toBe(1);
});

test('a new release is picked up without losing the queue', async ({ app, page }) => {
  // In the page, because Playwright's own interception can miss requests while service workers change over.
  await page.addInitScript(() => {
    const send = window.fetch;
    window.fetch = (url, request) =>
      String(url).endsWith('/entries') && !sessionStorage.getItem('reachable')
        ? Promise.reject(new TypeError('Failed to fetch'))
        : send(url, request);
  });
  const releaseFolder = makeTempFolder();
  cpSync(process.env.E2E_WEB_DIR ?? WEB_BUILD, releaseFolder, { recursive: true });
  const site = await openSite(releaseFolder);
  try {
    await signIn(page, site, await site.seed());
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.tab('Tracker');
    await logExpense(app, 'Fuel', '40');

    edit(join(releaseFolder, 'index.html'), '<html', '<html data-release="next"');
    edit(join(releaseFolder, 'sw.js'), /(url:"index\.html",revision:")/, '$1next');
    // One start fetches the release. Reloading again before it has would cut the fetch short.
    await page.reload();
    const cachedPage = () =>
      page.evaluate(async () => (await caches.match('/index.html', { ignoreSearch: true }))?.text());
    await expect.poll(cachedPage, { timeout: 30_000 }).toContain('data-release');
    await expect(async () => {
      await page.reload();
      await app.expectText('1 waiting');
      expect(await page.locator('html').getAttribute('data-release')).toBe('next');
    }).toPass({ timeout: 30_000 });

    await page.evaluate(() => sessionStorage.setItem('reachable', 'yes'));
    await app.sync();
    await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
    await app.expectLabels('Fuel, expense $40.00');
  } finally {
    await page.close();
    await site.stop();
    removeFolder(releaseFolder);
  }
});
