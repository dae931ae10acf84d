import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { memoize } from '../values/memoize';

const collator = new Intl.Collator(undefined, { numeric: true });

function sortedByName<T extends { name: string }>(table: { values(): T[] }): readonly T[] {
  return table.values().sort((a, b) => collator.compare(a.name, b.name));
}

export const typesByName = memoize((jobTypes: Ledger['jobTypes']) => sortedByName(jobTypes));
export const companiesByName = memoize((companies: Ledger['companies']) => sortedByName(companies));

/** The main company first. */
export function companyIds({ companies }: Pick<Ledger, 'companies'>): CompanyId[] {
  return [null, ...companiesByName(companies).map(({ id }) => id)];
}
