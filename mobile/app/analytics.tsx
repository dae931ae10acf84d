import { analyticsOf } from '@tracker/core/reports/analytics';
import { monthFigures } from '@tracker/core/reports/job-figures';
import { monthOf, monthsThrough } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { FigureGrid } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { monthColumn } from '@/components/month-column';
import { NextFrame } from '@/components/NextFrame';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { ValueRows } from '@/components/ValueRows';
import type { ScreenProps } from '@/features/routes';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';

const SERIES = [{ name: 'Completed', signal: 'brand' }] as const;
const MONTHS = 12;

export function AnalyticsScreen({ navigation }: ScreenProps<'analytics'>): ReactNode {
  const ledger = useLedger();
  const money = useMoney();
  const months = monthsThrough(monthOf(useToday()), MONTHS);
  const { jobs, completed, averageTotal, averageCommission, completionRate, revenueByType } =
    analyticsOf(ledger);
  return (
    <Screen title="Analytics" onBack={navigation.goBack}>
      <Page isReadOnly>
        <FigureGrid
          figures={[
            { label: 'Average job total', value: money.format(averageTotal) },
            { label: 'Average commission', value: money.format(averageCommission) },
            {
              label: `Completion rate, ${formatCount(completed)} of ${formatCount(jobs)}`,
              value: `${Math.round(completionRate * 100)}%`,
            },
          ]}
        />
        <NextFrame>
          <Card title="Jobs completed per month">
            <Chart
              label="Jobs completed per month"
              isCount
              series={SERIES}
              columns={months.map((month) => monthColumn(month, [monthFigures(ledger, month).completed]))}
              emptyText="No completed jobs in these months"
            />
          </Card>
          <Card
            title="Revenue by job type"
            description={completed === 0 ? 'Complete a job to see it here.' : undefined}
          >
            <ValueRows
              rows={revenueByType.map(({ name, revenue }) => ({ label: name, value: money.format(revenue) }))}
            />
          </Card>
        </NextFrame>
      </Page>
    </Screen>
  );
}
