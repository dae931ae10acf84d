import { analyticsOf } from '@tracker/core/reports/analytics';
import { PRESET_LABELS, rangeOfDates, type DatePreset } from '@tracker/core/values/date-presets';
import { monthOf, monthRange, monthsThrough } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { ChoiceField } from '@/components/ChoiceField';
import { ComparisonRows } from '@/components/ComparisonRows';
import { FigureGrid } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { monthColumn } from '@/components/month-column';
import { NextFrame } from '@/components/NextFrame';
import { Page } from '@/components/Page';
import { Pair } from '@/components/Pair';
import { Screen } from '@/components/Screen';
import { companyChoices } from '@/features/pay-terms/CompanyField';
import type { ScreenProps } from '@/features/routes';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';

const SERIES = [{ name: 'Completed', signal: 'brand' }] as const;
const MONTHS = 12;

const ALL = 'all';

export function AnalyticsScreen({ navigation }: ScreenProps<'analytics'>): ReactNode {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [period, setPeriod] = useState(ALL);
  const [company, setCompany] = useState(ALL);
  const range = period === ALL ? undefined : rangeOfDates(period as DatePreset, today);
  const companyId = company === '' ? null : ledger.companies.get(company)?.id;
  const months = monthsThrough(monthOf(range?.to ?? today), MONTHS);
  const { jobs, completed, averageTotal, averageCommission, completionRate, revenueByType } = analyticsOf(
    ledger,
    range,
    companyId,
  );
  return (
    <Screen title="Analytics" onBack={navigation.goBack}>
      <Page>
        <Pair>
          <ChoiceField
            label="Period"
            choices={[[ALL, 'All time'], ...Object.entries(PRESET_LABELS)]}
            value={period}
            onChange={setPeriod}
          />
          {ledger.companies.size > 0 && (
            <ChoiceField
              label="Company"
              choices={[[ALL, 'All'], ...companyChoices(ledger)]}
              value={company}
              onChange={setCompany}
            />
          )}
        </Pair>
        <FigureGrid
          figures={[
            { label: 'Average job total', value: money.format(averageTotal) },
            { label: 'Average commission', value: money.format(averageCommission) },
            {
              label: `Completion rate, ${formatCount(completed)} of ${formatCount(jobs)}`,
              value: `${money.rateText(completionRate)}%`,
            },
          ]}
        />
        <NextFrame>
          <Card title="Jobs completed per month">
            <Chart
              label="Jobs completed per month"
              isCount
              series={SERIES}
              columns={months
                .filter((month) => month <= today)
                .map((month) =>
                  monthColumn(month, [analyticsOf(ledger, monthRange(month), companyId).completed]),
                )}
              emptyText="No completed jobs in these months"
            />
          </Card>
          <Card
            title="Revenue by job type"
            description={completed === 0 ? 'No job was completed in this period.' : undefined}
          >
            {completed > 0 && (
              <ComparisonRows
                headings={['Revenue', 'Commission']}
                rows={revenueByType.map(({ name, revenue, earned }) => ({
                  label: name,
                  values: [money.format(revenue), money.format(earned)],
                }))}
              />
            )}
          </Card>
        </NextFrame>
      </Page>
    </Screen>
  );
}
