import { COLLECTIONS, fieldOf, type RecordType } from '@tracker/core/records/collections';
import { recordKey } from '@tracker/core/records/history';
import { recordTypeOf, verbOf, type Command } from '@tracker/core/rules/commands';
import { findRecord } from '@tracker/core/rules/context';
import { editableOf, cardKeyOf, type Write } from '@tracker/core/sync/write';
import { pick, type Values } from '@tracker/core/values/objects';
import { nameKey } from '@tracker/core/values/text';

import type { DeviceState } from '../../../mobile/store/state';
import type { OnServer } from './checks';

const DELETED = 'deleted';

/** Two types of one name become one, so a type's values are followed whichever type holds them. */
function factsOf(type: RecordType, id: string, values: Values): string[] {
  const owner = type === 'jobTypes' ? type : recordKey(type, id);
  return Object.entries(editableOf(type, values)).flatMap(([name, value]) => {
    const items = fieldOf(type, name).isSet ? (value as unknown[]) : [value];
    return items.map(
      (item) => `${owner} ${name} ${JSON.stringify(name === 'name' ? nameKey(String(item)) : item)}`,
    );
  });
}

function factsOfWrite({ command }: Write): string[] {
  const type = recordTypeOf(command.type);
  if (verbOf(command.type) === 'delete') return [`${recordKey(type, command.id)} ${DELETED}`];
  const paid =
    command.type === 'payout.create' ? command.body.jobIds.map((id) => `${id} paid in ${command.id}`) : [];
  return [...factsOf(type, command.id, command.body), ...paid];
}

function factsOfCard(card: Write): string[] {
  const { command, record } = card;
  const paid = record && 'jobIds' in record ? record.jobIds.map((id) => `${id} paid in ${record.id}`) : [];
  return [...factsOfWrite(card), ...factsOf(recordTypeOf(command.type), command.id, record ?? {}), ...paid];
}

/**
 * Follows every value that a user saved, knowing only what each user did and what their screen showed.
 * In the end each must be on the server, be listed on a device, or have been replaced by someone who saw it.
 */
export class SavedValues {
  private readonly saved = new Set<string>();
  private readonly knowinglyReplaced = new Set<string>();
  /** Ids of records whose removal takes values with it by the rules: a type, or a payout's last job. */
  private readonly removed = new Set<string>();

  /** `before` is the device's state when the user acted. */
  save(write: Write, before: DeviceState): void {
    this.replace(write.command, before);
    for (const fact of factsOfWrite(write)) this.saved.add(fact);
  }

  /** The command replaces what the screen showed in its fields, and what the device had listed for them. */
  replace(command: Command, { ledger, refused, waiting }: DeviceState): void {
    const type = recordTypeOf(command.type);
    const isDeletion = verbOf(command.type) === 'delete';
    const earlier = [...refused, ...waiting].filter(
      (write) => cardKeyOf(write.command) === cardKeyOf(command),
    );
    const versions: Values[] = [
      findRecord(ledger, type, command.id) ?? {},
      ...earlier.flatMap((write) => [write.command.body, write.record ?? {}]),
    ];
    for (const version of versions) {
      const names = Object.keys(isDeletion ? version : command.body).filter((name) => name in version);
      this.excuse(factsOf(type, command.id, pick(version, names)));
    }
    if (verbOf(command.type) === 'create') this.excuse([`${recordKey(type, command.id)} ${DELETED}`]);
    if (isDeletion && (type === 'jobTypes' || type === 'payouts'))
      this.removed.add(`${type === 'payouts' ? 'paid in ' : ''}${command.id}`);
    if (command.type === 'job.revertPayout') {
      this.excuse([`${command.id} paid in ${command.body.payoutId}`]);
      this.removed.add(`reverted ${command.body.payoutId}`);
    }
  }

  discard(card: Write): void {
    this.excuse(factsOfCard(card));
  }

  faults({ profile, records }: OnServer, cards: readonly Write[], count: (event: string) => void): string[] {
    const live = new Set(COLLECTIONS.flatMap((type) => records[type].map(({ id }) => recordKey(type, id))));
    const onServer = new Set([
      ...factsOf('profile', '', profile),
      ...COLLECTIONS.flatMap((type) => records[type].flatMap((record) => factsOf(type, record.id, record))),
      ...records.jobs.map((job) => `${job.id} paid in ${job.payoutId}`),
    ]);
    const listed = new Set(cards.flatMap(factsOfCard));
    const fateOf = (fact: string): string | undefined => {
      const [owner = '', name, value = ''] = fact.split(' ');
      if (onServer.has(fact) || (name === DELETED && !live.has(owner))) return 'on the server';
      if (listed.has(fact)) return 'listed';
      if (this.knowinglyReplaced.has(fact) || this.removed.has(fact.slice(owner.length + 1)))
        return 'replaced knowingly';
      const typeId = name === 'jobTypeId' && value.slice(1, -1);
      const isTypeGone = typeId && (this.removed.has(typeId) || !live.has(recordKey('jobTypes', typeId)));
      const isPayoutEmptied = this.removed.has(owner.replace('payouts/', 'reverted ')) && !live.has(owner);
      return isTypeGone || isPayoutEmptied ? 'gone with their type or payout' : undefined;
    };
    return [...this.saved].flatMap((fact) => {
      const fate = fateOf(fact);
      if (fate) count(`values ${fate}`);
      return fate ? [] : [`a saved value is gone unseen: ${fact}`];
    });
  }

  private excuse(facts: readonly string[]): void {
    for (const fact of facts) this.knowinglyReplaced.add(fact);
  }
}
