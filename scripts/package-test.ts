// Installs the project outside the checkout and uses it: from its tarball, or with --git from its last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Session } from '@tracker/core/api/protocol';
import type { Job } from '@tracker/core/records/job';

import { name, version } from '../package.json';
import { Client, succeeded } from '../server/testing/client';
import { runCli, spawnServer } from '../server/testing/spawn-server';
import { makeTempFolder, removeFolder } from '../server/testing/temp-folder';
import { ROOT } from './builds';
import { runScript } from './foreground';

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 2, 2],
  });
}

function pack(folder: string): string {
  npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, `${name}-${version}.tgz`);
}

async function checkApi(url: string): Promise<void> {
  const owner = { name: 'Sam', email: 'sam@example.com', password: 'brass tumbler 42' };
  const { token } = succeeded(await new Client(url).post<Session>('/auth/register', owner));
  const job = await new Client(url, token).post<{ item: Job }>('/jobs', { client: 'Ana', total: 50_000 });
  assert.equal(succeeded(job).item.commissionAmount, 5_000);
}

/** The page, its scripts, and every file in `build`, which packing must not have left out. */
async function checkWebApp(url: string, build?: string): Promise<void> {
  const page = await (await fetch(`${url}/jobs`, { headers: { accept: 'text/html' } })).text();
  const scripts = [...page.matchAll(/<script[^>]* src="\/([^"]+)"/g)].map(([, path]) => path);
  assert.notEqual(scripts.length, 0, 'The page loads no script');
  const built = build
    ? readdirSync(build, { recursive: true, withFileTypes: true })
        .filter((file) => file.isFile())
        .map((file) => relative(build, join(file.parentPath, file.name)))
    : [];
  for (const path of [...scripts, ...built]) {
    assert.equal((await fetch(`${url}/${path}`, { method: 'HEAD' })).status, 200, `${path} is not served`);
  }
}

runScript(async () => {
  const isFromGit = process.argv.includes('--git');
  const folder = makeTempFolder();
  try {
    const prefix = join(folder, 'installed');
    mkdirSync(prefix);
    const source = isFromGit ? `git+${pathToFileURL(ROOT).href}` : pack(folder);
    npm(folder, 'install', '--global', '--install-links', '--prefix', prefix, source);
    const command = [join(prefix, 'bin', name)];
    assert.equal((await runCli(['--version'], { command })).stdout, `${version}\n`);
    const server = await spawnServer({ command });
    try {
      await checkApi(server.url);
      await checkWebApp(server.url, isFromGit ? undefined : join(ROOT, 'mobile/dist'));
    } finally {
      await server.stop();
    }
    process.stdout.write(
      `Installed from ${isFromGit ? 'git' : 'the tarball'}, it serves the API and the web app.\n`,
    );
  } finally {
    removeFolder(folder);
  }
});
