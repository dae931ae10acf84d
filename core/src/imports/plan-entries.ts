import type { Ledger } from '../ledger/ledger';
import type { Entry, EntryKind } from '../records/entry';
import { fold } from '../values/text';
import { KnownRecords } from './known-records';
import { readHundredths } from './numbers';
import { ownColumns } from './own-export';
import { rowIds, tryOut, type Plan } from './plan';
import { readRows, unreadable, wordIn, type RowValues, type Source } from './rows';
import { cellsIn } from './tables';
import { KIND_WORDS } from './words';

const OPPOSITE = { income: 'expense', expense: 'income' } as const;

/** A bank writes spending as negative amounts. A list of receipts has few or none. */
export function suggestPlainKind({ table, layout, units }: Source): EntryKind {
  const amounts = cellsIn(table, [layout.columns.amount ?? -1]).slice(0, 200);
  const negative = amounts.filter((cell) => (readHundredths(cell, layout.decimalMark, units) ?? 0) < 0);
  return negative.length > amounts.length / 3 ? 'income' : 'expense';
}

function amountsIn(values: RowValues, plainKind: EntryKind): Pick<Entry, 'kind' | 'amount'>[] {
  const { amount } = values;
  const split = (['income', 'expense'] as const).flatMap((kind) =>
    values[kind] ? [{ kind, amount: values[kind] }] : [],
  );
  const stated = wordIn(values, 'kind', KIND_WORDS);
  if (amount === undefined && split.length === 0) throw unreadable('It has no amount');
  if (amount !== undefined && !stated && split.length === 0)
    return [{ kind: amount < 0 ? OPPOSITE[plainKind] : plainKind, amount: Math.abs(amount) }];
  // An expense may be written with a minus. Negative income stays so, and is refused.
  return (stated && amount !== undefined ? [{ kind: stated, amount }] : split).map((one) =>
    one.kind === 'expense' ? { ...one, amount: Math.abs(one.amount) } : one,
  );
}

/** `plainKind` is what an amount with no minus is, where its row doesn't say. */
export function* planEntries(
  source: Source,
  ledger: Ledger,
  plainKind: EntryKind,
): Generator<void, Plan<'entries'>> {
  const plan: Plan<'entries'> = { commands: [], records: [], leftOut: [] };
  const own = ownColumns(source.table, 'entries');
  // Trips with no amount are told apart by their distance.
  const known = new KnownRecords(ledger.entries.values(), ({ date, kind, amount, category, distance }) => [
    `${date} ${kind} ${amount || `${distance}m`} ${fold(category)}`,
  ]);
  const nextId = rowIds();
  yield* readRows(source, plan.leftOut, (values, row) => {
    if (own?.text(row, 'source').toLowerCase() === 'job') return 'Its job logs this by itself';
    const { date, category = 'Other', note = '' } = values;
    if (!date) throw unreadable('It has no date');
    const countBefore = plan.records.length;
    for (const { kind, amount } of amountsIn(values, plainKind)) {
      const id = nextId(date, kind, amount, category, note);
      if (known.claimId(id)) continue;
      const body = { date, kind, amount, category, note, ...own?.values(row) };
      const [command, { entries }] = tryOut({ type: 'entry.create', id, body }, ledger, source.today);
      if (known.claimLike(entries[0] as Entry)) continue;
      plan.commands.push(command);
      plan.records.push(...entries);
    }
    return plan.records.length === countBefore ? 'Already in your log' : undefined;
  });
  return plan;
}
