import { JOB_FIELDS } from '@tracker/core/records/job';
import {
  commissionBase,
  commissionOf,
  deductionsOf,
  profitOf,
  type CommissionTerms,
  type JobAmounts,
} from '@tracker/core/rules/commission';
import type { MoneyFormat } from '@tracker/core/values/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Band } from '@/components/Band';
import { useMoney } from '@/components/money-context';

import { readText } from '../forms/record-texts';
import type { Form } from '../forms/use-form';
import type { JobValues } from './job-form';

type Sum = JobAmounts & CommissionTerms;

const WATCHED = ['total', 'materialCost', 'otherCost', 'commissionRate', 'commissionBasis'] as const;

function arithmetic(job: Sum, money: MoneyFormat): string {
  const costs = deductionsOf(job).filter(Boolean);
  if (commissionBase(job) < 0) {
    return `Costs are ${money.format(-commissionBase(job))} more than the total, so there is no profit to take commission from.`;
  }
  const base = [job.total, ...costs].map(money.format).join(' − ');
  return `${costs.length > 0 ? `(${base})` : base} × ${money.rateText(job.commissionRate)}% = ${money.format(commissionOf(job))}`;
}

/** The job's figures as typed so far, or what stands in their way. */
function readSum(texts: readonly string[], money: MoneyFormat): Sum | string {
  const sum: Record<string, unknown> = {};
  for (const [index, name] of WATCHED.entries()) {
    const reading = readText(JOB_FIELDS[name], texts[index] ?? '', money);
    if (!reading.ok) return `${JOB_FIELDS[name].label}: ${reading.message}`;
    sum[name] = reading.value;
  }
  return sum as Sum;
}

export function CommissionPanel({ form }: { form: Form<JobValues> }): ReactNode {
  const money = useMoney();
  const sum = readSum(useWatch({ control: form.control, name: WATCHED }), money);
  const job = typeof sum === 'string' ? null : sum;
  return (
    <Band isFooter label="Commission summary">
      <View style={styles.figures}>
        <View>
          <AppText variant="caption" tone="quiet">
            Commission
          </AppText>
          <AppText variant="section" tone="brand" maxFontSizeMultiplier={1.4}>
            {job ? money.format(commissionOf(job)) : '—'}
          </AppText>
        </View>
        <View style={styles.profit}>
          <AppText variant="caption" tone="quiet">
            Profit
          </AppText>
          <AppText
            variant="strong"
            tone={job && profitOf(job) < 0 ? 'bad' : 'plain'}
            maxFontSizeMultiplier={1.4}
          >
            {job ? money.format(profitOf(job)) : '—'}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" tone={job ? 'quiet' : 'bad'} maxFontSizeMultiplier={1.4}>
        {typeof sum === 'string' ? sum : arithmetic(sum, money)}
      </AppText>
    </Band>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: -4,
  },
  profit: { alignItems: 'flex-end', gap: 3 },
});
