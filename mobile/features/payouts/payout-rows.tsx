import { BASIS_LABELS, jobDate, type Job } from '@tracker/core/records/job';
import type { Payout } from '@tracker/core/records/payout';
import type { PendingWeek } from '@tracker/core/reports/payout-figures';
import {
  describeDay,
  describeRange,
  formatDay,
  shiftDay,
  weekRange,
  type Day,
} from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useMoney } from '@/components/money-context';
import { RowCard } from '@/components/RowCard';
import { Tap } from '@/components/Tap';
import { useIsUnsynced } from '@/store/hooks';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { useStack } from '../routes';

type Ticked = boolean | 'mixed';

function Tick({ state }: { state: Ticked }): ReactNode {
  const name = state === 'mixed' ? 'remove-circle' : state ? 'checkmark-circle' : 'ellipse-outline';
  return <Icon name={name} size={24} tone={state ? 'brand' : 'quiet'} />;
}

function weekName({ range }: PendingWeek, today: Day): string {
  if (range.from === weekRange(today).from) return 'This week';
  return range.from === weekRange(shiftDay(today, -7)).from ? 'Last week' : describeRange(range, today);
}

interface WeekRowProps {
  week: PendingWeek;
  today: Day;
  state: Ticked;
  onToggle(jobs: readonly Job[]): void;
}

export const WeekRow = memo(function WeekRow({ week, today, state, onToggle }: WeekRowProps): ReactNode {
  const amount = useMoney().format(week.amount);
  const name = weekName(week, today);
  const count = counted(week.jobs.length, 'job');
  return (
    <Tap
      role="checkbox"
      aria-checked={state}
      aria-label={`${name}, ${count}, ${amount}`}
      style={styles.week}
      onPress={() => onToggle(week.jobs)}
    >
      <Tick state={state} />
      <View style={layout.grow}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" tone="quiet">
          {count}
        </AppText>
      </View>
      <AppText variant="strong">{amount}</AppText>
    </Tap>
  );
});

interface EarningRowProps extends Pick<Parameters<typeof RowCard>[0], 'onPress' | 'trailing'> {
  job: Job;
  today: Day;
  /** Given where the row is a checkbox. */
  isTicked?: boolean;
}

/** A completed job as payday sees it: when, and how its commission came about. */
export function EarningRow({ job, today, isTicked, ...card }: EarningRowProps): ReactNode {
  const money = useMoney();
  const day = describeDay(jobDate(job), today);
  const amount = money.format(job.commissionAmount);
  const terms = `${money.rateText(job.commissionRate)}% of ${BASIS_LABELS[job.commissionBasis].toLowerCase()}`;
  return (
    <View style={layout.gutters}>
      <RowCard
        {...card}
        {...(isTicked !== undefined && {
          role: 'checkbox',
          'aria-checked': isTicked,
          leading: <Tick state={isTicked} />,
        })}
        stripe={job.payoutStatus === 'paid' ? 'brand' : 'waiting'}
        title={job.client}
        amount={amount}
        detail={day}
        aside={terms}
        isUnsynced={useIsUnsynced(job.id)}
        spokenLabel={`${job.client}, ${day}, ${amount}`}
      />
    </View>
  );
}

export const PendingRow = memo(function PendingRow({
  onToggle,
  ...row
}: Omit<EarningRowProps, 'onPress'> & Pick<WeekRowProps, 'onToggle'>): ReactNode {
  return <EarningRow {...row} onPress={() => onToggle([row.job])} />;
});

export const PayoutRow = memo(function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const navigation = useStack();
  const amount = useMoney().format(payout.amount);
  const date = formatDay(payout.paidDate);
  const count = counted(payout.jobIds.length, 'job');
  return (
    <View style={layout.gutters}>
      <RowCard
        stripe="brand"
        title={date}
        amount={amount}
        detail={payout.note || 'No note'}
        aside={count}
        isUnsynced={useIsUnsynced(payout.id)}
        spokenLabel={[`Payout of ${date}`, count, amount, payout.note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('payout', { id: payout.id })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.target,
    marginHorizontal: SIZE.gutter,
    paddingLeft: 16,
    paddingRight: 13,
  },
});
