/** Folds all that the user did to one record into one write, which gives the end state that they meant. */
import type { RecordOf, RecordType } from '../records/collections';
import { recordKey } from '../records/history';
import type { Job } from '../records/job';
import { verbOf, type Command, type CommandExtras, type CommandType } from '../rules/commands';
import { withoutJob } from '../rules/payouts';
import { omit, type Values } from '../values/objects';
import { HELD, cardKeyOf, type Write } from './write';

function withCommand(write: Write, parts: { type?: CommandType; body?: Values } & CommandExtras): Write {
  return { ...write, command: { ...write.command, ...parts } as Command };
}

function merged(earlier: Write, later: Write): Write {
  const [first, second] = [earlier.command, later.command];
  const both = {
    ...later,
    actedAt: earlier.actedAt > later.actedAt ? earlier.actedAt : later.actedAt,
    names: { ...earlier.names, ...later.names },
  };
  if (verbOf(first.type) === 'delete' || verbOf(second.type) === 'create' || second.restores) return both;
  // What the user saw is what was there before their first edit.
  const seen = (first.seen ?? second.seen) && { ...second.seen, ...first.seen };
  if (verbOf(second.type) === 'delete') return withCommand(both, { seen });
  const body = { ...first.body, ...second.body };
  return withCommand({ ...both, refusal: earlier.refusal }, { type: first.type, body, seen });
}

/** What is left of a refused write once a later one has had its say. */
function overruled(refused: Write, { command: later }: Write): Write | undefined {
  const { command } = refused;
  if (verbOf(later.type) !== 'update' || verbOf(command.type) === 'delete') return undefined;
  const body = omit<Values>(command.body, Object.keys(later.body));
  const record = refused.record && ({ ...refused.record, ...later.body } as RecordOf[RecordType]);
  return withCommand({ ...refused, record }, { body });
}

function afterRevert(card: Write, job: Job): Write {
  const { command, record } = card;
  const payout =
    record && 'jobIds' in record && record.jobIds.includes(job.id) ? withoutJob(record, job) : record;
  if (command.type !== 'payout.create' || !command.body.jobIds?.includes(job.id))
    return { ...card, record: payout };
  const { jobIds, shownAmount } = command.body;
  const rest = {
    jobIds: jobIds.filter((id) => id !== job.id),
    shownAmount: shownAmount === undefined ? undefined : shownAmount - job.dueAmount,
  };
  return withCommand({ ...card, record: payout }, { body: { ...command.body, ...rest } });
}

/** The keys of the cards that a write bears on. Reverting a job also takes it out of its payout's card. */
export function cardKeysOf({ command }: Write): string[] {
  const payoutId = command.type === 'job.revertPayout' && command.body.payoutId;
  return [cardKeyOf(command), ...(payoutId ? [recordKey('payouts', payoutId)] : [])];
}

/** One refused write for each record, by `cardKeyOf`. `writes` may include waiting ones, which overrule. */
export function mergeByRecord(writes: readonly Write[]): Map<string, Write> {
  const isRefused = ({ refusal }: Write): number =>
    Number(refusal !== undefined && refusal.code !== HELD.overrules);
  const cards = new Map<string, Write>();
  for (const write of [...writes].sort((a, b) => a.order - b.order || isRefused(b) - isRefused(a))) {
    const [key = '', payoutKey = ''] = cardKeysOf(write);
    const [earlier, payout] = [cards.get(key), cards.get(payoutKey)];
    const card = isRefused(write)
      ? earlier
        ? merged(earlier, write)
        : write
      : earlier && overruled(earlier, write);
    if (card) cards.set(key, card);
    else cards.delete(key);
    if (payout) cards.set(payoutKey, afterRevert(payout, write.record as Job));
  }
  return cards;
}
