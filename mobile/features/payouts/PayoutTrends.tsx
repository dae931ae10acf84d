import type { Ledger } from '@tracker/core/ledger/ledger';
import type { CompanyId } from '@tracker/core/records/company';
import { companyFigures } from '@tracker/core/reports/job-figures';
import { moneyReceived, paidInMonth, type PayoutFigures } from '@tracker/core/reports/payout-figures';
import {
  formatMonth,
  monthOf,
  monthRange,
  monthsThrough,
  type Day,
  type Month,
} from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { Chip } from '@/components/Chip';
import { useMoney } from '@/components/money-context';
import { monthColumn } from '@/components/month-column';
import { ValueRows } from '@/components/ValueRows';
import { layout } from '@/styles/theme';

interface PayoutTrendsProps {
  ledger: Ledger;
  companyId: CompanyId;
  today: Day;
  figures: PayoutFigures;
  month: Month | undefined;
  onMonth(month: Month | undefined): void;
}

const PAID = { name: 'Paid', signal: 'brand' } as const;
const EARNED = { name: 'Earned', signal: 'good' } as const;
const MONTHS = 12;

const inDays = (days: number | null): string => (days === null ? '—' : counted(days, 'day'));

export const PayoutTrends = memo(function PayoutTrends({
  ledger,
  companyId,
  today,
  figures,
  month: chosen,
  onMonth,
}: PayoutTrendsProps): ReactNode {
  const money = useMoney();
  const [isCompared, setIsCompared] = useState(false);
  const months = monthsThrough(monthOf(today), MONTHS);
  const title = isCompared ? 'Earned and paid' : 'Paid by month';
  return (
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
              ...(isCompared ? [companyFigures(ledger, companyId, monthRange(month)).earned] : []),
              paidInMonth(ledger, companyId, month),
            ]),
          )}
          emptyText="Nothing paid in these months"
          selectedIndex={months.indexOf(chosen ?? '')}
          onSelect={(index) => onMonth(months[index] === chosen ? undefined : months[index])}
        />
        <ValueRows
          rows={
            chosen
              ? [
                  { label: 'Commission paid', value: money.format(paidInMonth(ledger, companyId, chosen)) },
                  {
                    label: 'Money received',
                    value: money.format(moneyReceived(ledger, companyId, monthRange(chosen))),
                  },
                ]
              : [
                  { label: 'Oldest pending', value: inDays(figures.oldestPendingDays) },
                  { label: 'Average wait for pay', value: inDays(figures.averageDaysToPay) },
                ]
          }
        />
      </Card>
      {chosen && (
        <View style={layout.wrap}>
          <Chip label={formatMonth(chosen)} isRemovable onPress={() => onMonth(undefined)} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: 8, paddingTop: 10, paddingBottom: 6 },
  viewButton: { marginVertical: -12, marginRight: -12 },
});
