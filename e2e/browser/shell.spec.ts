import { addJob } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';

const OTHER_SCREENS = /OtherScreen-.*\.js/;

test('a tab tapped before its script arrives opens when it does', async ({ app, page, start }) => {
  await start([addJob(1)]);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(OTHER_SCREENS, (route) => held.then(() => route.continue()));
  await page.reload({ waitUntil: 'commit' });
  await page.getByRole('tab', { name: 'Jobs' }).tap();
  await expect(page.getByLabel('Loading')).toBeVisible();
  release();
  await expect(app.jobRows).toHaveCount(1);
  await expect(page).toHaveURL('/jobs');
});

test('a script that fails spares the Dashboard', async ({ app, page, start, faults }) => {
  await start([addJob(1)]);
  faults.allow(OTHER_SCREENS);
  await page.route(OTHER_SCREENS, (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed', (r) => OTHER_SCREENS.test(r.url())), page.reload()]);
  await expect(app.button('Add job')).toBeVisible();
  await page.getByRole('tab', { name: 'Jobs' }).tap();
  await app.expectText('Something went wrong');
});

for (const reducedMotion of ['reduce', 'no-preference'] as const)
  test(`motion of a sheet with ${reducedMotion}; large labels wrap`, async ({ app, page, start }) => {
    await page.emulateMedia({ reducedMotion });
    await start([addJob(1)], 'Jobs');
    const seen = await page.evaluateHandle(() => {
      const seen = new Set<string>();
      new MutationObserver((changes) =>
        changes.forEach(({ target }) => seen.add((target as HTMLElement).style.transform)),
      ).observe(document, { attributeFilter: ['style'], subtree: true });
      return seen;
    });
    await app.tap(/^Actions for/);
    await app.button('Copy to new job').tap({ trial: true });
    const hasMoved = () => seen.evaluate((all) => [...all].some((one) => /translateY\(\d+\.\d/.test(one)));
    await expect.poll(hasMoved).toBe(reducedMotion !== 'reduce');
    await page
      .getByText('Copy to new job')
      .evaluate((label) => (label.style.cssText = 'font-size:48px;line-height:56px'));
    expect((await app.button('Copy to new job').boundingBox())?.height).toBeGreaterThan(112);
  });
