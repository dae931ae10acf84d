import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Job } from '@tracker/core/records/job';
import type { Payout } from '@tracker/core/records/payout';
import {
  groupByWeek,
  newestPayouts,
  pendingJobs,
  type PendingWeek,
} from '@tracker/core/reports/payout-figures';
import { formatMonth, type Day, type Month } from '@tracker/core/values/days';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { syncNow } from '@/store/actions';

import { PayoutRow, PendingRow, WeekRow } from './payout-rows';
import type { Selection } from './use-selection';

export type PayoutList = 'pending' | 'paid';

type Row = { key: string } & (
  { type: 'week'; week: PendingWeek } | { type: 'job'; job: Job } | { type: 'payout'; payout: Payout }
);

interface PayoutListsProps {
  ledger: Ledger;
  today: Day;
  list: PayoutList;
  /** Narrows the Paid list. */
  month: Month | undefined;
  selection: Selection;
  header: ReactElement;
}

function rowsOf(ledger: Ledger, list: PayoutList, month: Month | undefined): Row[] {
  if (list === 'paid')
    return newestPayouts(ledger, month).map((payout) => ({ type: 'payout', key: payout.id, payout }));
  return groupByWeek(pendingJobs(ledger.jobs)).flatMap((week): Row[] => [
    { type: 'week', key: week.range.from, week },
    ...week.jobs.map((job): Row => ({ type: 'job', key: job.id, job })),
  ]);
}

export function PayoutLists({ ledger, today, list, month, selection, header }: PayoutListsProps): ReactNode {
  const rowsUpTo = useMemo(() => {
    const rows = rowsOf(ledger, list, month);
    return () => rows;
  }, [ledger, list, month]);
  const { has, toggle } = selection;

  function renderRow(row: Row): ReactElement {
    if (row.type === 'payout') return <PayoutRow payout={row.payout} />;
    if (row.type === 'job')
      return <PendingRow job={row.job} today={today} isTicked={has(row.job)} onToggle={toggle} />;
    const state = row.week.jobs.every(has) || (row.week.jobs.some(has) && 'mixed');
    return <WeekRow week={row.week} today={today} state={state} onToggle={toggle} />;
  }

  const empty =
    list === 'pending' ? (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing is owed"
        hint="Completed jobs wait here until you mark them paid."
      />
    ) : (
      <EmptyState
        icon="wallet-outline"
        title={month ? `Nothing paid in ${formatMonth(month)}` : 'No payouts yet'}
        hint="On payday, select jobs under Pending and mark them paid."
      />
    );
  return <List {...{ rowsUpTo, renderRow, header, empty }} onRefresh={syncNow} />;
}
