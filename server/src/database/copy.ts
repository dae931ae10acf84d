import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, rename, rm } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import { PRIVATE_FILE } from '../data-folder';

// On a thread of its own, because the driver would block this one for the whole copy.
const COPY_SCRIPT = `
  const { driver, source, target } = require('node:worker_threads').workerData;
  const Sqlite = require(driver);
  try {
    new Sqlite(source, { readonly: true }).prepare('vacuum into ?').run(target);
  } catch ({ message, code }) {
    // The driver's own error would lose its message between threads.
    throw Object.assign(new Error(message), { code });
  }`;

/** Copies one consistent snapshot while others go on writing. `target` appears whole or not at all. */
export async function copyDatabase(source: string, target: string): Promise<void> {
  const partial = `${target}.${randomUUID()}.part`;
  const workerData = { driver: require.resolve('better-sqlite3'), source, target: partial };
  try {
    const handle = await open(partial, 'wx', PRIVATE_FILE);
    try {
      await once(new Worker(COPY_SCRIPT, { eval: true, execArgv: [], workerData }), 'exit');
      await handle.sync();
    } finally {
      await handle.close();
    }
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
}
