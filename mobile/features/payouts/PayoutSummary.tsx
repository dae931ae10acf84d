import type { Ledger } from '@tracker/core/ledger/ledger';
import { monthFigures } from '@tracker/core/reports/job-figures';
import { paidInMonth, payoutFigures } from '@tracker/core/reports/payout-figures';
import { monthOf, monthsThrough, type Day, type Month } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { FigureStrip } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { monthColumn } from '@/components/month-column';
import { layout } from '@/styles/theme';

interface PayoutSummaryProps {
  ledger: Ledger;
  today: Day;
  month: Month | undefined;
  onMonth(month: Month | undefined): void;
}

const PAID = { name: 'Paid', signal: 'brand' } as const;
const EARNED = { name: 'Earned', signal: 'good' } as const;
const MONTHS = 12;

const inDays = (days: number | null): string => (days === null ? '—' : counted(days, 'day'));

export const PayoutSummary = memo(function PayoutSummary({
  ledger,
  today,
  ...props
}: PayoutSummaryProps): ReactNode {
  const money = useMoney();
  const [isCompared, setIsCompared] = useState(false);
  const figures = payoutFigures(ledger, today);
  const months = monthsThrough(monthOf(today), MONTHS);
  const title = isCompared ? 'Earned and paid' : 'Paid by month';
  return (
    <View>
      <FigureStrip
        figures={[
          { label: 'Pending', value: money.format(figures.pending) },
          { label: 'Paid', value: money.format(figures.paid) },
        ]}
      />
      <FigureStrip
        figures={[
          { label: 'Oldest pending', value: inDays(figures.oldestPendingDays), tone: 'plain' },
          { label: 'Average wait for pay', value: inDays(figures.averageDaysToPay), tone: 'plain' },
        ]}
      />
      <View style={[layout.gutters, styles.chart]}>
        <Card
          title={title}
          action={
            <Button
              label={isCompared ? 'Hide earned' : 'Show earned'}
              kind="text"
              small
              style={styles.viewButton}
              onPress={() => setIsCompared(!isCompared)}
            />
          }
        >
          <Chart
            label={title}
            series={isCompared ? [EARNED, PAID] : [PAID]}
            columns={months.map((month) =>
              monthColumn(month, [
                ...(isCompared ? [monthFigures(ledger, month).earned] : []),
                paidInMonth(ledger, month),
              ]),
            )}
            emptyText="Nothing paid in these months"
            selectedIndex={months.indexOf(props.month ?? '')}
            onSelect={(index) => props.onMonth(months[index] === props.month ? undefined : months[index])}
          />
        </Card>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { paddingTop: 10 },
  viewButton: { marginVertical: -12, marginRight: -12 },
});
