/** A comparison with the office's list, in words to send to the office. */
import { earnedBy, jobOf, type Comparison, type Finding, type Scope } from '../imports/comparison';
import type { Ledger } from '../ledger/ledger';
import { companyName } from '../records/company';
import { JOB_FIELDS, jobDate, jobPlace, STATUS_LABELS, type Job } from '../records/job';
import { formatDay } from '../values/days';
import { sumOf } from '../values/lists';
import type { MoneyFormat } from '../values/money';
import { keysOf } from '../values/objects';
import { pageTable, pageTiles, printedPage, sectionHeading, type PrintedPage } from './page';

const HEADINGS = {
  doubtful: 'Possibly the same job',
  missing: "Not on the office's list",
  differs: 'Different figures',
  unlogged: 'Not in my log',
};
const TITLE = 'Pay differences';

export function findingGroups({ findings }: Comparison): { heading: string; findings: Finding[] }[] {
  return keysOf(HEADINGS)
    .map((kind) => ({ heading: HEADINGS[kind], findings: findings.filter((one) => one.kind === kind) }))
    .filter((group) => group.findings.length > 0);
}

export function differingValues(
  { mine, theirs, differing }: Finding,
  money: MoneyFormat,
): { label: string; values: [mine: string, theirs: string] }[] {
  if (!mine || !theirs) return [];
  return differing.map((name) => {
    const text = (job: Job): string => {
      if (name === 'status') return STATUS_LABELS[job.status];
      return name === 'commissionRate' ? `${money.rateText(job[name])}%` : money.format(job[name]);
    };
    return { label: JOB_FIELDS[name].label, values: [text(mine), text(theirs)] };
  });
}

export function jobLine(job: Job): string {
  return [formatDay(jobDate(job), 'MMM d'), job.client, jobPlace(job)].filter(Boolean).join(' · ');
}

function detailLines(finding: Finding, money: MoneyFormat): string[] {
  if (!finding.mine || !finding.theirs) return [`Job total: ${money.format(jobOf(finding).total)}`];
  return differingValues(finding, money).map(
    ({ label, values: [mine, theirs] }) => `${label}: mine ${mine}, office ${theirs}`,
  );
}

export function comparedSums(
  { mine, theirs }: Comparison,
  money: MoneyFormat,
): [label: string, figure: string][] {
  return [
    ['My log', money.format(mine)],
    ["Office's list", money.format(theirs)],
    ['Difference', money.signed(theirs - mine)],
  ];
}

const periodText = ({ period }: Scope): string => `${formatDay(period.from)} – ${formatDay(period.to)}`;

export function differencesText(
  comparison: Comparison,
  ledger: Ledger,
  scope: Scope,
  money: MoneyFormat,
): string {
  const linesOf = (finding: Finding): string[] => [
    `${jobLine(jobOf(finding))}: ${money.signed(finding.amount)}`,
    ...detailLines(finding, money).map((line) => `  ${line}`),
  ];
  return [
    [`${TITLE} · ${ledger.profile.name}`, periodText(scope)],
    ...findingGroups(comparison).map(({ heading, findings }) => [heading, ...findings.flatMap(linesOf)]),
    comparedSums(comparison, money).map((sum) => sum.join(': ')),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

export function differencesPage(
  comparison: Comparison,
  ledger: Ledger,
  scope: Scope,
  money: MoneyFormat,
): PrintedPage {
  const table = (findings: Finding[]): string =>
    pageTable([
      {
        heading: 'Job',
        kind: 'wrapping',
        cells: findings.map((one) => [jobLine(jobOf(one)), ...detailLines(one, money)].join('\n')),
      },
      { heading: 'My pay', kind: 'figures', cells: findings.map(({ mine }) => money.format(earnedBy(mine))) },
      {
        heading: "Office's",
        kind: 'figures',
        cells: findings.map(({ theirs }) => money.format(earnedBy(theirs))),
      },
      {
        heading: 'Difference',
        kind: 'figures',
        cells: findings.map(({ amount }) => money.signed(amount)),
        sum: money.signed(sumOf(findings, ({ amount }) => amount)),
      },
    ]);
  return printedPage({
    title: `${TITLE} ${scope.period.to}`,
    isLandscape: false,
    heading: TITLE,
    name: ledger.profile.name,
    company: companyName(ledger, scope.companyId),
    notes: [periodText(scope)],
    sections: [
      pageTiles(comparedSums(comparison, money)),
      ...findingGroups(comparison).map(({ heading, findings }) => sectionHeading(heading) + table(findings)),
    ],
  });
}
