import { defaultTerms } from '@tracker/core/rules/commission';
import { useState } from 'react';

import { useMoney } from '@/components/money-context';
import { currentLedger } from '@/store/actions';

import { textsOf } from '../forms/record-texts';
import { setFields, type Form } from '../forms/use-form';
import type { JobValues, TermValues } from './job-form';

export interface JobTerms {
  /** The user set this term on this job, so no type may replace it. */
  pin(term: keyof TermValues): void;
  unpinAll(): void;
  /** Sets the type, with its rate and basis where the user hasn't set their own. */
  chooseType(jobTypeId: string): void;
}

const TERMS = ['commissionBasis', 'commissionRate'] as const;

export function useJobTerms(form: Form<JobValues>, isPaid: boolean): JobTerms {
  const money = useMoney();
  const usualFor = (jobTypeId: string): TermValues => {
    const { profile, jobTypes } = currentLedger();
    return textsOf('jobs', defaultTerms(profile, jobTypes.get(jobTypeId)), money, TERMS);
  };
  // A saved, copied or restored job whose terms aren't its type's had them set on purpose.
  const [pinned] = useState(() => {
    const values = form.getValues();
    return new Set(TERMS.filter((term) => values[term] !== usualFor(values.jobTypeId)[term]));
  });
  return {
    pin: (term) => void pinned.add(term),
    unpinAll: () => pinned.clear(),
    chooseType(jobTypeId) {
      const usual = usualFor(jobTypeId);
      const free = isPaid ? [] : TERMS.filter((term) => !pinned.has(term));
      setFields(form, { jobTypeId, ...Object.fromEntries(free.map((term) => [term, usual[term]])) });
    },
  };
}
