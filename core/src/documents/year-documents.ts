import type { Profile } from '../records/profile';
import type { CategoryTotal } from '../reports/daily-log';
import { YEAR_LABELS, type CompanyYear, type YearSummary } from '../reports/year-summary';
import { fromMetres, type DistanceUnit } from '../values/distance';
import { sumOf } from '../values/lists';
import { toDecimal, type Cents, type MoneyFormat } from '../values/money';
import { keysOf } from '../values/objects';
import { asText, BYTE_ORDER_MARK, csvLines } from './csv';
import { pageTable, pageTiles, printedPage, sectionHeading, type PrintedPage } from './page';

interface Section {
  heading: string;
  lines: [label: string, amount: Cents][];
  /** Its lines add up to something. */
  hasSum?: boolean;
}

function sectionsOf({ companies, otherIncome, expenses }: YearSummary): Section[] {
  const byCategory = (heading: string, totals: readonly CategoryTotal[]): Section => ({
    heading,
    lines: totals.filter(({ amount }) => amount !== 0).map(({ category, amount }) => [category, amount]),
    hasSum: true,
  });
  const ofCompany = (company: CompanyYear): Section => ({
    heading: company.name,
    lines: keysOf(YEAR_LABELS)
      .filter((name) => company[name] !== 0 || name === 'commission' || name === 'received')
      .map((name) => [YEAR_LABELS[name], company[name]]),
  });
  return [
    ...companies.map(ofCompany),
    byCategory('Other income', otherIncome),
    byCategory('Expenses', expenses),
  ].filter(({ lines }) => lines.length > 0);
}

export function yearPage(summary: YearSummary, profile: Profile, money: MoneyFormat): PrintedPage {
  const { year, companies, expenses, distance } = summary;
  const tiles = pageTiles([
    [YEAR_LABELS.commission, money.format(sumOf(companies, (company) => company.commission))],
    [YEAR_LABELS.received, money.format(sumOf(companies, (company) => company.received))],
    ['Expenses', money.format(sumOf(expenses, ({ amount }) => amount))],
    ...(distance > 0 ? [['Distance', money.distance(distance)] as const] : []),
  ]);
  const tables = sectionsOf(summary).map(
    ({ heading, lines, hasSum }) =>
      sectionHeading(heading) +
      pageTable([
        {
          heading: '',
          kind: 'wrapping',
          cells: lines.map(([label]) => label),
          sum: hasSum ? 'Total' : undefined,
        },
        {
          heading: '',
          kind: 'figures',
          cells: lines.map(([, amount]) => money.format(amount)),
          sum: hasSum ? money.format(sumOf(lines, ([, amount]) => amount)) : undefined,
        },
      ]),
  );
  return printedPage({
    title: `Summary of ${year}`,
    isLandscape: false,
    heading: `Summary of ${year}`,
    name: profile.name,
    company: profile.businessName ?? '',
    notes: [
      'Commission and tips count on the day that the job was completed. Money received is payouts, cash kept and advances, less cash handed in, each on its own day.',
    ],
    sections: [tiles, ...tables],
  });
}

export function yearCsv(summary: YearSummary, unit: DistanceUnit): string {
  const rows = sectionsOf(summary).flatMap(({ heading, lines }) =>
    lines.map(([label, amount]) => [summary.year, asText(heading), asText(label), toDecimal(amount)]),
  );
  const distance =
    summary.distance > 0 ? [[summary.year, 'Distance', unit, fromMetres(summary.distance, unit)]] : [];
  return BYTE_ORDER_MARK + csvLines([['Year', 'Section', 'Line', 'Amount'], ...rows, ...distance]);
}
