import type { Ledger } from '@tracker/core/ledger/ledger';
import type { EditableOf } from '@tracker/core/records/collections';
import type { Job } from '@tracker/core/records/job';
import { newJob } from '@tracker/core/rules/jobs';
import type { Day } from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';
import { pick } from '@tracker/core/values/objects';
import { z } from 'zod';

import { textsOf, textsSchema, type Texts } from '../forms/record-texts';
import { setFields, type Form } from '../forms/use-form';

/** Besides the job's fields, two lists of their names. Being form values, they are kept in a draft too. */
export type JobValues = Texts<'jobs'> & {
  /** The terms that the user set in this form, which no type or company may replace. */
  typedTerms: string;
  /** The fields that a past client filled, which picking another may. */
  suggested: string;
};

export interface JobFieldProps {
  form: Form<JobValues>;
}

export function jobValues(job: Job, money: MoneyFormat): JobValues {
  return { ...textsOf('jobs', job, money), typedTerms: '', suggested: '' };
}

/** The same work again, on today's terms: who, where, what and for how much, but not when or how it went. */
export function copyOfJob(job: Job, ledger: Ledger, today: Day): Job {
  const kept = pick(job, [
    'client',
    'address',
    'phone',
    'jobTypeId',
    'companyId',
    'total',
    'materialCost',
    'otherCost',
    'companyParts',
  ]);
  if (ledger.companies.get(job.companyId ?? '')?.archived) kept.companyId = null;
  return { ...newJob(ledger, today, kept), ...kept };
}

export function jobSchema(money: MoneyFormat): z.ZodType<EditableOf<'jobs'>> {
  const schema = textsSchema('jobs', money).refine((job) => job.status !== 'completed' || job.completedDate, {
    path: ['completedDate'],
    error: 'Choose a date',
  });
  return z.preprocess(
    (values: JobValues) => (values.status === 'completed' ? values : { ...values, completedDate: '' }),
    schema,
  );
}

export function isListed(form: Form<JobValues>, list: 'typedTerms' | 'suggested', name: string): boolean {
  return form.getValues(list).split(' ').includes(name);
}

export function setListed(
  form: Form<JobValues>,
  list: 'typedTerms' | 'suggested',
  name: string,
  isIn: boolean,
): void {
  if (isListed(form, list, name) === isIn) return;
  const others = form
    .getValues(list)
    .split(' ')
    .filter((other) => other && other !== name);
  setFields(form, { [list]: [...others, ...(isIn ? [name] : [])].join(' ') });
}
