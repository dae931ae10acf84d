import { useFocusEffect } from '@react-navigation/native';
import { closingLines, partLines, payoutStatement } from '@tracker/core/documents/statement';
import { companyName } from '@tracker/core/records/company';
import { shortfallOf } from '@tracker/core/records/payout';
import { findPayables } from '@tracker/core/reports/payout-figures';
import { isJob } from '@tracker/core/rules/payouts';
import { formatDay } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import type { FigureData } from '@/components/Figure';
import { List } from '@/components/List';
import { useMoney } from '@/components/money-context';
import { Screen } from '@/components/Screen';
import { ValueRows } from '@/components/ValueRows';
import { MissingRecord } from '@/features/forms/MissingRecord';
import { useLastSeen } from '@/features/forms/use-last-seen';
import { EditPayoutSheet } from '@/features/payouts/EditPayoutSheet';
import { confirmRevert } from '@/features/payouts/payout-actions';
import { EarningRow } from '@/features/payouts/payout-rows';
import { StatementButton, StatementTextButton } from '@/features/payouts/StatementButtons';
import { keyOfPayable } from '@/features/payouts/use-selection';
import type { ScreenProps } from '@/features/routes';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

export function PayoutScreen({ route, navigation }: ScreenProps<'payout'>): ReactNode {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const payout = ledger.payouts.get(route.params.id);
  const items = useMemo(() => (payout ? findPayables(ledger, payout) : []), [ledger, payout]);
  const rowsUpTo = useCallback(
    () => items.map((item) => ({ type: 'item', key: keyOfPayable(item), item })),
    [items],
  );
  const wasReverted = useLastSeen(payout) !== payout;
  useFocusEffect(
    useCallback(() => {
      if (wasReverted) navigation.goBack();
    }, [wasReverted, navigation]),
  );
  if (!payout) return wasReverted ? null : <MissingRecord noun="Payout" />;

  const statement = payoutStatement(ledger, payout, today);
  const isPlain = partLines(statement).length === 1 && shortfallOf(payout) === 0;
  const sums = isPlain
    ? [{ label: 'Amount', amount: payout.amount }]
    : [...partLines(statement), ...closingLines(statement)];
  const header = (
    <View style={styles.header}>
      <Card title={ledger.companies.size > 0 ? companyName(ledger, payout.companyId) : undefined}>
        <ValueRows
          rows={[
            ...sums.map(({ label, amount }, index): FigureData => ({
              label,
              value: money.format(amount),
              tone: index === sums.length - 1 ? 'brand' : 'plain',
            })),
            { label: 'Paid on', value: formatDay(payout.paidDate) },
            { label: 'Jobs', value: formatCount(payout.jobIds.length) },
            ...(payout.note ? [{ label: 'Note', value: payout.note }] : []),
          ]}
        />
        <View style={layout.row}>
          <Button label="Edit" kind="outline" small style={layout.grow} onPress={() => setIsEditing(true)} />
          <Button
            label="Revert all"
            kind="dangerOutline"
            small
            style={layout.grow}
            onPress={() => reportFailure(confirmRevert(payout))}
          />
        </View>
      </Card>
      <StatementTextButton statement={() => statement} />
    </View>
  );

  return (
    <Screen
      title="Payout"
      onBack={navigation.goBack}
      actions={<StatementButton statement={() => statement} />}
    >
      <List
        header={header}
        rowsUpTo={rowsUpTo}
        renderRow={({ item }) => (
          <EarningRow
            {...{ item, today }}
            onPress={() =>
              navigation.navigate(isJob(item) ? 'jobEditor' : 'adjustmentEditor', { id: item.id })
            }
            trailing={
              isJob(item) && (
                <Button
                  label={`Revert ${item.client}`}
                  icon="arrow-undo-outline"
                  iconOnly
                  kind="text"
                  onPress={() => reportFailure(confirmRevert(payout, item))}
                />
              )
            }
          />
        )}
      />
      {isEditing && <EditPayoutSheet {...{ payout, items }} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SIZE.gutter, paddingTop: 16 },
});
