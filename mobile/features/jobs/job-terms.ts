/** How a job's form takes its terms from its type and company. */
import type { Job } from '@tracker/core/records/job';
import { JOB_TERMS, usualTerms, type JobTerms } from '@tracker/core/rules/job-terms';
import type { MoneyFormat } from '@tracker/core/values/money';

import { currentLedger } from '@/store/actions';

import { textsOf } from '../forms/record-texts';
import { setFields, type Form } from '../forms/use-form';
import { isListed, setListed, type JobValues } from './job-form';

export function choiceIn({
  companyId,
  jobTypeId,
}: Pick<JobValues, 'companyId' | 'jobTypeId'>): Pick<Job, 'companyId' | 'jobTypeId'> {
  return { companyId: companyId || null, jobTypeId: jobTypeId || null };
}

export function markTyped(form: Form<JobValues>, term: keyof JobTerms): () => void {
  return () => setListed(form, 'typedTerms', term, true);
}

/** Sets the usual terms, except those that the user has set in this form. */
export function followTerms(form: Form<JobValues>, money: MoneyFormat): void {
  const free = JOB_TERMS.filter((term) => !isListed(form, 'typedTerms', term));
  setFields(form, textsOf('jobs', usualTerms(currentLedger(), choiceIn(form.getValues())), money, free));
}

/** Fills what the user hasn't from a client's last job, in place of what an earlier pick filled. */
export function fillFromClient(form: Form<JobValues>, latest: Job, money: MoneyFormat): void {
  const isArchived = currentLedger().companies.get(latest.companyId ?? '')?.archived;
  const known = textsOf('jobs', { ...latest, companyId: isArchived ? null : latest.companyId }, money);
  for (const name of ['address', 'phone', 'jobTypeId', 'companyId'] as const) {
    if (form.getValues(name).trim() && !isListed(form, 'suggested', name)) continue;
    setFields(form, { [name]: known[name] });
    setListed(form, 'suggested', name, true);
  }
  followTerms(form, money);
}
