import { cutText } from '@tracker/core/documents/pay-text';
import type { Ledger } from '@tracker/core/ledger/ledger';
import { ADJUSTMENT_LABELS, adjustmentName } from '@tracker/core/records/adjustment';
import { jobPlace } from '@tracker/core/records/job';
import { BASIS_LABELS } from '@tracker/core/records/pay-terms';
import { receivedOf, shortfallOf, type Payout } from '@tracker/core/records/payout';
import { carriedBefore, payableDate } from '@tracker/core/reports/balances';
import type { PayPeriod } from '@tracker/core/reports/pay-periods';
import { linkedJobName, type PendingPeriod } from '@tracker/core/reports/payout-figures';
import { dueOf, isJob, type Payable } from '@tracker/core/rules/payouts';
import {
  describeDay,
  describeRange,
  formatDay,
  shiftDay,
  weekRange,
  type Day,
} from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';
import { pick } from '@tracker/core/values/objects';
import { counted } from '@tracker/core/values/text';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { useMoney } from '@/components/money-context';
import { RowCard } from '@/components/RowCard';
import { Tap } from '@/components/Tap';
import { useIsUnsynced, useWhileFocused } from '@/store/hooks';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { useStack } from '../routes';

type Ticked = boolean | 'mixed';

function Tick({ state }: { state: Ticked }): ReactNode {
  const name = state === 'mixed' ? 'remove-circle' : state ? 'checkmark-circle' : 'ellipse-outline';
  return <Icon name={name} size={24} tone={state ? 'brand' : 'quiet'} />;
}

function periodName(period: PayPeriod, today: Day): string {
  const isWeekOf = (day: Day): boolean => isEqual(pick(period, ['from', 'to']), weekRange(day));
  if (isWeekOf(today)) return 'This week';
  return isWeekOf(shiftDay(today, -7)) ? 'Last week' : describeRange(period, today);
}

/** "4 jobs", "4 jobs and 1 adjustment" */
export function countOfPayables(items: readonly Payable[]): string {
  const jobs = items.filter(isJob).length;
  const others = items.length - jobs;
  return [(jobs > 0 || others === 0) && counted(jobs, 'job'), others > 0 && counted(others, 'adjustment')]
    .filter(Boolean)
    .join(' and ');
}

export function detailOfPayable(item: Payable, today: Day): string {
  return [describeDay(payableDate(item), today), isJob(item) ? jobPlace(item) : item.note]
    .filter(Boolean)
    .join(' · ');
}

interface PeriodRowProps {
  group: PendingPeriod;
  today: Day;
  state: Ticked;
  onToggle(items: readonly Payable[]): void;
}

export const PeriodRow = memo(function PeriodRow({
  group,
  today,
  state,
  onToggle,
}: PeriodRowProps): ReactNode {
  const amount = useMoney().format(group.amount);
  const { payday } = group.period;
  const name = periodName(group.period, today);
  const isOverdue = payday !== null && payday < today;
  const details = [
    countOfPayables(group.items),
    payday && `payday ${formatDay(payday, 'EEE, MMM d')}`,
  ].filter(Boolean);
  return (
    <Tap
      role="checkbox"
      aria-checked={state}
      aria-label={[name, ...details, isOverdue && 'overdue', amount].filter(Boolean).join(', ')}
      style={styles.period}
      onPress={() => onToggle(group.items)}
    >
      <Tick state={state} />
      <View style={layout.grow}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" tone="quiet">
          {details.join(' · ')}
        </AppText>
      </View>
      <View style={styles.sum}>
        <AppText variant="strong">{amount}</AppText>
        {isOverdue && <Badge label="Overdue" signal="bad" />}
      </View>
    </Tap>
  );
});

interface EarningRowProps extends Pick<Parameters<typeof RowCard>[0], 'onPress' | 'trailing'> {
  item: Payable;
  today: Day;
  /** Given where the row is a checkbox. */
  isTicked?: boolean;
}

function originOf(item: Payable, money: MoneyFormat): string {
  if (!isJob(item)) return item.label ? ADJUSTMENT_LABELS[item.kind] : 'Adjustment';
  if (item.dueAmount !== item.commissionAmount) return `${money.format(item.commissionAmount)} earned`;
  const isPlain = item.flatPay === null && item.share === 100;
  return cutText(item, money) + (isPlain ? ` of ${BASIS_LABELS[item.commissionBasis].toLowerCase()}` : '');
}

/** A completed job or an adjustment as payday sees it: when, and what is due for it. */
export function EarningRow({ item, today, isTicked, ...card }: EarningRowProps): ReactNode {
  const money = useMoney();
  const title = isJob(item) ? item.client : adjustmentName(item);
  const detail = detailOfPayable(item, today);
  const linked = useWhileFocused(({ ledger }) => (isJob(item) ? '' : linkedJobName(ledger, item)));
  const amount = money.format(dueOf(item));
  return (
    <View style={layout.gutters}>
      <RowCard
        {...card}
        {...{ title, amount, detail }}
        note={linked}
        {...(isTicked !== undefined && {
          role: 'checkbox',
          'aria-checked': isTicked,
          leading: <Tick state={isTicked} />,
        })}
        stripe={item.payoutId ? 'brand' : 'waiting'}
        amountTone={dueOf(item) < 0 ? 'bad' : 'brand'}
        aside={originOf(item, money)}
        isUnsynced={useIsUnsynced(item.id)}
        spokenLabel={[title, detail, linked, amount].filter(Boolean).join(', ')}
      />
    </View>
  );
}

export const PendingRow = memo(function PendingRow({
  onToggle,
  ...row
}: Omit<EarningRowProps, 'onPress'> & Pick<PeriodRowProps, 'onToggle'>): ReactNode {
  return <EarningRow {...row} onPress={() => onToggle([row.item])} />;
});

function gapText(ledger: Ledger, payout: Payout, money: MoneyFormat): string {
  const shortfall = shortfallOf(payout);
  const amount = money.format(Math.abs(shortfall));
  if (shortfall === 0) return '';
  if (Math.abs(carriedBefore(ledger, payout) + shortfall) < Math.abs(carriedBefore(ledger, payout)))
    return `Settles ${amount} from earlier`;
  return `${amount} ${shortfall > 0 ? 'short' : payout.expected < 0 ? 'still to pay' : 'over'}`;
}

export const PayoutRow = memo(function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const amount = money.format(receivedOf(payout));
  const gap = useWhileFocused(({ ledger }) => gapText(ledger, payout, money));
  const date = formatDay(payout.paidDate);
  const count = counted(payout.jobIds.length, 'job');
  return (
    <View style={layout.gutters}>
      <RowCard
        stripe="brand"
        title={date}
        amount={amount}
        detail={[gap, payout.note].filter(Boolean).join(' · ') || 'No note'}
        aside={count}
        isUnsynced={useIsUnsynced(payout.id)}
        spokenLabel={[`Payout of ${date}`, count, amount, gap, payout.note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('payout', { id: payout.id })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  sum: { alignItems: 'flex-end' },
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.target,
    marginHorizontal: SIZE.gutter,
    paddingLeft: 16,
    paddingRight: 13,
  },
});
