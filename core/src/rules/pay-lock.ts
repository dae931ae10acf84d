import type { Field } from '../records/fields';
import { JOB_FIELDS, type Job } from '../records/job';
import { PAYMENT_METHODS } from '../records/pay-terms';
import { LIMITS } from '../values/limits';
import { fromKeys, keysOf } from '../values/objects';
import { isSamePay, PAY_INPUTS, payOf } from './pay';

/** Values far enough from any usual one to move the pay, if the field bears on it at all. */
function otherValues(job: Job, name: (typeof PAY_INPUTS)[number]): unknown[] {
  const field: Field = JOB_FIELDS[name];
  if (name === 'feeRates') return [0, 100].map((percentage) => fromKeys(PAYMENT_METHODS, () => percentage));
  if (name === 'otherPayments') return PAYMENT_METHODS.map((method) => [{ method, amount: job.total }]);
  if (field.kind === 'choice') return keysOf(field.labels);
  if (field.kind === 'flag') return [true, false];
  return [0, field.kind === 'cents' ? LIMITS.amount : LIMITS.rate];
}

/** The fields through which an edit could change what a paid job paid. */
export function lockedFields(job: Job): (keyof Job)[] {
  if (job.payoutStatus !== 'paid') return [];
  const bearsOnPay = (name: (typeof PAY_INPUTS)[number]): boolean =>
    otherValues(job, name).some((value) => !isSamePay(job, payOf({ ...job, [name]: value })));
  return ['status', 'companyId', ...PAY_INPUTS.filter(bearsOnPay)];
}
