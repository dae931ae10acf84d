import { changedFields, type BodyOf, type Command } from '@tracker/core/commands';
import { defaultTerms, type CommissionTerms } from '@tracker/core/commission';
import type { Day } from '@tracker/core/days';
import type { MoneyFormat } from '@tracker/core/money';
import type { Cents, Job, Profile } from '@tracker/core/records';
import { BODY_SCHEMAS } from '@tracker/core/schemas';
import type { Reading } from '@tracker/core/typed-number';

import { readForm, required, zeroIfEmpty } from '../forms/read-form';

export type JobValues = Record<
  | 'client'
  | 'total'
  | 'materialCost'
  | 'otherCost'
  | 'status'
  | 'completedDate'
  | 'jobTypeId'
  | 'address'
  | 'scheduledDate'
  | 'commissionBasis'
  | 'commissionRate'
  | 'notes',
  string
>;
export type TermValues = Pick<JobValues, 'commissionBasis' | 'commissionRate'>;

export const NUMBER_LABELS = {
  total: 'Job total',
  materialCost: 'Material cost',
  otherCost: 'Other cost',
  commissionRate: 'Commission rate',
} as const;
export type NumberName = keyof typeof NUMBER_LABELS;

export function termValues(terms: CommissionTerms, money: MoneyFormat): TermValues {
  return { commissionBasis: terms.commissionBasis, commissionRate: money.rateText(terms.commissionRate) };
}

/** In the order of the form's fields. Without a job, what a new one starts from. */
export function jobValues(job: Job | undefined, profile: Profile, money: MoneyFormat, today: Day): JobValues {
  const amount = (cents?: Cents): string => (cents ? money.amountText(cents) : '');
  return {
    client: job?.client ?? '',
    total: amount(job?.total),
    materialCost: amount(job?.materialCost),
    otherCost: amount(job?.otherCost),
    status: job?.status ?? 'scheduled',
    completedDate: job?.completedDate ?? today,
    jobTypeId: job?.jobTypeId ?? '',
    address: job?.address ?? '',
    scheduledDate: job?.scheduledDate ?? today,
    ...termValues(job ?? defaultTerms(profile), money),
    notes: job?.notes ?? '',
  };
}

/** The same work again: who, where, what and for how much, but not when or how it went. */
export function copiedValues({
  status,
  completedDate,
  scheduledDate,
  notes,
  ...kept
}: JobValues): Partial<JobValues> {
  return kept;
}

export function readNumbers(
  values: Record<NumberName, string>,
  money: MoneyFormat,
): Record<NumberName, Reading<number>> {
  return {
    total: zeroIfEmpty(money.readAmount(values.total)),
    materialCost: zeroIfEmpty(money.readAmount(values.materialCost)),
    otherCost: zeroIfEmpty(money.readAmount(values.otherCost)),
    commissionRate: required(money.readRate(values.commissionRate), 'Enter a rate, such as 10'),
  };
}

export function readJob(values: JobValues, money: MoneyFormat): BodyOf<'job.create'> {
  const { total, materialCost, otherCost, commissionRate, ...plain } = values;
  return readForm(
    BODY_SCHEMAS['job.create'],
    {
      ...plain,
      jobTypeId: values.jobTypeId || null,
      completedDate: values.status === 'completed' ? values.completedDate : null,
    },
    readNumbers(values, money),
  );
}

/** Only what differs from the stored job, so that another device's edit of other fields stands. */
export function jobUpdate(job: Job, edited: BodyOf<'job.create'>): Command<'job.update'> {
  return { type: 'job.update', id: job.id, body: changedFields<BodyOf<'job.update'>>(job, edited) };
}
