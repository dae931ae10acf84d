import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Entry } from '@tracker/core/records/entry';
import { loggedDays, type EntryFilter, type LoggedDay } from '@tracker/core/reports/daily-log';
import { describeDay, monthOf, shiftDay, type Day, type DayRange } from '@tracker/core/values/days';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List, ListHeading } from '@/components/List';
import { useMoney } from '@/components/money-context';
import { syncNow } from '@/store/actions';

import { ImportLink } from '../import/ImportLink';
import { EntryRow } from './EntryRow';

type Row = { key: string } & ({ type: 'day'; logged: LoggedDay } | { type: 'entry'; entry: Entry });

interface EntryListProps {
  ledger: Ledger;
  period: DayRange;
  today: Day;
  filter: EntryFilter | undefined;
  header: ReactElement;
  onClearFilter(): void;
}

export function EntryList({
  ledger,
  period: { from, to },
  today,
  filter,
  ...props
}: EntryListProps): ReactNode {
  const money = useMoney();
  const rowsUpTo = useCallback(
    (count: number) => {
      const rows: Row[] = [];
      // A month at a time, so that a year costs no more to open.
      for (let last = to; last >= from && rows.length < count; last = shiftDay(`${monthOf(last)}-01`, -1)) {
        const first = monthOf(last) === monthOf(from) ? from : `${monthOf(last)}-01`;
        for (const logged of loggedDays(ledger, { from: first, to: last }, filter)) {
          rows.push({ type: 'day', key: logged.day, logged });
          for (const entry of logged.entries) rows.push({ type: 'entry', key: entry.id, entry });
        }
      }
      return rows;
    },
    [ledger, from, to, filter],
  );
  return (
    <List
      resetKey={from + to}
      header={props.header}
      rowsUpTo={rowsUpTo}
      renderRow={(row) =>
        row.type === 'day' ? (
          <ListHeading
            title={describeDay(row.logged.day, today)}
            sum={`${filter ? '' : 'Net '}${money.signed(row.logged.totals.net)}`}
          />
        ) : (
          <EntryRow entry={row.entry} />
        )
      }
      empty={
        filter ? (
          <EmptyState
            icon="funnel-outline"
            title="Nothing matches"
            hint={`This period has no ${filter.category ?? filter.kind} entries.`}
            action={{ label: 'Show all entries', kind: 'outline', onPress: props.onClearFilter }}
          />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title="Nothing logged"
            hint="Completed jobs show here by themselves. Add fuel, tips and the rest as entries."
          >
            <ImportLink />
          </EmptyState>
        )
      }
      onRefresh={syncNow}
    />
  );
}
