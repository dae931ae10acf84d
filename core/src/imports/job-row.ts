/** What one row says of a job. Import and the comparison both read it this way. */
import { defaultsOf, withInput } from '../records/fields';
import { JOB_FIELDS, type Job } from '../records/job';
import { FEE_FIELDS } from '../records/pay-terms';
import type { BodyOf } from '../rules/commands';
import { payOf, type Payment } from '../rules/pay';
import { formatDay, yearOf, type Day } from '../values/days';
import { LIMITS } from '../values/limits';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { patched } from '../values/objects';
import { unreadable, wordIn, type RowValues } from './rows';
import { BASIS_WORDS, METHOD_WORDS, STATUS_WORDS } from './words';

export type JobEdit = BodyOf<'job.update'>;

export const UNNAMED = 'Unnamed';
const NO_FEES = defaultsOf(FEE_FIELDS);

/** Largest first. */
function paymentsIn(values: RowValues): Payment[] {
  return (['cash', 'card', 'check'] as const)
    .map((method) => ({ method, amount: values[method] ?? 0 }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
}

/** The row with its total and commission as we count them: without the tip. */
export function withoutTip(values: RowValues, includesTip: boolean): RowValues {
  const total = values.total ?? (sumOf(paymentsIn(values), ({ amount }) => amount) || undefined);
  const less = (amount?: Cents): Cents | undefined =>
    amount && amount - (includesTip ? (values.tip ?? 0) : 0);
  return { ...values, total: less(total), commission: less(values.commission) };
}

/** Only the figures that the row gives. */
export function figuresIn(values: RowValues): JobEdit {
  const { total, materialCost, otherCost, companyParts, tax, tip } = values;
  const payments = paymentsIn(values);
  const isPartly = payments.length > 0 && sumOf(payments, ({ amount }) => amount) < (total ?? 0);
  const otherPayments = payments.slice(isPartly ? 0 : 1);
  return patched<JobEdit>(
    {},
    {
      ...{ total, materialCost, otherCost, companyParts, tax, tip },
      commissionRate: values.rate,
      commissionBasis: wordIn(values, 'basis', BASIS_WORDS),
      paymentMethod: isPartly ? null : (payments[0]?.method ?? wordIn(values, 'method', METHOD_WORDS)),
      otherPayments: payments.length > 0 ? otherPayments : undefined,
    },
  );
}

export function jobIn(values: RowValues, today: Day): BodyOf<'job.create'> {
  const { client, address, ticket, phone, notes } = values;
  const date = values.date ?? values.scheduledDate;
  if (!date) throw unreadable('It has no date');
  if (!values.status && yearOf(date) > yearOf(today) + 1)
    throw unreadable(`${formatDay(date)} is years ahead. Check the year`);
  const status = wordIn(values, 'status', STATUS_WORDS) ?? (date > today ? 'scheduled' : 'completed');
  return patched<BodyOf<'job.create'>>(
    { client: client ?? address?.slice(0, LIMITS.client) ?? ticket ?? UNNAMED, ...figuresIn(values) },
    {
      address,
      ticket,
      phone,
      notes,
      status,
      scheduledDate: values.scheduledDate ?? date,
      completedDate: status === 'completed' ? date : undefined,
    },
  );
}

/** Today's terms may not be those under which old work was paid. */
export function paidTerms(values: RowValues, { paymentMethod }: JobEdit): JobEdit {
  return {
    taxRate: 0,
    feeRates: NO_FEES,
    ...(!values.cash && { keepsCash: false }),
    ...(!!values.tip && !paymentMethod && { tipMethod: 'other' }),
  };
}

/** The edit of `job`, with what it takes for the fee and the commission to be the row's, to the cent. */
export function withRowPay<Edit extends JobEdit>(job: Job, edit: Edit, { fee, commission }: RowValues): Edit {
  let result = edit;
  const edited = (): Job => withInput(job, result, JOB_FIELDS);
  // Some programs write a fee as a negative amount.
  if (fee !== undefined && payOf(edited()).feeAmount !== Math.abs(fee))
    result = { ...result, feeRates: NO_FEES, otherCost: (edit.otherCost ?? 0) + Math.abs(fee) };
  return commission === undefined || payOf(edited()).commissionAmount === commission
    ? result
    : { ...result, flatPay: commission };
}
