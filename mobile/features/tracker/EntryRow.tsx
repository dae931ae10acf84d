import { KIND_LABELS } from '@tracker/core/records/entry';
import type { LogLine } from '@tracker/core/reports/daily-log';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMoney } from '@/components/money-context';
import { RowCard } from '@/components/RowCard';
import { useIsUnsynced, useWhileFocused } from '@/store/hooks';
import { layout } from '@/styles/theme';

import { useStack } from '../routes';

const FROM_JOB = 'From job';

/** An entry that comes from a job can't be edited, so it opens the job. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: LogLine }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const { id, jobId, adjustmentId, kind, category, amount, note, distance, isRefund } = entry;
  const client = useWhileFocused((state) => (jobId ? state.ledger.jobs.get(jobId)?.client : undefined));
  const signal = kind === 'income' ? 'good' : 'bad';
  const origin = jobId ? FROM_JOB : isRefund ? 'Refund' : adjustmentId && 'Adjustment';
  const driven = distance > 0 && money.distance(distance);
  const detail = client ?? [driven, note].filter(Boolean).join(' · ');
  return (
    <View style={layout.gutters}>
      <RowCard
        stripe={signal}
        title={category}
        amount={money.signed(kind === 'income' ? amount : -amount)}
        amountTone={signal}
        detail={detail || KIND_LABELS[kind]}
        aside={origin}
        isUnsynced={useIsUnsynced(jobId ?? id)}
        spokenLabel={[category, `${kind} ${money.format(amount)}`, origin, detail].filter(Boolean).join(', ')}
        onPress={() =>
          jobId
            ? navigation.navigate('jobEditor', { id: jobId })
            : navigation.navigate(adjustmentId ? 'adjustmentEditor' : 'entryEditor', { id })
        }
      />
    </View>
  );
});
