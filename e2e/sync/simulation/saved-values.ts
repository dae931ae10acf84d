import type { Ledger } from '@tracker/core/ledger/ledger';
import { COLLECTIONS, fieldOf, referencesIn, type RecordType } from '@tracker/core/records/collections';
import { COMPANY_FIELDS } from '@tracker/core/records/company';
import { defaultsOf } from '@tracker/core/records/fields';
import { recordKey } from '@tracker/core/records/history';
import { recordTypeOf, verbOf, type Command } from '@tracker/core/rules/commands';
import { findRecord } from '@tracker/core/rules/context';
import { revertJob } from '@tracker/core/rules/payouts';
import { editableOf, cardKeyOf, type Write } from '@tracker/core/sync/write';
import { changedFields, pick, type Values } from '@tracker/core/values/objects';
import { nameKey } from '@tracker/core/values/text';

import type { OnServer } from './checks';

const DELETED = 'deleted';

/** Two types or companies of one name become one, so their values are followed whichever holds them. */
function factsOf(type: RecordType, id: string, values: Values): string[] {
  const owner = type === 'jobTypes' || type === 'companies' ? type : recordKey(type, id);
  return Object.entries(editableOf(type, values)).flatMap(([name, value]) => {
    // That is said by the status.
    if (name === 'completedDate' && value === null) return [];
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
    command.type === 'payout.create'
      ? (command.body.jobIds ?? []).map((id) => `${id} paid in ${command.id}`)
      : [];
  // When two companies are joined, a term left at its default yields to the other's.
  const typed =
    command.type === 'company.create'
      ? changedFields<Values>(defaultsOf(COMPANY_FIELDS), command.body)
      : command.body;
  return [...factsOf(type, command.id, typed), ...paid];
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
  private readonly undonePayouts = new Set<string>();
  private readonly discardedIds = new Set<string>();
  /** Payouts whose last job the user took out. */
  private readonly emptied = new Set<string>();

  /** `shown` is what the screens showed when the user acted, and `own` what that user saved before. */
  save(write: Write, shown: Ledger, own: readonly Write[]): void {
    this.replace(write.command, shown, own);
    for (const fact of factsOfWrite(write)) this.saved.add(fact);
  }

  /** The command replaces what the screen showed in its fields, and the user's own earlier typing there. */
  replace(command: Command, ledger: Ledger, own: readonly Write[] = []): void {
    const type = recordTypeOf(command.type);
    const isDeletion = verbOf(command.type) === 'delete';
    const earlier = own.filter((write) => cardKeyOf(write.command) === cardKeyOf(command));
    const versions: Values[] = [
      findRecord(ledger, type, command.id) ?? {},
      ...earlier.flatMap((write) => [write.command.body, write.record ?? {}]),
    ];
    for (const version of versions) {
      const names = Object.keys(
        isDeletion ? version : { ...command.body, ...('status' in command.body && { completedDate: null }) },
      ).filter((name) => name in version);
      this.excuse(factsOf(type, command.id, pick(version, names)));
    }
    if (verbOf(command.type) === 'create') this.excuse([`${recordKey(type, command.id)} ${DELETED}`]);
    if (command.type === 'payout.delete') this.undonePayouts.add(`paid in ${command.id}`);
    if (command.type === 'job.revertPayout') {
      this.excuse([`${command.id} paid in ${command.body.payoutId}`]);
      const { deleted } = revertJob(command, ledger);
      for (const id of deleted.payouts) this.emptied.add(recordKey('payouts', id));
    }
  }

  discard(card: Write): void {
    this.excuse(factsOfCard(card));
    this.discardedIds.add(card.command.id);
  }

  faults(
    { profile, records }: OnServer,
    cards: readonly Write[],
    removedByRules: ReadonlySet<string>,
    count: (event: string) => void,
  ): string[] {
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
      if (this.emptied.has(owner)) return 'replaced knowingly';
      if (this.knowinglyReplaced.has(fact) || this.undonePayouts.has(fact.slice(owner.length + 1)))
        return 'replaced knowingly';
      const [link] = referencesIn(owner.split('/')[0] as RecordType, {
        [name ?? '']: /^"[\w-]+"$/.test(value) && value.slice(1, -1),
      });
      const isLinkGone =
        link &&
        (removedByRules.has(link.id) ||
          this.discardedIds.has(link.id) ||
          !live.has(recordKey(link.to, link.id)));
      return isLinkGone || removedByRules.has(owner.replace('payouts/', ''))
        ? 'gone by the rules'
        : undefined;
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
