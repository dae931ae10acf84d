import { owedStatement, type Statement } from '@tracker/core/documents/statement';
import type { Ledger } from '@tracker/core/ledger/ledger';
import { termsOf, type CompanyId } from '@tracker/core/records/company';
import { balanceOf, balancesIn, isPending, owingIn, pendingOf } from '@tracker/core/reports/balances';
import { findPayables, payoutFigures } from '@tracker/core/reports/payout-figures';
import type { Month } from '@tracker/core/values/days';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextFrame } from '@/components/NextFrame';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { CompareLink } from '@/features/import/CompareLink';
import { AddAdjustmentButton, BalanceSheet } from '@/features/payouts/BalanceSheet';
import { MarkPaidSheet, type Paying } from '@/features/payouts/MarkPaidSheet';
import { OwedSummary } from '@/features/payouts/OwedSummary';
import { PayoutLists, type PayoutList } from '@/features/payouts/PayoutLists';
import { PayoutTrends } from '@/features/payouts/PayoutTrends';
import { SelectionBar, SelectionShortcuts } from '@/features/payouts/SelectionTools';
import { StatementButton, StatementTextButton } from '@/features/payouts/StatementButtons';
import { useSelection } from '@/features/payouts/use-selection';
import { useTabRequest } from '@/features/routes';
import { useLedger } from '@/store/hooks';
import { findRefused } from '@/store/sync-actions';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

const LIST_LABELS: Record<PayoutList, string> = { pending: 'Pending', paid: 'Paid' };

function firstOwing(ledger: Ledger): CompanyId | undefined {
  return balancesIn(ledger).find(({ balance, pendingCommission }) => balance || pendingCommission)?.companyId;
}

export function PayoutsScreen(): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const [chosenCompany, setCompany] = useState(() => firstOwing(ledger) ?? null);
  const companyId = ledger.companies.has(chosenCompany ?? '') ? chosenCompany : null;
  const pending = useMemo(() => pendingOf(ledger, companyId), [ledger, companyId]);
  const figures = useMemo(() => payoutFigures(ledger, companyId, today), [ledger, companyId, today]);
  const selection = useSelection(pending);
  const [list, setList] = useState<PayoutList>('pending');
  const [month, setMonth] = useState<Month>();
  const [sheet, setSheet] = useState<'balance' | Paying | null>(null);
  const isSelecting = list === 'pending' && pending.length > 0;
  const statement = (): Statement => owedStatement(ledger, companyId, today, selection.items);
  const closeSheet = useCallback(() => setSheet(null), []);

  const showMonth = useCallback((tapped: Month | undefined) => {
    setMonth(tapped);
    setList('paid');
  }, []);
  useTabRequest<'payouts'>(({ refusedKey }) => {
    setList('pending');
    if (pending.length === 0) setCompany(firstOwing(ledger) ?? null);
    const card = findRefused(refusedKey);
    if (card?.command.type !== 'payout.create') return;
    const stillPending = findPayables(ledger, card.command.body).filter(isPending);
    const ofCompany = card.command.body.companyId ?? null;
    setCompany(ofCompany);
    setSheet({
      card,
      companyId: ofCompany,
      items: stillPending.filter((item) => item.companyId === ofCompany),
    });
  });

  function finishPaying(): void {
    selection.replace([]);
    setMonth(undefined);
    closeSheet();
  }

  const trends = (
    <PayoutTrends
      {...{ ledger, companyId, today, figures }}
      month={list === 'paid' ? month : undefined}
      onMonth={showMonth}
    />
  );
  const header = (
    <View>
      <OwedSummary
        {...{ ledger, companyId, figures }}
        onCompany={setCompany}
        onOpen={() => setSheet('balance')}
      />
      <View style={styles.controls}>
        <Segments label="List" labels={LIST_LABELS} value={list} onChange={setList} />
        {isSelecting && (
          <SelectionShortcuts
            {...{ pending, selection, today }}
            schedule={termsOf(ledger, companyId).paySchedule}
          />
        )}
      </View>
      {list === 'paid' && trends}
    </View>
  );
  const underPending = (
    <View>
      <View style={[layout.wrap, styles.actions]}>
        <AddAdjustmentButton companyId={companyId} kind="text" />
        {isSelecting && <StatementTextButton statement={statement} />}
      </View>
      <NextFrame>{trends}</NextFrame>
    </View>
  );
  // It stays under the sheet, so that the keyboard's focus has somewhere to return to.
  const bar = isSelecting && (
    <View aria-hidden={sheet !== null}>
      <SelectionBar
        items={selection.items}
        onMarkPaid={() => setSheet({ companyId, items: selection.items })}
      />
    </View>
  );
  const hasStatement =
    list === 'pending' && (isSelecting || balanceOf(companyId, owingIn(ledger)).carried !== 0);

  return (
    <Screen
      isTab
      title="Payouts"
      actions={
        <>
          <CompareLink companyId={companyId} />
          {hasStatement && <StatementButton statement={statement} />}
        </>
      }
      footer={bar}
    >
      <PayoutLists
        {...{ ledger, companyId, today, list, month, selection, header }}
        footer={list === 'pending' ? underPending : undefined}
      />
      {sheet === 'balance' && (
        <BalanceSheet
          {...{ ledger, companyId, today }}
          onPayment={() => setSheet({ companyId, items: [] })}
          onClose={closeSheet}
        />
      )}
      {sheet && sheet !== 'balance' && (
        <MarkPaidSheet {...{ ledger, today }} {...sheet} onPaid={finishPaying} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SIZE.gutter, paddingTop: 8 },
  actions: { justifyContent: 'center', gap: 0 },
});
