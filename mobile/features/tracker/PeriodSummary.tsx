import type { Ledger } from '@tracker/core/ledger/ledger';
import { ENTRY_KINDS, KIND_LABELS } from '@tracker/core/records/entry';
import { categoryTotals, logTotalsIn, logTotalsOf, type EntryFilter } from '@tracker/core/reports/daily-log';
import type { Day, DayRange } from '@tracker/core/values/days';
import { chartPeriods, stepPeriod, type PeriodUnit } from '@tracker/core/values/periods';
import { nameKey } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { Chip, ChipRow } from '@/components/Chip';
import { FigureStrip } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { layout } from '@/styles/theme';

import { MonthCalendar } from './MonthCalendar';
import { netComparison, periodColumn } from './period-words';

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
  const [prefersCalendar, setPrefersCalendar] = useState(false);
  const isCalendar = prefersCalendar && unit === 'month';
  const categories = categoryTotals(ledger, period);
  const totals = logTotalsOf(categories);
  const change = totals.net - logTotalsIn(ledger, stepPeriod(unit, period.from, -1)).net;
  const periods = chartPeriods(unit, period.from, today);
  const isInForce = ({ kind, category }: EntryFilter): boolean =>
    filter?.kind === kind && nameKey(filter.category ?? '') === nameKey(category ?? '');
  const toggle = (wanted: EntryFilter): void => onFilter(isInForce(wanted) ? undefined : wanted);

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
          <View style={[layout.row, styles.comparison]}>
            <AppText variant="secondary" style={layout.grow}>
              {netComparison(unit, change, money)}
            </AppText>
            {unit === 'month' && (
              <Button
                label={isCalendar ? 'Chart' : 'Calendar'}
                icon={isCalendar ? 'bar-chart-outline' : 'calendar-outline'}
                kind="text"
                small
                style={styles.viewButton}
                onPress={() => setPrefersCalendar(!isCalendar)}
              />
            )}
          </View>
          {isCalendar ? (
            <MonthCalendar
              {...{ ledger, today }}
              month={period}
              onOpenDay={(day) => onShow('day', { from: day, to: day })}
            />
          ) : (
            <Chart
              label="Income and expense"
              series={SERIES}
              columns={periods.map((range) => {
                const { income, expense } = logTotalsIn(ledger, range);
                return periodColumn(unit, range, today, [income, expense]);
              })}
              emptyText="Nothing logged yet"
              selectedIndex={periods.findIndex(({ from }) => from === period.from)}
              onSelect={(index) => onShow(unit, periods[index] ?? period)}
            />
          )}
        </Card>
      </View>
      {categories.length > 0 && (
        <ChipRow>
          {categories.map(({ kind, category, amount }, index) => (
            <Chip
              key={index}
              label={`${category} ${money.signed(kind === 'income' ? amount : -amount)}`}
              isSelected={isInForce({ kind, category })}
              onPress={() => toggle({ kind, category })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 4 },
  comparison: { marginTop: -4 },
  viewButton: { marginVertical: -12, marginRight: -12 },
});
