import { formatMonth, type Month } from '@tracker/core/values/days';

import type { ChartColumn } from './Chart';

export function monthColumn(month: Month, values: readonly number[]): ChartColumn {
  const label = formatMonth(month, 'MMM') + (month.endsWith('-01') ? `\n’${month.slice(2, 4)}` : '');
  return { label, name: formatMonth(month), values };
}
