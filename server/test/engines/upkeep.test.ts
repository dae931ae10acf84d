import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { outboxIn } from '../../src/data-folder';
import { pruneStamps } from '../../src/database/prune';
import { HOUR } from '../../src/time';
import { freshDatabase, FUEL, Replica, serverFor, signUp, times } from '../fixtures';

test("a busy account's old cursors expire, and its recent ones and other accounts' don't", async () => {
  const server = await serverFor();
  const [busy, quiet] = [await signUp(server), await signUp(server)];
  const quietCursor = await quiet.pull();
  await quiet.post('/entries', FUEL);
  const cursors = [await busy.pull()];
  const statusesAfter = async (writes) => {
    for (let count = 0; count < writes; count++)
      cursors.push((await busy.post('/entries', FUEL)).body.cursor);
    await pruneStamps(server.db, 3);
    return Promise.all(cursors.map(async (since) => (await busy.get(`/changes?since=${since}`)).status));
  };
  expect(await statusesAfter(6)).toEqual(times(7, () => 200));
  expect(await statusesAfter(1)).toEqual([410, 410, 410, 410, 200, 200, 200, 200]);
  expect(await server.db.selectFrom('earlier_stamps').selectAll().execute()).toHaveLength(4);
  expect((await quiet.get(`/changes?since=${quietCursor}`)).body.entries).toHaveLength(1);
  expect((await new Replica().sync(busy, { limit: '1' })).entries).toHaveLength(7);
});

test("mail leaves the outbox after a day, and the host's own files stay", async () => {
  const env = await freshDatabase();
  const server = await serverFor(env);
  await server.visitor.post('/auth/forgot-password', { email: (await signUp(server)).email });
  await server.background.settled();
  const outbox = outboxIn(env.DATA_DIR);
  writeFileSync(join(outbox, 'kept.eml'), '');
  const filesAfter = async (hours) => {
    await (await serverFor(env, { clock: () => new Date(Date.now() + hours * HOUR) })).background.settled();
    return readdirSync(outbox);
  };
  expect(await filesAfter(23)).toHaveLength(2);
  expect(await filesAfter(25)).toEqual(['kept.eml']);
});
