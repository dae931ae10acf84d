import { owedLabel } from '@tracker/core/documents/pay-text';
import type { Ledger } from '@tracker/core/ledger/ledger';
import { companyName } from '@tracker/core/records/company';
import { balancesIn } from '@tracker/core/reports/balances';
import { monthFigures } from '@tracker/core/reports/job-figures';
import { aheadOfPace, nextPayday } from '@tracker/core/reports/outlook';
import { describeDay, monthOf, type Day } from '@tracker/core/values/days';
import type { Cents, MoneyFormat } from '@tracker/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, CARD_INSET } from '@/components/Card';
import { LeadFigure, type FigureData } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { Ring } from '@/components/Ring';
import { ValueRows } from '@/components/ValueRows';
import { layout, useContentWidth } from '@/styles/theme';

const RING_SIZE = 140;

function paceText(earned: Cents, goal: Cents, ahead: Cents, money: MoneyFormat): string {
  if (earned >= goal) return 'Goal reached';
  return ahead === 0
    ? 'On pace'
    : `${money.format(Math.abs(ahead))} ${ahead > 0 ? 'ahead of' : 'behind'} pace`;
}

/** What is owed is left out where it would only repeat the unpaid commission. */
function paydayRows(ledger: Ledger, today: Day, money: MoneyFormat): FigureData[] {
  const balances = balancesIn(ledger);
  const differs = balances.some(({ balance, pendingCommission }) => balance !== pendingCommission);
  const owed = balances.filter(({ balance, pendingCommission }) => differs && (balance || pendingCommission));
  const payday = nextPayday(ledger, today);
  return [
    ...owed.map(({ companyId, balance }): FigureData => ({
      label: owedLabel(balance) + (balances.length > 1 ? ` · ${companyName(ledger, companyId)}` : ''),
      value: money.format(Math.abs(balance)),
      tone: balance < 0 ? 'bad' : 'brand',
    })),
    ...(payday ? [{ label: 'Next payday', value: describeDay(payday, today) }] : []),
  ];
}

export function ThisMonth({ ledger, today }: { ledger: Ledger; today: Day }): ReactNode {
  const money = useMoney();
  const width = useContentWidth() - CARD_INSET;
  const { earned } = monthFigures(ledger, monthOf(today));
  const goal = ledger.profile.monthlyGoal;
  const ahead = aheadOfPace(earned, goal ?? 0, today);
  const signal = ahead < 0 ? 'waiting' : 'good';
  const value = money.format(earned);
  const rows = paydayRows(ledger, today, money);
  return (
    <Card>
      {goal ? (
        <View style={styles.goal}>
          <Ring share={Math.min(earned / goal, 1)} size={RING_SIZE} signal={signal}>
            <LeadFigure figure={{ label: 'This month', value }} width={RING_SIZE - 36} />
          </Ring>
          <View style={layout.grow}>
            <AppText variant="strong" tone={signal}>
              {paceText(earned, goal, ahead, money)}
            </AppText>
            <AppText variant="secondary" tone="quiet">{`Goal: ${money.format(goal)}`}</AppText>
          </View>
        </View>
      ) : (
        <LeadFigure figure={{ label: 'Commission this month', value }} width={width} />
      )}
      {rows.length > 0 && <ValueRows rows={rows} />}
    </Card>
  );
}

const styles = StyleSheet.create({ goal: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
