/** Every test: Jest's projects, then the browser against the real server and the production web build. */
import { spawnSync } from 'node:child_process';

import { buildWebApp, ROOT } from './builds';
import { ensureChromium } from './chromium';

function passes(cli: string, ...args: string[]): boolean {
  return (
    spawnSync(process.execPath, [require.resolve(cli), ...args], { cwd: ROOT, stdio: 'inherit' }).status === 0
  );
}

ensureChromium();
buildWebApp();
const results = [passes('jest/bin/jest'), passes('@playwright/test/cli', 'test')];
process.exitCode = results.every(Boolean) ? 0 : 1;
