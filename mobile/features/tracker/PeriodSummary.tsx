import type { Ledger } from '@tracker/core/ledger/ledger';
import { ENTRY_KINDS, KIND_LABELS } from '@tracker/core/records/entry';
import {
  categoryTotals,
  distanceIn,
  logTotalsIn,
  logTotalsOf,
  type EntryFilter,
} from '@tracker/core/reports/daily-log';
import { yearOf, type Day, type DayRange } from '@tracker/core/values/days';
import { keysOf } from '@tracker/core/values/objects';
import { chartPeriods, type PeriodUnit } from '@tracker/core/values/periods';
import { nameKey } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { FigureStrip } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { layout } from '@/styles/theme';

import { CategoryList } from './CategoryList';
import { MonthCalendar } from './MonthCalendar';
import { netComparison, periodColumn } from './period-words';
import { YearDocuments } from './YearDocuments';

interface PeriodSummaryProps {
  ledger: Ledger;
  unit: PeriodUnit;
  period: DayRange;
  today: Day;
  filter: EntryFilter | undefined;
  onFilter(filter: EntryFilter | undefined): void;
  onShow(unit: PeriodUnit, period: DayRange): void;
}

const SERIES = [
  { name: KIND_LABELS.income, signal: 'good' },
  { name: KIND_LABELS.expense, signal: 'bad' },
] as const;

const VIEWS = {
  Chart: 'bar-chart-outline',
  Categories: 'list-outline',
  Calendar: 'calendar-outline',
} as const;
// Low enough that entries are in view on a small phone.
const CHART_HEIGHT = 124;

export function PeriodSummary({
  ledger,
  unit,
  period,
  today,
  filter,
  onFilter,
  onShow,
}: PeriodSummaryProps): ReactNode {
  const money = useMoney();
  const [preferred, setPreferred] = useState<keyof typeof VIEWS>('Chart');
  const views = keysOf(VIEWS).filter((one) => one !== 'Calendar' || unit === 'month');
  const view = views.includes(preferred) ? preferred : 'Chart';
  const categories = categoryTotals(ledger, period);
  const totals = logTotalsOf(categories);
  const distance = distanceIn(ledger, period);
  const periods = chartPeriods(unit, period.from, today);
  const isInForce = ({ kind, category }: EntryFilter): boolean =>
    filter?.kind === kind && nameKey(filter.category ?? '') === nameKey(category ?? '');
  const toggle = (wanted: EntryFilter): void => onFilter(isInForce(wanted) ? undefined : wanted);

  /** The list makes way for the entries that were asked for. */
  function pickCategory(category: EntryFilter): void {
    toggle(category);
    setPreferred('Chart');
  }

  return (
    <View style={styles.summary}>
      <FigureStrip
        figures={[
          ...ENTRY_KINDS.map((kind) => ({
            label: KIND_LABELS[kind],
            value: money.format(totals[kind]),
            tone: kind === 'income' ? ('good' as const) : ('bad' as const),
            isSelected: isInForce({ kind }),
            onPress: () => toggle({ kind }),
          })),
          { label: 'Net', value: money.format(totals.net) },
        ]}
      />
      <View style={layout.gutters}>
        <Card>
          <AppText variant="caption" style={styles.comparison}>
            {netComparison(ledger, unit, period, today, money)}
            {distance > 0 && `\nDistance: ${money.distance(distance)}`}
          </AppText>
          {view === 'Categories' && (
            <CategoryList categories={categories} isSelected={isInForce} onPress={pickCategory} />
          )}
          {view === 'Calendar' && (
            <MonthCalendar
              {...{ ledger, today }}
              month={period}
              onOpenDay={(day) => onShow('day', { from: day, to: day })}
            />
          )}
          {view === 'Chart' && (
            <Chart
              height={CHART_HEIGHT}
              label="Income and expense"
              series={SERIES}
              columns={periods.map((range) => {
                const { income, expense } = logTotalsIn(ledger, range);
                return periodColumn(unit, range, today, [income, expense]);
              })}
              emptyText="Nothing logged yet"
              selectedIndex={periods.findIndex(({ from, to }) => from === period.from && to === period.to)}
              onSelect={(index) => onShow(unit === 'year' ? 'month' : unit, periods[index] ?? period)}
            />
          )}
          <View style={styles.views}>
            {views
              .filter((other) => other !== view)
              .map((other) => (
                <Button
                  key={other}
                  label={other}
                  icon={VIEWS[other]}
                  kind="text"
                  small
                  onPress={() => setPreferred(other)}
                />
              ))}
            {unit === 'year' && <YearDocuments year={yearOf(period.from)} />}
          </View>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 4 },
  comparison: { marginVertical: -6, textAlign: 'center' },
  views: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -14, marginTop: -10 },
});
