import type { Ledger } from '@tracker/core/ledger/ledger';
import { companyName } from '@tracker/core/records/company';
import { JOB_FIELDS, type Job } from '@tracker/core/records/job';
import { BASIS_LABELS } from '@tracker/core/records/pay-terms';
import { JOB_TERMS, ratingType, usualTerms } from '@tracker/core/rules/job-terms';
import { fromKeys, keysOf, pick } from '@tracker/core/values/objects';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Pair } from '@/components/Pair';
import { useAppState } from '@/store/hooks';
import { layout } from '@/styles/theme';

import { FormChoice, FormNumber } from '../forms/fields';
import { readText, textsOf } from '../forms/record-texts';
import { setFields } from '../forms/use-form';
import { termsSummary } from '../pay-terms/terms-summary';
import { isListed, type JobFieldProps } from './job-form';
import { choiceIn, markTyped } from './job-terms';

const WATCHED = ['companyId', 'jobTypeId', 'typedTerms', ...JOB_TERMS] as const;

function sourceOf(ledger: Ledger, choice: Pick<Job, 'companyId' | 'jobTypeId'>): string {
  const jobType = ratingType(ledger, choice);
  if (jobType && jobType.commissionRate !== null) return `the type ${jobType.name}`;
  return choice.companyId ? companyName(ledger, choice.companyId) : 'your default';
}

/** A saved job's terms change only if the user types them or takes the offer. */
export function RateFields({ form, job }: JobFieldProps & { job?: Job }): ReactNode {
  const money = useMoney();
  const ledger = useAppState((state) => state.ledger);
  const watched = useWatch({ control: form.control, name: WATCHED });
  const values = fromKeys(WATCHED, (name) => watched[WATCHED.indexOf(name)] ?? '');
  const choice = choiceIn(values);
  const usual = usualTerms(ledger, choice);
  const differing = JOB_TERMS.filter(
    (term) => !isEqual(readText(JOB_FIELDS[term], values[term], money), { ok: true, value: usual[term] }),
  );
  const isTyped = (term: string): boolean => isListed(form, 'typedTerms', term);
  const isRepicked = job && !job.payoutId && !isEqual(choice, pick(job, keysOf(choice)));
  // Another type says nothing of tax or fees.
  const offered = differing.filter((term) =>
    job
      ? isRepicked && (choice.companyId !== job.companyId || term.startsWith('commission'))
      : !isTyped(term),
  );

  const source = sourceOf(ledger, choice);
  const rate = `${money.rateText(usual.commissionRate)}%`;
  const origin = isTyped('commissionRate')
    ? 'Rate typed for this job'
    : differing.includes('commissionRate')
      ? 'Rate kept from earlier'
      : `Rate from ${source}`;
  return (
    <View style={layout.tightStack}>
      <Pair>
        <FormChoice
          form={form}
          of="jobs"
          name="commissionBasis"
          choices={Object.entries(BASIS_LABELS)}
          onEdit={markTyped(form, 'commissionBasis')}
        />
        <FormNumber
          form={form}
          of="jobs"
          name="commissionRate"
          next="notes"
          onEdit={markTyped(form, 'commissionRate')}
        />
      </Pair>
      {offered.length > 0 ? (
        <Notice
          signal="brand"
          message={`From ${source}: ${termsSummary({ ...usual, defaultRate: usual.commissionRate, defaultBasis: usual.commissionBasis }, money)}`}
          action={{
            label: offered.includes('commissionRate') ? `Use ${rate}` : 'Use these',
            onPress: () => setFields(form, textsOf('jobs', usual, money, offered)),
          }}
        />
      ) : (
        !job && (
          <AppText variant="secondary" tone="quiet">
            {origin}
          </AppText>
        )
      )}
    </View>
  );
}
