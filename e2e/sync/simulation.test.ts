import * as clashes from '@tracker/core/rules/clashes';
import { sql } from 'kysely';

import { startTestServer } from '../../server/testing/test-server';
import { playSeeds, seedsFrom } from './simulation/seeds';

jest.setTimeout(120_000);

async function play(count, prepare) {
  const server = await startTestServer();
  await prepare?.(server.db);
  return playSeeds(server, seedsFrom(1, count)).finally(server.close);
}

test('through every kind of mishap, devices end equal to the server and no write is lost or doubled', async () => {
  const { failures, events } = await play(30);
  expect(failures).toEqual([]);
  expect(Object.keys(events)).toEqual(
    expect.arrayContaining([
      'dropped requests',
      'dropped replies',
      'duplicates',
      'late requests',
      '500s after the commit',
      'login pages',
      'expired tokens',
      'kills',
      'whole batches',
      'batches cut short',
      'saves on a full device',
      'writes applied',
      'writes listed',
      'writes set aside',
      'cards clash',
      'cards deleted',
      'restores',
      'rolled-back files',
      'emptied data folders',
      'put back',
      'values listed',
      'values replaced knowingly',
    ]),
  );
});

test('versions that grew apart survive the server losing data again', async () => {
  const server = await startTestServer();
  const { failures } = await playSeeds(server, [502, 582, 1180, 6378]).finally(server.close);
  expect(failures).toEqual([]);
});

test('a seed plays the same way twice', async () => {
  expect(await play(3)).toEqual(await play(3));
});

test('a server that forgets its idempotency keys is caught', async () => {
  const forgetKeys = sql`create trigger forget_keys before insert on idempotency_keys begin select raise(ignore); end`;
  const { failures } = await play(10, (db) => forgetKeys.execute(db));
  const faults = failures.flatMap((failure) => failure.faults).join('\n');
  expect(faults).toContain('was applied more than once');
  expect(faults).toContain('was applied, yet is listed as not synced');
});

test('a server that lets the later arrival win is caught', async () => {
  const lenient = jest.spyOn(clashes, 'requireSeen').mockReturnValue(undefined);
  const { failures } = await play(8).finally(() => lenient.mockRestore());
  expect(failures.flatMap((failure) => failure.faults).join()).toContain('a saved value is gone unseen');
});
