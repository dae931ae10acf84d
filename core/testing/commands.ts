import type { BodyOf, Command } from '../src/rules/commands';
import type { Day } from '../src/values/days';

/** A UUID that is easy to recognize in a failing test. */
export function testId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function addJob(number: number, body: Partial<BodyOf<'job.create'>> = {}): Command {
  return { type: 'job.create', id: testId(number), body: { client: `Client ${number}`, ...body } };
}

/** At the default rate it earns 50.00. */
export function addCompletedJob(number: number, body: Partial<BodyOf<'job.create'>> = {}): Command {
  return addJob(number, { status: 'completed', total: 50_000, ...body });
}

export function editJob(number: number, body: BodyOf<'job.update'>): Command {
  return { type: 'job.update', id: testId(number), body };
}

export function addEntry(number: number, body: Partial<BodyOf<'entry.create'>> = {}): Command {
  const fuel = { kind: 'expense', category: 'Fuel', amount: 4_000 } as const;
  return { type: 'entry.create', id: testId(number), body: { ...fuel, ...body } };
}

export function addJobType(number: number, body: BodyOf<'jobType.create'>): Command {
  return { type: 'jobType.create', id: testId(number), body };
}

export function pay(number: number, jobs: readonly number[], paidDate: Day = '2026-03-10'): Command {
  return { type: 'payout.create', id: testId(number), body: { jobIds: jobs.map(testId), paidDate } };
}

export function revert(job: number, payout?: number): Command {
  const body = payout === undefined ? {} : { payoutId: testId(payout) };
  return { type: 'job.revertPayout', id: testId(job), body };
}

export function remove(
  noun: 'job' | 'entry' | 'jobType' | 'payout' | 'company' | 'adjustment',
  number: number,
): Command {
  return { type: `${noun}.delete`, id: testId(number), body: {} };
}

export function editProfile(body: BodyOf<'profile.update'>): Command {
  return { type: 'profile.update', id: '', body };
}

export function addCompany(number: number, body: BodyOf<'company.create'>): Command {
  return { type: 'company.create', id: testId(number), body };
}

export function addAdjustment(number: number, body: BodyOf<'adjustment.create'>): Command {
  return { type: 'adjustment.create', id: testId(number), body };
}

export function addPayout(number: number, body: Partial<BodyOf<'payout.create'>>): Command {
  return { type: 'payout.create', id: testId(number), body: { paidDate: '2026-03-10', ...body } };
}
