import AxeBuilder from '@axe-core/playwright';

import type { App } from './app';
import { expect, test } from './fixtures';
import { TOUR_HISTORY, TOURS, tourSignedOut } from './tour';

const LEAST_TARGET = 44;

async function seriousViolations({ page }: App) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html}`));
}

/** A chart's and the calendar's columns share the screen's width, and a switch's target is its row. */
function smallTargets(app: App) {
  const columns = '[role=group] [role=radio], [aria-label="Net by day"] *';
  return app.front
    .locator(
      `:is(button, input, select, textarea, [role=tab], [role=radio], [role=checkbox]):not(${columns})`,
    )
    .filter({ visible: true })
    .evaluateAll(
      (targets, least) =>
        targets.flatMap((target) => {
          const area = target.role === 'switch' ? target.parentElement?.parentElement : target;
          const { offsetWidth: width, offsetHeight: height } = area as HTMLElement;
          return Math.min(width, height) < least ? `${target.ariaLabel} is ${width} by ${height}` : [];
        }),
      LEAST_TARGET,
    );
}

/** Whatever reaches past the side of the window, unless it is cut short or in a row that scrolls. */
function overflowing(app: App) {
  return app.front.locator('*:visible').evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      const isPage = overflowY === 'auto' && overflowX !== 'auto';
      if (isPage && element.scrollWidth > element.clientWidth) return `Cut off: ${element.textContent}`;
      // Moving the focus scrolls a box that clips its content, and nothing scrolls it back.
      if (element.matches('div') && overflowX === 'hidden' && element.scrollLeft > 0)
        return `Shifted: ${element.textContent}`;
      const isText = element.matches('[dir=auto]') && overflowX === 'visible';
      if (isText && element.scrollWidth > element.clientWidth + 2) return `Spills: ${element.textContent}`;
      for (let outer = element.parentElement; outer; outer = outer.parentElement)
        if (getComputedStyle(outer).overflowX === 'auto') return [];
      return element.getBoundingClientRect().right > innerWidth + 1 ? `Outside: ${element.textContent}` : [];
    }),
  );
}

function inspect(app: App) {
  return async (place: string) => {
    // Also lets a pressed button and a dialog come to their full colour.
    await expect
      .poll(
        async () => [
          ...(await seriousViolations(app)),
          ...(await smallTargets(app)),
          ...(await overflowing(app)),
        ],
        { message: place, intervals: [100] },
      )
      .toEqual([]);
  };
}

for (const [colorScheme, viewport] of [
  ['light', { width: 320, height: 568 }],
  ['dark', { width: 390, height: 844 }],
] as const) {
  test.describe(`${colorScheme}, ${viewport.width} px: no serious violation, small target or overflow`, () => {
    test.use({ colorScheme, viewport });

    test('signed out', ({ app }) => tourSignedOut(app, inspect(app)));

    for (const [name, tour] of Object.entries(TOURS))
      test(name, async ({ app, start }) => tour(app, inspect(app), await start(TOUR_HISTORY)));
  });
}

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

  test('a job is recorded and paid by keyboard alone', async ({ app, page, seed }) => {
    const account = await seed();
    const { keyboard } = page;
    async function press(key: string, target: ReturnType<App['find']>) {
      await target.waitFor();
      for (let tabs = 0; tabs < 60 && !(await target.evaluate((one) => one.matches(':focus'))); tabs++)
        await keyboard.press('Tab');
      await expect(target).toBeFocused();
      await keyboard.press(key);
    }

    await page.goto('/');
    await press('End', app.field('Email'));
    await app.type('Email', `${account.email}\n`);
    await app.type('Password', `${account.password}\n`);
    await press('Enter', app.button('Add job').first());
    await app.type('Client', 'Ana\n');
    await app.type('Job total', '500');
    await press('Space', app.button('Mark completed'));
    await press('Enter', app.button('Save'));
    await press('Enter', app.find('tab', 'Payouts'));
    await press('Space', app.find('checkbox', /^Ana,/));
    await press('Enter', app.button('Mark paid'));
    await press('Escape', app.field('Note'));
    await expect(app.button('Mark paid')).toBeFocused();
    await keyboard.press('Enter');
    await app.expectText('$50.00 for 1 job');
    await press('Enter', app.button('Mark paid'));
    await account.expectRecords('payouts', [{ amount: 5_000 }]);
  });
});
