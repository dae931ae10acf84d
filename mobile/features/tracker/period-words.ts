import type { Ledger } from '@tracker/core/ledger/ledger';
import { logTotalsIn } from '@tracker/core/reports/daily-log';
import {
  describeDay,
  describeRange,
  formatDay,
  isInRange,
  monthOf,
  type Day,
  type DayRange,
} from '@tracker/core/values/days';
import type { Cents, MoneyFormat } from '@tracker/core/values/money';
import { comparedRanges, type PeriodUnit } from '@tracker/core/values/periods';

import type { ChartColumn } from '@/components/Chart';
import { monthColumn } from '@/components/month-column';

export const UNIT_LABELS: Record<PeriodUnit, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
};

export function periodName(unit: PeriodUnit, period: DayRange, today: Day): string {
  if (unit === 'day') return describeDay(period.from, today);
  return unit === 'week'
    ? describeRange(period, today)
    : formatDay(period.from, unit === 'year' ? 'yyyy' : 'MMMM yyyy');
}

export function periodCaption(unit: PeriodUnit, period: DayRange, today: Day): string {
  if (!isInRange(today, period)) return 'Tap for today';
  return unit === 'day' ? formatDay(today, 'EEEE, MMM d') : `This ${unit}`;
}

export function periodColumn(unit: PeriodUnit, period: DayRange, today: Day, values: Cents[]): ChartColumn {
  if (unit === 'month' || unit === 'year') return monthColumn(monthOf(period.from), values);
  return {
    label: `${formatDay(period.from, unit === 'day' ? 'EEE' : 'MMM')}\n${formatDay(period.from, 'd')}`,
    name: unit === 'day' ? formatDay(period.from, 'EEEE, MMMM d') : describeRange(period, today),
    values,
  };
}

export function netComparison(
  ledger: Ledger,
  unit: PeriodUnit,
  period: DayRange,
  today: Day,
  money: MoneyFormat,
): string {
  const [now, before] = comparedRanges(unit, period, today);
  const change = logTotalsIn(ledger, now).net - logTotalsIn(ledger, before).net;
  const other =
    unit !== 'day' && isInRange(today, period) ? `by this day last ${unit}` : `the ${unit} before`;
  if (change === 0) return `Net is the same as ${other}`;
  return `Net is ${money.format(Math.abs(change))} ${change > 0 ? 'more' : 'less'} than ${other}`;
}
