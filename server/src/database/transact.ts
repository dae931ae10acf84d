import { setImmediate as endOfTurn } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';

import { isOutage } from './outage';
import type { Db } from './tables';

/** Runs `work` all or nothing, and settles only once its outcome is on disk. */
export type Transact = <T>(work: (transaction: Db) => Promise<T>) => Promise<T>;

interface Waiting {
  /** Gives what to do once the commit has succeeded. */
  run: (transaction: Db) => Promise<() => void>;
  fail: (error: unknown) => void;
}

// Bounds how long one commit keeps readers waiting.
const MOST_IN_A_COMMIT = 64;

const SAVEPOINT = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to work');
const RELEASE = CompiledQuery.raw('release work');

/** For PostgreSQL, which runs transactions side by side and groups their commits itself. */
export function separateCommits(db: Db): Transact {
  return (work) => db.transaction().execute(work);
}

/**
 * For SQLite, where one writer at a time waits for the disk. Work that arrives in the same turn of the
 * event loop shares that wait: each piece is a nested transaction, and one commit covers them all.
 */
export function sharedCommits(db: Db): Transact {
  const queue: Waiting[] = [];
  let isDraining = false;

  async function drain(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      await endOfTurn();
      await commitTogether(db, queue.splice(0, MOST_IN_A_COMMIT));
    }
    isDraining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const run = (transaction: Db): Promise<() => void> =>
        work(transaction).then((result) => () => resolve(result));
      queue.push({ run, fail: reject });
      if (!isDraining) void drain();
    });
}

async function commitTogether(db: Db, group: Waiting[]): Promise<void> {
  const outcomes: (() => void)[] = [];
  try {
    await db.transaction().execute(async (transaction) => {
      for (const waiting of group) outcomes.push(await runNested(transaction, waiting));
    });
  } catch (error) {
    return group.forEach(({ fail }) => fail(error));
  }
  for (const settle of outcomes) settle();
}

async function runNested(transaction: Db, { run, fail }: Waiting): Promise<() => void> {
  await transaction.executeQuery(SAVEPOINT);
  const settle = await run(transaction).catch(async (error: unknown) => {
    // SQLite may already have rolled back the whole group.
    if (isOutage(error)) throw error;
    await transaction.executeQuery(UNDO);
    // A refusal waits for the commit too, since it may rest on what came before it in the group.
    return () => fail(error);
  });
  await transaction.executeQuery(RELEASE);
  return settle;
}
