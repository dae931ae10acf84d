/** Builds the installable web app into `dist`, or into the folder named first. Run it from the `mobile` folder. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

/** The server sends these as they are, rather than compressing megabytes for every first visit. */
function compressLargeFiles(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const path = join(folder, name);
    if (/^_expo.*\.js$|\.ttf$/.test(name))
      writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
  }
}

async function buildWeb([folder = 'dist', ...options]: string[]): Promise<void> {
  const expo = createRequire(resolve('package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder, ...options], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ttf,png,ico,webmanifest}'],
    // The default skips any path with node_modules in it, and the icon font's has.
    globIgnores: [],
    swDest: `${folder}/sw.js`,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/health/],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  compressLargeFiles(folder);
}

void buildWeb(process.argv.slice(2));
