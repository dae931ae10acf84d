/** The office's list beside the technician's own, line by line. Pay here is commission, without tips. */
import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { withInput } from '../records/fields';
import { JOB_FIELDS, jobDate, type Job } from '../records/job';
import type { PaySchedule } from '../records/pay-terms';
import { lastPaidDay, payPeriodOf } from '../reports/pay-periods';
import { findNamesake } from '../rules/context';
import { newJob } from '../rules/jobs';
import { payOf } from '../rules/pay';
import { dueSum } from '../rules/payouts';
import { isInRange, type Day, type DayRange } from '../values/days';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { fromKeys } from '../values/objects';
import { compareText } from '../values/text';
import { figuresIn, jobIn, withoutTip, withRowPay, type JobEdit } from './job-row';
import { matchRows, type Answers } from './matching';
import { readRows, unreadable, wordIn, type LeftOut, type RowValues, type Source } from './rows';
import type { Row } from './tables';
import { STATUS_WORDS } from './words';

export interface OfficeList {
  lines: { row: Row; values: RowValues }[];
  leftOut: LeftOut[];
  /** From its first date to its last. */
  period?: DayRange;
}

const COMPARED = [
  'status',
  'total',
  'materialCost',
  'companyParts',
  'commissionRate',
  'commissionAmount',
] as const;

export interface Finding {
  /** `missing` from the office's list, `unlogged` by the technician, or a `doubtful` match. */
  kind: 'doubtful' | 'missing' | 'differs' | 'unlogged' | 'agrees';
  key: string;
  mine?: Job;
  /** The job as the office has it. */
  theirs?: Job;
  /** For a doubtful match: the row alone, with nothing filled in from the technician's job. */
  listed?: Job;
  row?: Row;
  /** The row's place in the list. */
  line?: number;
  differing: (typeof COMPARED)[number][];
  /** The office's pay less the technician's. */
  amount: Cents;
}

export interface Comparison {
  /** Oldest first. Their amounts add up to `theirs` less `mine`. */
  findings: Finding[];
  mine: Cents;
  theirs: Cents;
  /** How many of the list's rows belong to another period. */
  outside: number;
}

export interface Scope {
  companyId: CompanyId;
  period: DayRange;
  today: Day;
}

const dateIn = (values: RowValues): Day | undefined => values.date ?? values.scheduledDate;
export const earnedBy = (job?: Job): Cents => (job?.status === 'completed' ? job.commissionAmount : 0);
export const jobOf = ({ mine, theirs }: Finding): Job => (mine ?? theirs) as Job;

export function* readOfficeList(source: Source): Generator<void, OfficeList> {
  const { lines, leftOut }: OfficeList = { lines: [], leftOut: [] };
  // An empty cell under Parts says that there were none.
  const noParts = fromKeys(
    (['materialCost', 'companyParts'] as const).filter((name) => name in source.layout.columns),
    () => 0,
  );
  yield* readRows(source, leftOut, (given, row) => {
    const values = withoutTip({ ...noParts, ...given }, source.layout.includesTip);
    if ((figuresIn(values).total ?? values.commission) === undefined)
      throw unreadable('It has no total and no commission');
    const isOpen =
      !values.commission && (wordIn(values, 'status', STATUS_WORDS) ?? 'completed') !== 'completed';
    return isOpen ? 'Not completed' : void lines.push({ row, values });
  });
  const dates = lines.flatMap(({ values }) => dateIn(values) ?? []).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return { lines, leftOut, period: from && to ? { from, to } : undefined };
}

/** The pay period that holds all the list's dates, so that a job left out at either end is found. Else those dates. */
export function suggestPeriod(
  dates: DayRange | undefined,
  schedule: PaySchedule | null,
  today: Day,
): DayRange {
  const { from, to } = payPeriodOf(schedule, dates?.from ?? lastPaidDay(schedule, today));
  return dates && dates.to > to ? dates : { from, to };
}

/** What the row leaves unsaid is as in `mine`, or as the company's terms have it. */
function asTheyHaveIt(
  values: RowValues,
  mine: Job | undefined,
  ledger: Ledger,
  { companyId, period, today }: Scope,
): Job {
  const date = dateIn(values) ?? (period.to < today ? period.to : today);
  const links = { companyId, jobTypeId: findNamesake(ledger.jobTypes, values.jobType)?.id ?? null };
  const edit: JobEdit = {
    ...(mine ? figuresIn(values) : { ...jobIn({ ...values, date, status: undefined }, today), ...links }),
    status: 'completed',
    completedDate: mine?.completedDate ?? date,
  };
  const before = mine ?? newJob(ledger, today, links);
  const job = withInput(before, withRowPay(before, edit, values), JOB_FIELDS);
  return { ...job, ...payOf(job) };
}

export function compare(
  { lines }: OfficeList,
  ledger: Ledger,
  scope: Scope,
  answers: Answers = new Map(),
): Comparison {
  const { companyId, period } = scope;
  const jobs = ledger.jobs.values().filter((job) => job.companyId === companyId);
  const inPeriod = new Set(jobs.filter((job) => job.completedDate && isInRange(job.completedDate, period)));
  const matches = new Map(
    matchRows(
      lines.map(({ values }) => values),
      jobs,
      inPeriod,
      answers,
    ).map((match) => [match.line, match]),
  );

  const listed = lines.flatMap(({ row, values }, line): Finding[] => {
    const match = matches.get(line);
    const mine = match?.job;
    if (!isInRange(dateIn(values) ?? period.to, period) && !(mine && inPeriod.has(mine))) return [];
    const theirs = asTheyHaveIt(values, mine, ledger, scope);
    const differing = COMPARED.filter((name) => mine && mine[name] !== theirs[name]);
    const kind = !match
      ? 'unlogged'
      : !match.isSure
        ? 'doubtful'
        : differing.length > 0
          ? 'differs'
          : 'agrees';
    return [
      {
        kind,
        key: String(line),
        line,
        listed: kind === 'doubtful' ? asTheyHaveIt(values, undefined, ledger, scope) : undefined,
        mine,
        theirs,
        row,
        differing,
        amount: earnedBy(theirs) - earnedBy(mine),
      },
    ];
  });
  const matched = new Set(listed.flatMap(({ mine }) => mine ?? []));
  const missing = [...inPeriod]
    .filter((job) => !matched.has(job))
    .map((mine): Finding => ({
      kind: 'missing',
      key: mine.id,
      mine,
      differing: [],
      amount: 0 - earnedBy(mine),
    }));
  return {
    findings: [...listed, ...missing].sort((a, b) => compareText(jobDate(jobOf(a)), jobDate(jobOf(b)))),
    mine: sumOf(new Set([...inPeriod, ...matched]), earnedBy),
    theirs: sumOf(listed, ({ theirs }) => earnedBy(theirs)),
    outside: lines.length - listed.length,
  };
}

/** The listed jobs that wait to be paid, and what the office's figures make of that payday. */
export function listedPayday({ findings }: Comparison): { items: Job[]; received: Cents } {
  const unpaid = findings.filter(({ mine, theirs }) => theirs && mine?.payoutStatus !== 'paid');
  const items = unpaid.flatMap(({ mine }) => (mine?.payoutStatus === 'pending' ? [mine] : []));
  return { items, received: dueSum(items) + sumOf(unpaid, ({ amount }) => amount) };
}
