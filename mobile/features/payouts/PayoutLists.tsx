import type { Ledger } from '@tracker/core/ledger/ledger';
import { termsOf, type CompanyId } from '@tracker/core/records/company';
import type { Payout } from '@tracker/core/records/payout';
import { balanceOf, owingIn, pendingOf } from '@tracker/core/reports/balances';
import { groupByPeriod, newestPayouts, type PendingPeriod } from '@tracker/core/reports/payout-figures';
import type { Payable } from '@tracker/core/rules/payouts';
import { formatMonth, type Day, type Month } from '@tracker/core/values/days';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { syncNow } from '@/store/actions';

import { PayoutRow, PendingRow, PeriodRow } from './payout-rows';
import { keyOfPayable, type Selection } from './use-selection';

export type PayoutList = 'pending' | 'paid';

type Row = { key: string } & (
  | { type: 'period'; group: PendingPeriod }
  | { type: 'pending'; item: Payable }
  | { type: 'payout'; payout: Payout }
  | { type: 'empty' | 'footer' }
);

interface PayoutListsProps {
  ledger: Ledger;
  companyId: CompanyId;
  today: Day;
  list: PayoutList;
  /** Narrows the Paid list. */
  month: Month | undefined;
  selection: Selection;
  header: ReactElement;
  footer?: ReactElement;
}

function rowsOf(ledger: Ledger, companyId: CompanyId, list: PayoutList, month: Month | undefined): Row[] {
  if (list === 'paid')
    return newestPayouts(ledger, companyId, month).map((payout) => ({
      type: 'payout',
      key: payout.id,
      payout,
    }));
  return groupByPeriod(pendingOf(ledger, companyId), termsOf(ledger, companyId).paySchedule).flatMap(
    (group): Row[] => [
      { type: 'period', key: group.period.from, group },
      ...group.items.map((item): Row => ({ type: 'pending', key: keyOfPayable(item), item })),
    ],
  );
}

export function PayoutLists({
  ledger,
  companyId,
  today,
  list,
  month,
  selection,
  header,
  footer,
}: PayoutListsProps): ReactNode {
  const rowsUpTo = useMemo(() => {
    const found = rowsOf(ledger, companyId, list, month);
    // As a row, the footer and its chart aren't built until they are near.
    const rows: Row[] = [
      ...(found.length > 0 ? found : [{ type: 'empty', key: 'empty' } as const]),
      { type: 'footer', key: 'footer' },
    ];
    return () => rows;
  }, [ledger, companyId, list, month]);
  const { has, toggle } = selection;

  function renderRow(row: Row): ReactElement {
    switch (row.type) {
      case 'payout':
        return <PayoutRow payout={row.payout} />;
      case 'pending':
        return <PendingRow item={row.item} today={today} isTicked={has(row.item)} onToggle={toggle} />;
      case 'period':
        return (
          <PeriodRow
            group={row.group}
            today={today}
            state={row.group.items.every(has) || (row.group.items.some(has) && 'mixed')}
            onToggle={toggle}
          />
        );
      case 'empty':
        return empty;
      case 'footer':
        return <>{footer}</>;
    }
  }

  const empty =
    list === 'pending' ? (
      <EmptyState
        icon="checkmark-done-outline"
        title={
          balanceOf(companyId, owingIn(ledger)).carried === 0 ? 'Nothing is owed' : 'No jobs are pending'
        }
        hint="Completed jobs wait here until you mark them paid."
      />
    ) : (
      <EmptyState
        icon="wallet-outline"
        title={month ? `Nothing paid in ${formatMonth(month)}` : 'No payouts yet'}
        hint="On payday, select jobs under Pending and mark them paid."
      />
    );
  return <List {...{ rowsUpTo, renderRow, header }} resetKey={`${companyId} ${list}`} onRefresh={syncNow} />;
}
