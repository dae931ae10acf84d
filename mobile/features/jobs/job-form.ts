import type { EditableOf } from '@tracker/core/records/collections';
import type { Job } from '@tracker/core/records/job';
import type { CommissionTerms } from '@tracker/core/rules/commission';
import type { Day } from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';
import { z } from 'zod';

import { textsOf, textsSchema, type Texts } from '../forms/record-texts';

export type JobValues = Texts<'jobs'>;
export type TermValues = Pick<JobValues, keyof CommissionTerms>;

/** "Completed on" is ready with today, for when the job is marked completed. */
export function jobValues(job: Job, money: MoneyFormat, today: Day): JobValues {
  return textsOf('jobs', { ...job, completedDate: job.completedDate ?? today }, money);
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
