import type { Day, DayRange } from './days';
import { fromKeys, keysOf } from './objects';
import { stepPeriod } from './periods';

const PRESETS = {
  today: ['Today', 'day', 0],
  thisWeek: ['This week', 'week', 0],
  lastWeek: ['Last week', 'week', -1],
  thisMonth: ['This month', 'month', 0],
  lastMonth: ['Last month', 'month', -1],
  thisYear: ['This year', 'year', 0],
  lastYear: ['Last year', 'year', -1],
} as const;

export type DatePreset = keyof typeof PRESETS;
export const DATE_PRESETS = keysOf(PRESETS);
export const PRESET_LABELS = fromKeys(DATE_PRESETS, (preset) => PRESETS[preset][0]);

export function rangeOfDates(dates: DatePreset | DayRange, today: Day): DayRange {
  if (typeof dates === 'object') return dates;
  const [, unit, steps] = PRESETS[dates];
  return stepPeriod(unit, today, steps);
}
