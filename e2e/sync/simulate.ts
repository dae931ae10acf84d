import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { sumOf } from '@tracker/core/values/lists';
import { counted, formatCount } from '@tracker/core/values/text';

import { startTestServer } from '../../server/testing/test-server';
import { playSeeds, seedsFrom, type Report } from './simulation/seeds';

const USAGE = 'Usage: npm run simulate -- [--from SEED] [--seeds COUNT] [--processes COUNT]';
const WORKER = '--worker';
const MOST_FAILURES_SHOWN = 20;

function readOptions(): Record<'from' | 'seeds' | 'processes', number> {
  const { values } = parseArgs({
    options: {
      from: { type: 'string', default: '1' },
      seeds: { type: 'string', default: '10000' },
      processes: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) },
    },
  });
  const read = (name: keyof typeof values): number => {
    if (!/^[1-9]\d{0,8}$/.test(values[name])) throw new Error(`--${name} must be a whole number above 0`);
    return Number(values[name]);
  };
  return { from: read('from'), seeds: read('seeds'), processes: read('processes') };
}

function playInWorker(seeds: number[]): Promise<Report> {
  return new Promise((resolve, reject) => {
    const worker = fork(__filename, [WORKER]);
    worker.once('message', (report) => resolve(report as Report));
    worker.once('close', () => reject(new Error('A worker ended without a report')));
    worker.send(seeds);
  });
}

async function work(seeds: number[]): Promise<void> {
  // Also ends a worker whose parent was interrupted.
  process.once('disconnect', () => process.exit());
  const server = await startTestServer();
  const report = await playSeeds(server, seeds).finally(server.close);
  process.send?.(report, () => process.disconnect());
}

async function simulate(): Promise<void> {
  const { from, seeds, processes } = readOptions();
  const started = performance.now();
  const all = seedsFrom(from, seeds);
  const shares = seedsFrom(0, Math.min(processes, seeds)).map((share) =>
    all.filter((_seed, index) => index % processes === share),
  );
  process.stdout.write(
    `Playing ${counted(seeds, 'seed')} in ${counted(shares.length, 'process', 'processes')}\n`,
  );
  const reports = await Promise.all(shares.map(playInWorker));

  const events = [...new Set(reports.flatMap((report) => Object.keys(report.events)))].sort();
  const timesOf = (event: string): string =>
    formatCount(sumOf(reports, (report) => report.events[event] ?? 0));
  const failures = reports.flatMap((report) => report.failures).sort((a, b) => a.seed - b.seed);
  const passed = sumOf(reports, (report) => report.seeds) - failures.length;
  const seconds = Math.round((performance.now() - started) / 1_000);
  const lines = [
    ...events.map((event) => `${timesOf(event).padStart(10)} ${event}`),
    ...failures.slice(0, MOST_FAILURES_SHOWN).map(({ seed, faults }) => `Seed ${seed}: ${faults.join('; ')}`),
    `${formatCount(passed)} of ${counted(seeds, 'seed')} passed in ${seconds} s`,
  ];
  process.stdout.write(`${lines.join('\n')}\n`);
  if (passed < seeds) process.exitCode = 1;
}

if (process.argv.includes(WORKER)) {
  process.once('message', (seeds) => void work(seeds as number[]));
} else {
  simulate().catch((error: Error) => {
    process.stderr.write(`${error.message}\n${USAGE}\n`);
    process.exit(2);
  });
}
