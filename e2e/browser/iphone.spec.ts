/** Chromium, made to answer as an iPhone's browsers do. */
import { addCompletedJob } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { PHONE } from './site';
import { ABOVE_KEYBOARD, boxOf, logExpense, OFFLINE_BANNER } from './steps';

const WARNING = 'This browser may erase unsent work';

for (const isKept of [false, true]) {
  test(`waiting work ${isKept ? 'needs no' : 'gets a'} warning where storage is${isKept ? '' : "n't"} kept`, async ({
    app,
    page,
    start,
  }) => {
    await page.addInitScript(`navigator.storage.persist = async () => ${isKept}`);
    await start([], 'Tracker');
    await app.goOffline();
    await app.expectText(OFFLINE_BANNER);
    await expect(app.text(WARNING)).toHaveCount(0);
    await logExpense(app, 'Fuel', '40');
    await app.expectText('1 waiting');
    await expect(app.text(WARNING)).toHaveCount(isKept ? 0 : 1);
    await app.goOnline();
    await expect(app.text(WARNING)).toHaveCount(0);
  });
}

test("a keyboard that lies over the page leaves a sheet's buttons in sight", async ({ app, page, start }) => {
  const leaveInSight = (height: number, scale = 1) =>
    page.evaluate(
      (values) => {
        for (const [name, value] of Object.entries(values))
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        visualViewport?.dispatchEvent(new Event('resize'));
      },
      { height, scale },
    );
  const buttonFoot = async () => {
    const { y, height } = await boxOf(app.button('Delete everything'));
    return y + height;
  };
  await start([], 'Settings');
  await app.tap('Delete account');
  await app.field('Password').focus();
  await leaveInSight(ABOVE_KEYBOARD.height);
  await expect.poll(buttonFoot).toBeLessThanOrEqual(ABOVE_KEYBOARD.height);

  // Zoomed in, with the keyboard closed.
  await leaveInSight(PHONE.viewport.height / 2, 2);
  await expect.poll(buttonFoot).toBeGreaterThan(PHONE.viewport.height - 50);
});

test('printing the whole window gives the statement alone, until the app is used again', async ({
  app,
  page,
  start,
}) => {
  await page.addInitScript('window.print = () => undefined');
  await start(
    Array.from({ length: 100 }, (_, number) => addCompletedJob(number)),
    'Payouts',
  );
  await app.tap('Statement');
  const statement = page.locator('#printed-page table');
  await expect(page).toHaveTitle('Commission owed 2026-03-10');
  await expect(statement).toBeHidden();

  await page.emulateMedia({ media: 'print' });
  await expect(statement).toBeVisible();
  await expect(page.locator('#root')).toBeHidden();
  expect((await page.pdf()).toString('latin1').match(/\/Type \/Page\b/g)?.length).toBeGreaterThan(2);

  await page.emulateMedia({ media: 'screen' });
  await page.keyboard.press('Shift');
  await expect(statement).toHaveCount(0);
  await expect(page).toHaveTitle(/^Payouts/);
});
