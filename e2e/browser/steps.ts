import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { App } from './app';

export const OFFLINE_BANNER = 'Offline — changes will sync';
/** What is left of a phone's screen with its keyboard open. */
export const ABOVE_KEYBOARD = { width: 390, height: 480 };
export const NEW_PASSWORD = 'five pins and a spring';

/** Gives the new account's email. */
export async function register(app: App): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await app.tap('Register');
  await app.fill({ Name: 'Ana Ito', Email: email, Password: NEW_PASSWORD, 'Confirm password': NEW_PASSWORD });
  await app.tap('Register');
  await app.expectScreen('Ana Ito');
  return email;
}

export async function trySignIn(app: App, email: string, password: string): Promise<void> {
  await app.expectScreen('Sign in');
  await app.fill({ Email: email, Password: password });
  await app.tap('Sign in');
}

/** From the Tracker. */
export async function logExpense(app: App, category: string, amount: string): Promise<void> {
  await app.tap('Add entry');
  await app.fill({ Amount: amount, Category: category });
  await app.tap('Save');
  await app.expectScreen('Tracker');
}

/** From Settings. */
export async function exportCsv(app: App, table: string): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.tap(`Export ${table}`);
  return readFile(await (await download).path(), 'utf8');
}

export async function boxOf(target: Locator): Promise<Record<'x' | 'y' | 'width' | 'height', number>> {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${String(target)} isn't on screen`);
  return box;
}

/** A double tap whose second half lands on whatever the first brought up. */
export async function slowDoubleTap(app: App, button: string): Promise<void> {
  await app.tap(button);
  await app.button(button).waitFor({ state: 'hidden' });
  await app.page.mouse.down({ clickCount: 2 });
  await app.page.mouse.up({ clickCount: 2 });
}

/** Drags a row sideways: to the right by a positive distance. */
export async function swipe(row: Locator, distance: number, pointer: 'touch' | 'mouse'): Promise<void> {
  const page = row.page();
  await row.click({ trial: true });
  const box = await boxOf(row);
  const x = box.x + (box.width - distance) / 2;
  const y = box.y + box.height / 2;
  const steps = 8;
  if (pointer === 'mouse') {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y, { steps });
    return page.mouse.up();
  }
  const screen = await page.context().newCDPSession(page);
  for (let step = 0; step <= steps; step++) {
    const touchPoints = [{ x: x + (distance * step) / steps, y }];
    await screen.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The drawn bars of the chart on screen, from left to right. */
export async function barsOf(app: App): Promise<{ left: number; right: number; height: number }[]> {
  const boxes = await app.front
    .locator('svg:visible [data-testid*="bar-chart-bar"]')
    .evaluateAll((bars) => bars.map((bar) => bar.getBoundingClientRect().toJSON() as DOMRect));
  return boxes.filter(({ height }) => height > 0).sort((a, b) => a.left - b.left);
}
