import { emptyLedger, type Ledger } from '../ledger/ledger';
import type { AdjustmentKind } from '../records/adjustment';
import { companyName } from '../records/company';
import { yearRange } from '../values/days';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { keysOf } from '../values/objects';
import { companyIds } from './by-name';
import { categoryTotals, distanceIn, type CategoryTotal } from './daily-log';
import { companyFigures } from './job-figures';
import { moneyReceived } from './payout-figures';

export const YEAR_LABELS = {
  commission: 'Commission',
  tips: 'Tips',
  extras: 'Extras',
  reimbursed: 'Parts paid back',
  received: 'Money received',
  deductions: 'Deductions, already taken off',
};

export type CompanyYear = Record<keyof typeof YEAR_LABELS, Cents> & { name: string };

export interface YearSummary {
  year: number;
  companies: CompanyYear[];
  /** From entries alone. */
  otherIncome: CategoryTotal[];
  /** Without deductions, which would else be taken off twice. */
  expenses: CategoryTotal[];
  /** In metres. */
  distance: number;
}

export function yearSummary(ledger: Ledger, year: number): YearSummary {
  const range = yearRange(year);
  const companies = companyIds(ledger).map((companyId): CompanyYear => {
    const { earned, tips, reimbursed } = companyFigures(ledger, companyId, range);
    const adjusted = (kind: AdjustmentKind): Cents =>
      sumOf(ledger.adjustments.values(range), (one) =>
        one.companyId === companyId && one.kind === kind ? one.amount : 0,
      );
    return {
      name: companyName(ledger, companyId),
      commission: earned,
      tips,
      extras: adjusted('extra'),
      reimbursed,
      received: moneyReceived(ledger, companyId, range),
      deductions: adjusted('deduction'),
    };
  });
  const { jobs, adjustments } = emptyLedger(ledger.profile);
  return {
    year,
    companies: companies.filter((company) => keysOf(YEAR_LABELS).some((name) => company[name] !== 0)),
    otherIncome: categoryTotals({ ...ledger, jobs, adjustments }, range).filter(
      ({ kind }) => kind === 'income',
    ),
    expenses: categoryTotals({ ...ledger, adjustments }, range).filter(({ kind }) => kind === 'expense'),
    distance: distanceIn(ledger, range),
  };
}
