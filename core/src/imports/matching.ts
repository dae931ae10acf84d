/** Pairs the office's rows with the technician's jobs. */
import { jobDate, type Job } from '../records/job';
import { dayNumber } from '../values/days';
import { groupBy } from '../values/lists';
import { fold } from '../values/text';
import { UNNAMED } from './job-row';
import type { RowValues } from './rows';

export interface Match {
  /** The row's place in the list. */
  line: number;
  job: Job;
  /** Otherwise the user is to be asked. */
  isSure: boolean;
}

/** The user's word on whether a row and a job are one, by `pairKey`. */
export type Answers = ReadonlyMap<string, boolean>;

interface Facts {
  ticket: string;
  day?: number;
  total?: number;
  commission?: number;
  client: string[];
  address: string[];
}

const FARTHEST_DAYS = 7;
// What the street's type and compass point are shortened to varies from office to office.
const FILLER =
  /^(the|and|mr|mrs|ms|inc|llc|ltd|co|st|street|ave?|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|pl|place|hwy|highway|apt|unit|suite|ste|[nsew]|north|south|east|west)$/;

export const pairKey = (line: number, jobId: string): string => `${line} ${jobId}`;

export function ticketKey(ticket: string = ''): string {
  return fold(ticket)
    .replace(/[\s#._-]/g, '')
    .replace(/^0+/, '');
}

export function wordsOf(text: string = ''): string[] {
  return text === UNNAMED
    ? []
    : fold(text)
        .split(/[\s,.#&/()–-]+/)
        .filter((word) => word && !FILLER.test(word));
}

function factsOf({ ticket, date, scheduledDate, total, commission, client, address }: RowValues): Facts {
  const day = date ?? scheduledDate;
  return {
    ticket: ticketKey(ticket),
    day: day ? dayNumber(day) : undefined,
    total,
    commission,
    client: wordsOf(client),
    address: wordsOf(address),
  };
}

/** Equal, or one slip apart: a letter added, dropped, changed or swapped. Numbers get no such leave. */
function isSameWord(a: string, b: string): boolean {
  if (a === b) return true;
  if (Math.max(a.length, b.length) < 4 || /\d/.test(a + b)) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const goesOn = (inA: number, inB: number): boolean => a.slice(at + inA) === b.slice(at + inB);
  return (
    goesOn(1, 1) ||
    goesOn(1, 0) ||
    goesOn(0, 1) ||
    (goesOn(2, 2) && a[at] === b[at + 1] && a[at + 1] === b[at])
  );
}

/** The longer may add a city or a first name. Undefined if either says nothing. */
export function isAlike(a: string[], b: string[]): boolean | undefined {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  return short.length === 0
    ? undefined
    : short.every((word) => long.some((other) => isSameWord(word, other)));
}

function judge(row: Facts, job: Facts): { score: number; isSure: boolean } | undefined {
  const days = row.day === undefined ? 1 : Math.abs(row.day - (job.day ?? 0));
  const [hasTicket, hasTotal] = [row.ticket !== '' && row.ticket === job.ticket, row.total === job.total];
  if (!hasTicket && !hasTotal && days > 1) return undefined;
  const [address, client] = [isAlike(row.address, job.address), isAlike(row.client, job.client)];
  const hasPlace = !!(
    address ||
    client ||
    isAlike(row.address, job.client) ||
    isAlike(row.client, job.address)
  );
  const signs = [
    hasTicket,
    address !== false,
    hasPlace,
    days <= 1,
    !!address,
    hasTotal,
    !!client,
    days === 0,
    row.commission === job.commission,
  ];
  const score = signs.reduce((sum, holds) => sum * 2 + Number(holds), 0);
  // Some offices start their numbers again.
  if (hasTicket) return { score, isSure: hasPlace || hasTotal || days <= FARTHEST_DAYS };
  if (!hasPlace && !(hasTotal && days <= 1)) return undefined;
  const disagrees = address === false || (row.ticket !== '' && job.ticket !== '');
  const isNameless = row.client.length + row.address.length === 0;
  const agrees = hasPlace ? days <= 1 && (hasTotal || !!address || days === 0) : isNameless && days === 0;
  return disagrees && !(hasPlace && (hasTotal || address))
    ? undefined
    : { score, isSure: agrees && !disagrees };
}

/** The best pairs are made first. `inPeriod` are the jobs that a row with no date can be. */
export function matchRows(
  rows: readonly RowValues[],
  jobs: readonly Job[],
  inPeriod: ReadonlySet<Job>,
  answers: Answers,
): Match[] {
  const mine = jobs.map((job) => {
    const { ticket, client, address, total, commissionAmount: commission } = job;
    return { job, ...factsOf({ ticket, client, address, total, commission, date: jobDate(job) }) };
  });
  const [byTicket, byDay] = [groupBy(mine, ({ ticket }) => ticket), groupBy(mine, ({ day }) => day)];
  const around = (day: number): typeof mine =>
    Array.from(
      { length: 2 * FARTHEST_DAYS + 1 },
      (_, index) => byDay.get(day - FARTHEST_DAYS + index) ?? [],
    ).flat();
  const ofPeriod = mine.filter(({ job }) => inPeriod.has(job));

  const pairs = rows.map(factsOf).flatMap((row, line) => {
    const near = new Set([
      ...((row.ticket && byTicket.get(row.ticket)) || []),
      ...(row.day === undefined ? ofPeriod : around(row.day)),
    ]);
    return [...near].flatMap((other) => {
      const verdict = judge(row, other);
      const answer = verdict && answers.get(pairKey(line, other.job.id));
      if (!verdict || answer === false) return [];
      const facts = [row, other]
        .map(({ client, address, total, commission }) => [client, address, total, commission])
        .join();
      return [
        {
          line,
          job: other.job,
          facts,
          ...verdict,
          ...(answer && { score: Number.MAX_SAFE_INTEGER, isSure: true }),
        },
      ];
    });
  });

  const [ofLine, ofJob] = [groupBy(pairs, ({ line }) => line), groupBy(pairs, ({ job }) => job)];
  const taken = new Set<number | Job>();
  const isFree = ({ line, job }: Match): boolean => !taken.has(line) && !taken.has(job);
  return pairs
    .sort((a, b) => b.score - a.score)
    .flatMap((pair) => {
      if (!isFree(pair)) return [];
      const { line, job, score, facts } = pair;
      // Between two that say the same, there is nothing to ask.
      const hasRival = [...(ofLine.get(line) ?? []), ...(ofJob.get(job) ?? [])].some(
        (other) => other.score === score && other.facts !== facts && isFree(other),
      );
      taken.add(line).add(job);
      return [{ line, job, isSure: pair.isSure && !hasRival }];
    });
}
