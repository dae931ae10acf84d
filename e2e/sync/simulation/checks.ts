import { isDeepStrictEqual } from 'node:util';

import type { Ledger } from '@tracker/core/ledger/ledger';
import type { RecordLists } from '@tracker/core/records/changes';
import type { Profile } from '@tracker/core/records/profile';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { ledgerAfter, recordsOf } from '@tracker/core/testing/ledgers';

import type { Write } from '../../../mobile/store/queue';
import type { DeviceState } from '../../../mobile/store/state';
import { comparable } from '../comparable';
import type { WatchedServer } from './watched-server';

export interface OnServer {
  profile: Profile;
  records: RecordLists;
}

export type Fate = 'applied' | 'listed' | 'already done';

export function deviceFaults(state: DeviceState, { profile, records }: OnServer): string[] {
  const holds = {
    'is not signed in': state.phase === 'signedIn',
    'has not finished syncing': state.waiting.length === 0 && state.syncError === null && !state.isFirstLoad,
    'has writes that it cannot read': state.unreadable === 0,
    "differs from the server's profile": isDeepStrictEqual({ ...state.ledger.profile }, { ...profile }),
    "differs from the server's records": comparable(recordsOf(state.ledger)) === comparable(records),
  };
  return Object.entries(holds).flatMap(([fault, isWell]) => (isWell ? [] : [`a device ${fault}`]));
}

/** What became of a write that the app called saved. Anything but a Fate is a fault. */
export function fateOf(write: Write, state: DeviceState, server: WatchedServer): Fate | { fault: string } {
  const { type } = write.command;
  const [effect, ...repeats] = server.effects.filter(({ key }) => key === write.key);
  const isListed = state.refused.some(({ key, command }) => key === write.key && command.type === type);
  if (repeats.length > 0) return { fault: `${type} was applied more than once` };
  if (effect && isListed) return { fault: `${type} was applied, yet is listed as not synced` };
  if (effect) return 'applied';
  if (isListed) return 'listed';
  const nothingToDo = type === 'job.revertPayout' ? 'job_not_paid' : type.endsWith('.delete') && 'not_found';
  return server.refusalCodes.get(write.key) === nothingToDo ? 'already done' : { fault: `${type} was lost` };
}

/** `saved` holds each device's writes in the order that they were made. */
export function serverFaults(
  start: Ledger,
  saved: Write[][],
  server: WatchedServer,
  { records }: OnServer,
): string[] {
  const faults = brokenInvariants(records);
  const appliedKeys = [...new Set(server.effects.map(({ key }) => key))];
  for (const writes of saved) {
    const places = writes.map(({ key }) => appliedKeys.indexOf(key)).filter((place) => place >= 0);
    if (places.some((place, index) => place < (places[index - 1] ?? 0)))
      faults.push('writes arrived out of order');
  }

  const byKey = new Map(saved.flat().map((write) => [write.key, write]));
  const applied = server.effects.flatMap(({ key }) => byKey.get(key) ?? []);
  if (applied.length < server.effects.length) return [...faults, 'a write was applied that was never saved'];
  const replayed = recordsOf(ledgerAfter(applied, start));
  if (comparable(replayed, ['revision']) !== comparable(records, ['revision'])) {
    faults.push("the server's records are not what the applied writes give");
  }
  return faults;
}
