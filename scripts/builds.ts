import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '../package.json';

export const ROOT = join(__dirname, '..');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const SERVER_BUNDLE = join(ROOT, 'server/dist/cli.js');
/** The built `commission-tracker` command, as a program and its arguments. */
export const BUILT_COMMAND = [process.execPath, SERVER_BUNDLE];

const NOT_SOURCE = /^(node_modules|dist|ios|android|testing)$|^\.|\.test\.tsx?$/;

function lastChange(path: string): number {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const sources = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...sources.map((name) => lastChange(join(path, name))));
}

/** The stamp is written last, so a build that was cut short is made again. */
function buildIfStale(workspace: string, sources: string[], build: () => void): void {
  const stamp = join(ROOT, workspace, 'dist/.built');
  const changed = Math.max(
    ...['core/src', 'package-lock.json', ...sources].map((path) => lastChange(join(ROOT, path))),
  );
  if (existsSync(stamp) && statSync(stamp).mtimeMs >= changed) return;
  const started = new Date();
  build();
  writeFileSync(stamp, '');
  utimesSync(stamp, started, started);
}

export function buildServer(): void {
  buildIfStale('server', ['server/src', 'package.json'], () => {
    buildSync({
      entryPoints: [join(ROOT, 'server/src/cli.ts')],
      outfile: SERVER_BUNDLE,
      bundle: true,
      platform: 'node',
      target: 'node20',
      // The root's dependencies are the native modules, which can't be bundled.
      external: Object.keys(dependencies),
    });
  });
}

export function buildWebApp(): void {
  buildIfStale('mobile', ['mobile'], () => {
    process.stderr.write('Building the web app.\n');
    const { status } = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/build-web.ts'], {
      cwd: join(ROOT, 'mobile'),
      env: { ...process.env, ...EXPO_ENV },
      stdio: ['ignore', 2, 2],
    });
    if (status !== 0) throw new Error('The web build failed');
  });
}
