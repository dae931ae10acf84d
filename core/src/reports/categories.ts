import type { Ledger } from '../ledger/ledger';
import type { Entry, EntryKind } from '../records/entry';
import { nameKey } from '../values/text';
import { entriesOn, totalByCategory } from './daily-log';

const USUAL_CATEGORIES: Record<EntryKind, readonly string[]> = {
  expense: ['Fuel', 'Tools', 'Parking', 'Tolls', 'Meals'],
  income: ['Tip', 'Bonus', 'Reimbursement'],
};

/** Every category of that kind: the user's most used first, then the trade's usual ones. */
export function knownCategories(ledger: Pick<Ledger, 'entries'>, kind: EntryKind): string[] {
  const usual = USUAL_CATEGORIES[kind].map((category) => ({ kind, category, amount: 0, count: 0 }));
  return totalByCategory([...usual, ...ledger.entries.summaries(totalByCategory).reverse().flat()])
    .filter((total) => total.kind === kind)
    .sort((a, b) => b.count - a.count)
    .map((total) => total.category);
}

/** The spelling already in use for what was typed, so that "fuel " is saved as "Fuel". */
export function settledCategory(known: readonly string[], typed: string): string {
  const key = nameKey(typed);
  return known.find((category) => nameKey(category) === key) ?? typed;
}

/** Whether the category is known only as the other kind, as "Tip" is when typed as an expense. */
export function isOfOtherKind(ledger: Pick<Ledger, 'entries'>, kind: EntryKind, category: string): boolean {
  const isKnownAs = (one: EntryKind): boolean =>
    knownCategories(ledger, one).some((known) => singular(known) === singular(category));
  return !isKnownAs(kind) && isKnownAs(kind === 'income' ? 'expense' : 'income');
}

function singular(category: string): string {
  return nameKey(category).replace(/s$/, '');
}

/** The job's own entry that a manual one would repeat. */
export function repeatedJobEntry(
  ledger: Ledger,
  typed: Pick<Entry, 'date' | 'kind' | 'category' | 'amount'>,
): Entry | undefined {
  return entriesOn(ledger, typed.date).find(
    (entry) =>
      entry.source === 'job' &&
      entry.kind === typed.kind &&
      entry.amount === typed.amount &&
      singular(entry.category) === singular(typed.category),
  );
}
