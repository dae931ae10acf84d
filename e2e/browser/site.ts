import type { Page } from '@playwright/test';
import type { TimedCommand } from '@tracker/core/testing/ledgers';
import { join } from 'node:path';

import { seedAccount, withDataFolder, type SeededAccount } from '../../server/testing/seed';
import { spawnServer, type SpawnedServer } from '../../server/testing/spawn-server';

export const WEB_BUILD = join(__dirname, '../../mobile/dist');

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'UTC',
} as const;

export interface Site extends SpawnedServer {
  seed(history?: readonly TimedCommand[], name?: string): Promise<SeededAccount>;
}

/** The real server, serving the production web build. Its database is fresh unless `env` names one. */
export async function openSite(
  webBuild: string = process.env.E2E_WEB_DIR ?? WEB_BUILD,
  env: Record<string, string> = {},
): Promise<Site> {
  const server = await spawnServer({ env: { WEB_DIR: webBuild, ...env } });
  return {
    ...server,
    seed: (history, name) => withDataFolder(server.dataDir, (db) => seedAccount(db, { history, name })),
  };
}

export async function signIn(
  page: Page,
  site: Site,
  { email, password }: Pick<SeededAccount, 'email' | 'password'>,
): Promise<void> {
  if (!page.url().endsWith('/sign-in')) await page.goto(`${site.url}/sign-in`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tablist').waitFor();
}
