/** How a company pays. The profile holds these for the main company, and a job copies those that it needs. */
import { LIMITS } from '../values/limits';
import { fromKeys, keysOf } from '../values/objects';
import {
  choice,
  count,
  day,
  flag,
  group,
  nullable,
  percent,
  rate,
  required,
  withDefault,
  type RecordFrom,
} from './fields';

export const BASIS_LABELS = { total: 'Total', profit: 'Profit' };
export const METHOD_LABELS = { cash: 'Cash', card: 'Card', check: 'Check', other: 'Other' };
export const EVERY_LABELS = {
  week: 'Every week',
  two_weeks: 'Every two weeks',
  half_month: 'Twice a month',
  month: 'Every month',
};

export type CommissionBasis = keyof typeof BASIS_LABELS;
export type PaymentMethod = keyof typeof METHOD_LABELS;

export const COMMISSION_BASES = keysOf(BASIS_LABELS);
export const PAYMENT_METHODS = keysOf(METHOD_LABELS);

export const FEE_FIELDS = fromKeys(PAYMENT_METHODS, (method) => percent(`${METHOD_LABELS[method]} fee`));

export const COPIED_TERM_FIELDS = {
  /** The percent of sales tax that is included in a job's total. */
  taxRate: percent('Sales tax rate', 3),
  feeRates: group('Fees', FEE_FIELDS),
  keepsCash: flag('Keeps cash'),
  materialsReimbursed: flag('Parts are paid back'),
};

export const PAY_SCHEDULE_FIELDS = {
  every: required(choice('Pay period', EVERY_LABELS)),
  startDate: required(day('First day of a period')),
  daysUntilPaid: count('Days until payday', LIMITS.daysUntilPaid),
};

export const PAY_TERM_FIELDS = {
  defaultRate: withDefault(rate('Default rate'), 10),
  defaultBasis: choice('Default basis', BASIS_LABELS),
  ...COPIED_TERM_FIELDS,
  suppliesParts: flag('Supplies parts'),
  /** Null is weeks from Monday, with no known payday. */
  paySchedule: nullable(group('Pay schedule', PAY_SCHEDULE_FIELDS)),
};

export type PayTerms = RecordFrom<typeof PAY_TERM_FIELDS>;
export type PaySchedule = RecordFrom<typeof PAY_SCHEDULE_FIELDS>;
