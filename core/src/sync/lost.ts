/** Finds what a device's copy holds and the server has lost. */
import type { Ledger } from '../ledger/ledger';
import {
  COLLECTIONS,
  definitionOf,
  idOf,
  RECORD_TYPES,
  type Collection,
  type RecordOf,
  type RecordType,
} from '../records/collections';
import { descendsFrom, recordKey, type History, type Tombstone } from '../records/history';
import { recordTypeOf, verbOf, type Command, type Restored } from '../rules/commands';
import { findRecord } from '../rules/context';
import { historyOf } from '../rules/histories';
import type { Moment, Timestamp } from '../values/days';
import { changedFields, keysOf, pick, type Values } from '../values/objects';
import { commandFor, editableOf, inputOf, namesIn, type Attempt } from './write';

function restoredOf(type: RecordType, record: Values & { history: History }): Restored {
  const { fields } = definitionOf(type);
  const times = Object.keys(fields).filter((name) => fields[name]?.kind === 'timestamp' && record[name]);
  return { ...(pick(record, times) as Record<string, Timestamp>), history: record.history };
}

function lostVersion(type: RecordType, record: RecordOf[RecordType], server: Ledger): Command | undefined {
  const id = idOf(record);
  const theirs = findRecord(server, type, id);
  const history = historyOf(server, type, id);
  const isKnown = theirs !== undefined || server.tombstones.has(recordKey(type, id));
  // Versions from before histories were kept can be told apart only by what they hold, and a job by its revision.
  const mayBeNewer =
    theirs &&
    history === '' &&
    !('revision' in theirs && 'revision' in record && theirs.revision > record.revision);
  if (isKnown && !mayBeNewer && descendsFrom(history, record.history)) return undefined;
  const restores = restoredOf(type, record);
  if (!theirs)
    return commandFor(
      type,
      'create',
      id,
      { ...inputOf(type, record), ...('expected' in record && { shownAmount: record.expected }) },
      { restores },
    );
  const seen = descendsFrom(record.history, history) ? editableOf(type, theirs) : undefined;
  return commandFor(type, 'update', id, changedFields<Values>(theirs, editableOf(type, record)), {
    seen,
    restores,
  });
}

function lostDeletion({ id: key, history }: Tombstone, server: Ledger): Command | undefined {
  const [type, id] = key.split('/') as [Collection, string];
  const known = historyOf(server, type, id);
  const isLost = history === '' ? known === '' && server[type].has(id) : !descendsFrom(known, history);
  return isLost ? commandFor(type, 'delete', id, {}, { restores: { history } }) : undefined;
}

/** An attempt to put back each version and each deletion that the server doesn't know of. */
export function findLost(copy: Ledger, server: Ledger, now: Moment): Attempt[] {
  const attempt = (command: Command | undefined, own?: RecordOf[RecordType]): Attempt[] => {
    if (!command) return [];
    const type = recordTypeOf(command.type);
    const { titleOf, dateOf } = definitionOf(type);
    const record = own ?? findRecord(server, type, command.id);
    // Its date passed once. A device in an earlier time zone must not find it in the future.
    const day = (record && dateOf?.(record)) ?? '';
    const actedAt = day > now ? `${day}T12:00:00Z` : now;
    const names = { ...namesIn(type, command.seen ?? {}, server), ...namesIn(type, record ?? {}, copy) };
    return [{ command, actedAt, record, names, title: record ? titleOf(record) : '' }];
  };
  return [
    ...attempt(lostVersion('profile', copy.profile, server), copy.profile),
    ...COLLECTIONS.flatMap((type) =>
      copy[type].values().flatMap((record) => attempt(lostVersion(type, record, server), record)),
    ),
    ...copy.tombstones.values().flatMap((tombstone) => attempt(lostDeletion(tombstone, server))),
  ];
}

/** Payouts let go of their jobs first. Then each collection comes before those that refer to it, and typing last. */
export function putBackRank({ type, restores }: Command): number {
  const [types, verbs] = [keysOf(RECORD_TYPES), ['delete', 'update', 'create']];
  if (!restores) return types.length * verbs.length;
  if (type === 'payout.update' || type === 'payout.delete') return -1;
  return types.indexOf(recordTypeOf(type)) * verbs.length + verbs.indexOf(verbOf(type));
}
