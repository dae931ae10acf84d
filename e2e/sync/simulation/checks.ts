import type { RecordLists } from '@tracker/core/records/changes';
import type { Profile } from '@tracker/core/records/profile';
import { HELD, type Write } from '@tracker/core/sync/write';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { ledgerAfter, recordsOf } from '@tracker/core/testing/ledgers';

import type { DeviceState } from '../../../mobile/store/state';
import { comparable, comparableRecord, SET_BY_SERVER } from '../comparable';
import type { User } from './user';
import type { Past } from './watched-server';

export interface OnServer {
  profile: Profile;
  records: RecordLists;
}

export function deviceFaults(state: DeviceState, { profile, records }: OnServer): string[] {
  const holds = {
    'is not signed in': state.phase === 'signedIn',
    'has not finished syncing': state.waiting.length === 0 && state.syncError === null && !state.isFirstLoad,
    'has writes that it cannot read': state.unreadable === 0,
    "differs from the server's profile": comparableRecord(state.ledger.profile) === comparableRecord(profile),
    "differs from the server's records": comparable(recordsOf(state.ledger)) === comparable(records),
  };
  return Object.entries(holds).flatMap(([fault, isWell]) => (isWell ? [] : [`a device ${fault}`]));
}

/** `queued` holds every write that was ever in a queue, the app's own corrections too. */
export function serverFaults(
  { start, effects }: Past,
  users: readonly User[],
  queued: ReadonlyMap<string, Write>,
  { records }: OnServer,
): string[] {
  const faults = brokenInvariants(records);
  for (const { saved, setAsideKeys, phone } of users) {
    const places = saved
      .filter(({ key }) => !setAsideKeys.has(key))
      .map(({ key }) => effects.indexOf(key))
      .filter((place) => place >= 0);
    if (places.some((place, index) => place < (places[index - 1] ?? 0)))
      faults.push('writes arrived out of order');
    for (const { key, command, refusal } of phone.state.refused) {
      // A 500 leaves it open whether the write arrived.
      const isListedWrongly = effects.includes(key) && refusal?.code !== HELD.setAside;
      if (isListedWrongly) faults.push(`${command.type} was applied, yet is listed as not synced`);
    }
  }

  const applied = effects.flatMap((key) => queued.get(key) ?? []);
  if (applied.length < effects.length) return [...faults, 'a write was applied that was never saved'];
  const repeated = applied.filter((write, index) => applied.indexOf(write) < index);
  if (repeated.length > 0)
    return [...faults, ...repeated.map(({ command }) => `${command.type} was applied more than once`)];
  if (
    comparable(recordsOf(ledgerAfter(applied, start)), SET_BY_SERVER) !== comparable(records, SET_BY_SERVER)
  ) {
    faults.push("the server's records are not what the applied writes give");
  }
  return faults;
}
