import { ADJUSTMENT_LABELS, dueOfAdjustment } from '../records/adjustment';
import { jobDate, jobPlace, type Job } from '../records/job';
import { PAY_LINE_LABELS, payLines, type PayLineName } from '../rules/pay-lines';
import { formatDay } from '../values/days';
import { sumOf } from '../values/lists';
import type { MoneyFormat } from '../values/money';
import { counted, formatCount } from '../values/text';
import {
  pageSums,
  pageTable,
  pageTiles,
  printedPage,
  sectionHeading,
  type PageColumn,
  type PrintedPage,
} from './page';
import { cutText } from './pay-text';
import {
  closingLines,
  partLines,
  statementHeading,
  statementNotes,
  statementTitle,
  type Statement,
} from './statement';

const MOST_PORTRAIT_COLUMNS = 8;

function jobColumns(jobs: readonly Job[], money: MoneyFormat): PageColumn[] {
  const lines = jobs.map(payLines);
  const amounts = (name: PayLineName, isAlwaysShown: boolean = false): PageColumn => ({
    heading: PAY_LINE_LABELS[name],
    kind: 'figures',
    cells: lines.map((one) => (isAlwaysShown || one[name] !== 0 ? money.format(one[name]) : '')),
    sum: money.format(sumOf(lines, (one) => one[name])),
  });
  const columns: PageColumn[] = [
    { heading: 'Date', kind: 'words', cells: jobs.map((job) => formatDay(jobDate(job))), sum: 'Sum' },
    {
      heading: 'Job',
      kind: 'wrapping',
      cells: jobs.map((job) => `${job.client}\n${jobPlace(job)}`.trim()),
      sum: counted(jobs.length, 'job'),
    },
    amounts('total', true),
    ...(['tax', 'fee', 'materialCost', 'companyParts', 'otherCost'] as const).map((name) => amounts(name)),
    { heading: 'Rate', kind: 'figures', cells: jobs.map((job) => cutText(job, money).replace(' ×', '\n×')) },
    amounts('commission', true),
    ...(['tip', 'reimbursement', 'cashKept'] as const).map((name) => amounts(name)),
    ...(lines.some(({ tip, reimbursement, cashKept }) => tip || reimbursement || cashKept)
      ? [amounts('due', true)]
      : []),
  ];
  return columns.filter(({ cells }) => cells.some(Boolean));
}

function adjustmentColumns(adjustments: Statement['adjustments'], money: MoneyFormat): PageColumn[] {
  return [
    { heading: 'Date', kind: 'words', cells: adjustments.map(({ date }) => formatDay(date)) },
    { heading: 'Kind', kind: 'words', cells: adjustments.map(({ kind }) => ADJUSTMENT_LABELS[kind]) },
    {
      heading: 'For',
      kind: 'wrapping',
      cells: adjustments.map((one) => [one.label, one.jobName, one.note].filter(Boolean).join('\n')),
    },
    { heading: 'Due', kind: 'figures', cells: adjustments.map((one) => money.format(dueOfAdjustment(one))) },
  ];
}

export function statementPage(statement: Statement, money: MoneyFormat): PrintedPage {
  const { profile, company, jobs, adjustments } = statement;
  const columns = jobColumns(jobs, money);
  const closing = closingLines(statement);
  const summary = [...partLines(statement), ...closing].map((line) => ({
    label: line.label,
    figure: money.format(line.amount),
    isClosing: closing.includes(line),
  }));
  return printedPage({
    title: statementTitle(statement),
    heading: statementHeading(statement),
    name: profile.name,
    company,
    notes: statementNotes(statement, money),
    isLandscape: columns.length > MOST_PORTRAIT_COLUMNS,
    sections: [
      pageTiles([
        ['Jobs', formatCount(jobs.length)],
        ...closing.map(({ label, amount }) => [label, money.format(amount)] as const),
      ]),
      ...(jobs.length > 0 ? [pageTable(columns)] : []),
      ...(adjustments.length > 0
        ? [sectionHeading('Adjustments'), pageTable(adjustmentColumns(adjustments, money))]
        : []),
      sectionHeading('Summary'),
      pageSums(summary),
    ],
  });
}
