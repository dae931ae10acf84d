import { LedgerBatch } from '../ledger/batch';
import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { jobDate, type Job } from '../records/job';
import { UNTYPED } from '../records/job-type';
import type { Command } from '../rules/commands';
import { findNamesake } from '../rules/context';
import { newJob } from '../rules/jobs';
import { commandFor } from '../sync/write';
import { dayNumber, monthOf, monthRange, type Day } from '../values/days';
import { LIMITS } from '../values/limits';
import { groupBy, inGroupsOf } from '../values/lists';
import { fold, nameKey } from '../values/text';
import { jobIn, paidTerms, withoutTip, withRowPay } from './job-row';
import { KnownRecords } from './known-records';
import { companyNamed } from './layout';
import { isAlike, ticketKey, wordsOf } from './matching';
import { ownColumns } from './own-export';
import { idFrom, rowIds, tryOut, type Plan } from './plan';
import { NOTHING, readRows, wordIn, type LeftOut, type RowValues, type Source } from './rows';
import { cellsIn } from './tables';
import { PAID_WORDS, readWord } from './words';

export interface JobChoices {
  /** For rows that name none. */
  companyId: CompanyId;
  /** For a file that doesn't say what was paid. Null: nothing was. */
  paidThrough: Day | null;
}

interface PaidJob {
  job: Job;
  paidDate?: Day;
}

// Farther apart, two visits under one job number are two jobs.
const SAME_VISIT_DAYS = 3;

/** A column that nobody filled in says nothing. */
export function saysWhatIsPaid({ table, layout: { columns } }: Source): boolean {
  return cellsIn(table, [columns.paid ?? [], columns.paidDate ?? []].flat())
    .map(String)
    .some((text) => !NOTHING.test(text) && !table.headings.includes(text));
}

function lookupKeys(job: Job): string[] {
  return [`${jobDate(job)} ${job.total}`, ticketKey(job.ticket)].filter(Boolean);
}

/** Of two jobs that share a lookup key. */
function isSameJob(a: Job, b: Job): boolean {
  if (a.companyId !== b.companyId) return false;
  // A landlord can have two jobs at one price on one day, so the address counts first.
  const isSamePlace = isAlike(wordsOf(a.address), wordsOf(b.address)) ?? fold(a.client) === fold(b.client);
  if (!a.ticket || !b.ticket) return isSamePlace;
  const days = Math.abs(dayNumber(jobDate(a)) - dayNumber(jobDate(b)));
  const isSameVisit = days <= SAME_VISIT_DAYS || a.status !== b.status;
  return ticketKey(a.ticket) === ticketKey(b.ticket) && (days === 0 || (isSamePlace && isSameVisit));
}

/** One for each company and month, or each payday that the file names. */
function payoutsFor(paid: readonly PaidJob[], latest: Day): Command[] {
  const groups = groupBy(
    paid,
    ({ job, paidDate }) => `${job.companyId} ${paidDate ?? monthOf(jobDate(job))}`,
  );
  return [...groups.values()]
    .flatMap((group) => inGroupsOf(group, LIMITS.jobsInPayout))
    .map((group) => {
      const { job, paidDate = monthRange(monthOf(jobDate(job))).to } = group[0] as PaidJob;
      const jobIds = group.map((one) => one.job.id);
      return {
        type: 'payout.create',
        id: idFrom(jobIds.join()),
        body: { paidDate: paidDate < latest ? paidDate : latest, note: 'Imported', jobIds },
      };
    });
}

/** A step a row, so that the caller can let the screen have its turns. */
export function* planJobs(
  source: Source,
  ledger: Ledger,
  choices: JobChoices,
): Generator<void, Plan<'jobs'>> {
  const { table, layout, today } = source;
  const own = ownColumns(table, 'jobs');
  const known = new KnownRecords(ledger.jobs.values(), lookupKeys);
  const nextId = rowIds();
  const paidThrough = saysWhatIsPaid(source) ? null : choices.paidThrough;
  const batch = new LedgerBatch(ledger);
  const idsByName = new Map<string, string>();
  const [named, created]: [Command[], Command[]] = [[], []];
  const [records, paid, leftOut]: [Job[], PaidJob[], LeftOut[]] = [[], [], []];

  function idOfNamed(collection: 'jobTypes' | 'companies', name: string): string {
    const key = `${collection} ${nameKey(name)}`;
    const id = idsByName.get(key) ?? findNamesake(ledger[collection], name)?.id ?? idFrom(key);
    if (!batch.records[collection].get(id)) {
      const [command, changes] = tryOut(commandFor(collection, 'create', id, { name }), batch.records, today);
      batch.apply(changes);
      named.push(command);
    }
    idsByName.set(key, id);
    return id;
  }

  function linksIn({ company, jobType }: RowValues): Pick<Job, 'companyId' | 'jobTypeId'> {
    const companyId = company ? companyNamed(ledger, company) : choices.companyId;
    return {
      companyId: companyId === undefined ? idOfNamed('companies', company ?? '') : companyId,
      jobTypeId: jobType && jobType !== UNTYPED ? idOfNamed('jobTypes', jobType) : null,
    };
  }

  yield* readRows(source, leftOut, (given, row) => {
    const values = withoutTip(given, layout.includesTip);
    const stated = { ...jobIn(values, today), ...linksIn(values) };
    const { companyId, ticket, completedDate, scheduledDate, client, address, total } = stated;
    const id = nextId(companyId, ticket, completedDate ?? scheduledDate, client, address, total);
    if (known.claimId(id) || known.claimId(own?.text(row, 'jobid') ?? '')) return 'Already in your jobs';

    const isCalledUnpaid = readWord(values.status ?? '', PAID_WORDS) === 'no';
    const paidWord = wordIn(values, 'paid', PAID_WORDS);
    const isPaid =
      !!completedDate &&
      (paidWord
        ? paidWord === 'yes'
        : values.paidDate
          ? values.paidDate <= today
          : !isCalledUnpaid && completedDate <= (paidThrough ?? ''));
    const edit = { ...stated, ...(isPaid && paidTerms(values, stated)), ...own?.values(row) };
    const create = (body: typeof edit): ReturnType<typeof tryOut> =>
      tryOut({ type: 'job.create', id, body }, batch.records, today);
    // The arithmetic needs sound values, and only these come unchecked.
    if (own) create(edit);
    const [command, changes] = create(withRowPay(newJob(batch.records, today, edit), edit, values));
    const job = changes.jobs[0] as Job;
    if (known.claimLike(job, (other) => isSameJob(job, other))) return 'Already in your jobs';
    batch.apply(changes);
    created.push(command);
    records.push(job);
    if (isPaid) paid.push({ job, paidDate: values.paidDate });
    return undefined;
  });

  const used = new Set(records.flatMap((job) => [job.companyId, job.jobTypeId]));
  const payouts = payoutsFor(paid, paidThrough && paidThrough < today ? paidThrough : today);
  return { commands: [...named.filter(({ id }) => used.has(id)), ...created, ...payouts], records, leftOut };
}
