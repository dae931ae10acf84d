import { pendingJobs } from '@tracker/core/reports/payout-figures';
import { formatMonth, type Month } from '@tracker/core/values/days';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useMoney } from '@/components/money-context';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { MarkPaidSheet } from '@/features/payouts/MarkPaidSheet';
import { offerStatement } from '@/features/payouts/offer-statement';
import { PayoutLists, type PayoutList } from '@/features/payouts/PayoutLists';
import { PayoutSummary } from '@/features/payouts/PayoutSummary';
import { SelectionBar, SelectionShortcuts } from '@/features/payouts/SelectionTools';
import { useSelection } from '@/features/payouts/use-selection';
import { useTabRequest } from '@/features/routes';
import { useLedger } from '@/store/hooks';
import { findRefused } from '@/store/sync-actions';
import { useToday } from '@/store/today';
import { SIZE } from '@/styles/tokens';

const LIST_LABELS: Record<PayoutList, string> = { pending: 'Pending', paid: 'Paid' };

export function PayoutsScreen(): ReactNode {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const pending = pendingJobs(ledger.jobs);
  const selection = useSelection(pending);
  const [list, setList] = useState<PayoutList>('pending');
  const [month, setMonth] = useState<Month>();
  const [paying, setPaying] = useState<{ refusedKey?: string } | null>(null);
  const isSelecting = list === 'pending' && pending.length > 0;

  const showMonth = useCallback((tapped: Month | undefined) => {
    setMonth(tapped);
    setList('paid');
  }, []);
  useTabRequest<'payouts'>(({ refusedKey }) => {
    setList('pending');
    const refused = findRefused(refusedKey)?.command;
    if (refused?.type !== 'payout.create') return;
    const wanted = new Set(refused.body.jobIds);
    const stillPending = pending.filter(({ id }) => wanted.has(id));
    selection.replace(stillPending);
    if (stillPending.length > 0) setPaying({ refusedKey });
  });

  const header = (
    <View>
      <PayoutSummary {...{ ledger, today }} month={list === 'paid' ? month : undefined} onMonth={showMonth} />
      <View style={styles.controls}>
        <Segments label="List" labels={LIST_LABELS} value={list} onChange={setList} />
        {isSelecting && <SelectionShortcuts {...{ pending, selection, today }} />}
        {list === 'paid' && (
          <View style={styles.month}>
            {month && <Chip label={formatMonth(month)} isRemovable onPress={() => setMonth(undefined)} />}
          </View>
        )}
      </View>
    </View>
  );
  const statement = isSelecting && (
    <Button
      label="Statement"
      icon="document-text-outline"
      kind="outline"
      small
      onPress={() => offerStatement(selection.jobs.length > 0 ? selection.jobs : pending, money)}
    />
  );

  return (
    <Screen isTab title="Payouts" actions={statement}>
      <PayoutLists {...{ ledger, today, list, month, selection, header }} />
      {/* It stays under the sheet, so that the keyboard's focus has somewhere to return to. */}
      {isSelecting && (
        <View aria-hidden={paying !== null}>
          <SelectionBar jobs={selection.jobs} onMarkPaid={() => setPaying({})} />
        </View>
      )}
      {paying && (
        <MarkPaidSheet
          {...{ ledger, today, selection }}
          refusedKey={paying.refusedKey}
          onClose={() => setPaying(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SIZE.gutter, paddingTop: 10 },
  month: { alignItems: 'flex-start', paddingTop: 8, paddingBottom: 2 },
});
