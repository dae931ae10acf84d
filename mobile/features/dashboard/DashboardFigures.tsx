import type { Ledger } from '@tracker/core/ledger/ledger';
import { monthFigures, overallFigures } from '@tracker/core/reports/job-figures';
import { formatMonth, monthOf, monthsThrough, type Day } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { FigureGrid } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { monthColumn } from '@/components/month-column';
import { ValueRows } from '@/components/ValueRows';

import { useStack } from '../routes';

const SERIES = [{ name: 'Commission', signal: 'brand' }] as const;
const MONTHS = 6;

export function SummaryCards({ ledger }: { ledger: Ledger }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const { jobs, completed, unpaid, earned } = overallFigures(ledger);
  const showJobs = (show: 'all' | 'completed') => (): void =>
    navigation.navigate('tabs', { screen: 'jobs', params: { show } });
  const showPending = (): void =>
    navigation.navigate('tabs', { screen: 'payouts', params: { show: 'pending' } });
  return (
    <FigureGrid
      figures={[
        { label: 'Total jobs', value: formatCount(jobs), onPress: showJobs('all') },
        { label: 'Completed jobs', value: formatCount(completed), onPress: showJobs('completed') },
        { label: 'Unpaid commission', value: money.format(unpaid), onPress: showPending },
        { label: 'Earned commission', value: money.format(earned), onPress: showJobs('completed') },
      ]}
    />
  );
}

export function MonthCards({ ledger, today }: { ledger: Ledger; today: Day }): ReactNode {
  const money = useMoney();
  const thisMonth = monthOf(today);
  const { revenue, cost, profit } = monthFigures(ledger, thisMonth);
  return (
    <>
      <Card title="Commission earned">
        <Chart
          label="Commission earned by month"
          series={SERIES}
          columns={monthsThrough(thisMonth, MONTHS).map((month) =>
            monthColumn(month, [monthFigures(ledger, month).earned]),
          )}
          emptyText="No commission in these months"
        />
      </Card>
      <Card title={formatMonth(thisMonth)} description="What your jobs brought in, before commission.">
        <ValueRows
          rows={[
            { label: 'Revenue', value: money.format(revenue) },
            { label: 'Cost', value: money.format(cost) },
            { label: 'Profit', value: money.format(profit), tone: profit < 0 ? 'bad' : undefined },
          ]}
        />
      </Card>
    </>
  );
}
