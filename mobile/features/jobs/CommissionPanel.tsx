import { commissionOf, profitOf, type CommissionTerms, type JobAmounts } from '@tracker/core/commission';
import type { MoneyFormat } from '@tracker/core/money';
import type { CommissionBasis } from '@tracker/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Band } from '@/components/Band';
import { useMoney } from '@/components/money-context';

import type { Form } from '../forms/use-form';
import { NUMBER_LABELS, readNumbers, type JobValues, type NumberName } from './job-form';

type Sum = JobAmounts & CommissionTerms;

const WATCHED = ['total', 'materialCost', 'otherCost', 'commissionRate', 'commissionBasis'] as const;

function arithmetic(job: Sum, money: MoneyFormat): string {
  const costs = job.commissionBasis === 'profit' ? [job.materialCost, job.otherCost].filter(Boolean) : [];
  if (costs.length > 0 && profitOf(job) < 0) {
    return `Costs are ${money.format(-profitOf(job))} more than the total, so there is no profit to take commission from.`;
  }
  const base = [job.total, ...costs].map(money.format).join(' − ');
  return `${costs.length > 0 ? `(${base})` : base} × ${money.rateText(job.commissionRate)}% = ${money.format(commissionOf(job))}`;
}

/** The job's figures as typed so far, or what stands in their way. */
function readSum(texts: Record<NumberName, string>, basis: string, money: MoneyFormat): Sum | string {
  const sum = { total: 0, materialCost: 0, otherCost: 0, commissionRate: 0 };
  for (const [name, reading] of Object.entries(readNumbers(texts, money))) {
    if (!reading.ok) return `${NUMBER_LABELS[name as NumberName]}: ${reading.message}`;
    sum[name as NumberName] = reading.value;
  }
  return { ...sum, commissionBasis: basis as CommissionBasis };
}

export function CommissionPanel({ form }: { form: Form<JobValues> }): ReactNode {
  const money = useMoney();
  const [total, materialCost, otherCost, commissionRate, basis] = useWatch({
    control: form.control,
    name: WATCHED,
  });
  const sum = readSum({ total, materialCost, otherCost, commissionRate }, basis, money);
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
