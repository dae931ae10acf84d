import { expect, type Locator, type Page } from '@playwright/test';

import type { Faults } from './faults';

type Name = string | RegExp;

/** The app on one device, found by the names that a user or a screen reader meets. */
export class App {
  /** The open sheet or dialog, or else the screen. */
  readonly front: Locator;
  taps = 0;

  constructor(
    readonly page: Page,
    readonly faults: Faults,
  ) {
    this.front = page.locator('body:not(:has([aria-modal])) #root, [aria-modal]');
  }

  find(role: Parameters<Locator['getByRole']>[0], name?: Name): Locator {
    return this.front.getByRole(role, { name, exact: true });
  }

  button(name: Name): Locator {
    return this.find('button', name);
  }

  field(label: string): Locator {
    return this.front.locator(':is(input, textarea, select):visible').and(this.labelled(label));
  }

  labelled(label: Name): Locator {
    return this.front.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(text: Name): Locator {
    return this.front.getByText(text, { exact: true }).filter({ visible: true });
  }

  get jobRows(): Locator {
    return this.button(/, commission /);
  }

  async touch(target: Locator): Promise<void> {
    this.taps += 1;
    await target.click();
  }

  /** Taps each button in turn. */
  async tap(...names: Name[]): Promise<void> {
    for (const name of names) await this.touch(this.button(name).first());
  }

  tab(name: string): Promise<void> {
    return this.touch(this.find('tab', name));
  }

  pick(name: Name): Promise<void> {
    return this.touch(this.find('radio', name));
  }

  tick(name: Name): Promise<void> {
    return this.touch(this.find('checkbox', name));
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Types into a field that the app has put the cursor in by itself. */
  async type(label: string, text: string): Promise<void> {
    await expect(this.field(label)).toBeFocused();
    await this.page.keyboard.type(text);
  }

  async choose(choices: Record<string, string>): Promise<void> {
    for (const [name, label] of Object.entries(choices)) await this.field(name).selectOption({ label });
  }

  async expectText(...texts: Name[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  /** Figures, rows and bars, by what they say to a screen reader. */
  async expectLabels(...labels: Name[]): Promise<void> {
    for (const label of labels) await expect(this.labelled(label)).toBeVisible();
  }

  async expectFields(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await expect(this.field(label)).toHaveValue(value);
  }

  async expectChoices(choices: Record<string, string>): Promise<void> {
    for (const [name, label] of Object.entries(choices))
      await expect(this.field(name).locator('option:checked')).toHaveText(label);
  }

  async expectScreen(title: string): Promise<void> {
    await expect(this.find('heading', title).first()).toBeVisible();
  }

  async goOffline(): Promise<void> {
    this.faults.allow(/ERR_INTERNET_DISCONNECTED/);
    await this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  /** Prompts a sync, as a change of network does. */
  async sync(): Promise<void> {
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Drafts are stored a moment after the keystroke. */
  async waitUntilStored(text: string): Promise<void> {
    await expect.poll(() => this.stored()).toContain(text);
  }

  /** Everything that the app keeps on the device. */
  async stored(): Promise<string> {
    return JSON.stringify(await this.page.context().storageState({ indexedDB: true }));
  }
}
