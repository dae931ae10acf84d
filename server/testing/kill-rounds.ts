import { randomUUID } from 'node:crypto';

import type { Session } from '@tracker/core/api/protocol';
import type { Command } from '@tracker/core/rules/commands';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { Random } from '@tracker/core/testing/random';

import { Client, succeeded } from './client';
import { spawnServer, type SpawnOptions } from './spawn-server';

const WRITERS = 8;

interface Sent {
  command: Command;
  key: string;
}

/** A job's way from booking to payment, without end. */
function* work(random: Random): Generator<Command> {
  for (;;) {
    const id = randomUUID();
    yield {
      type: 'job.create',
      id,
      body: { client: 'Ana', total: random.between(1, 90_000), materialCost: 500 },
    };
    yield { type: 'job.update', id, body: { status: 'completed' } };
    yield { type: 'payout.create', id: randomUUID(), body: { jobIds: [id], paidDate: '2020-01-03' } };
  }
}

async function requireStored(client: Client, acknowledged: Command[]): Promise<void> {
  const records = await client.records();
  const statuses = new Map(records.jobs.map((job) => [job.id, job.status]));
  const payoutIds = new Set(records.payouts.map((payout) => payout.id));
  const lost = acknowledged.filter(({ type, id }) =>
    type === 'job.update' ? statuses.get(id) !== 'completed' : !statuses.has(id) && !payoutIds.has(id),
  );
  const faults = [...brokenInvariants(records), ...lost.map(({ type, id }) => `${type} ${id} was lost`)];
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

/**
 * Kills the server amid concurrent writes, again and again. After each restart it checks the records, and
 * repeats the unanswered writes as a phone would. Throws at any fault; gives the number of writes checked.
 */
export async function killRepeatedly(
  rounds: number,
  options: SpawnOptions,
  seed: number = 1,
): Promise<number> {
  const random = new Random(seed);
  const acknowledged: Command[] = [];
  let server = await spawnServer(options);
  try {
    const owner = { name: 'Sam', email: 'sam@example.com', password: 'brass tumbler 42' };
    const { token } = succeeded(await new Client(server.url).post<Session>('/auth/register', owner));
    const send = ({ command, key }: Sent): ReturnType<Client['send']> =>
      new Client(server.url, token).send(command, { 'idempotency-key': key });

    for (let round = 0; round < rounds; round++) {
      const killAt = acknowledged.length + random.between(1, 120);
      const writeUntilCutOff = async (): Promise<Sent[]> => {
        for (const command of work(random)) {
          const sent = { command, key: randomUUID() };
          const answer = await send(sent).catch(() => undefined);
          if (!answer) return [sent];
          succeeded(answer);
          if (acknowledged.push(command) === killAt)
            setTimeout(() => server.child.kill('SIGKILL'), random.between(0, 10));
        }
        return [];
      };
      const unanswered = (await Promise.all(Array.from({ length: WRITERS }, writeUntilCutOff))).flat();
      await server.stop('SIGKILL');
      server = await spawnServer(options);
      await requireStored(new Client(server.url, token), acknowledged);
      for (const sent of unanswered) {
        succeeded(await send(sent));
        acknowledged.push(sent.command);
      }
    }
    await requireStored(new Client(server.url, token), acknowledged);
    return acknowledged.length;
  } finally {
    await server.stop();
  }
}
