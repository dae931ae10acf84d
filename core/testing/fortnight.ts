/** Two weeks on 35% of profit, with 8.25% tax, a 4% card fee, cash kept and own parts paid back. */
import type { Job } from '../src/records/job';
import { addAdjustment, addCompletedJob, editProfile } from './commands';

export function feesOf(rates: Partial<Job['feeRates']>): Job['feeRates'] {
  return { cash: 0, card: 0, check: 0, other: 0, ...rates };
}

export const FORTNIGHT_TERMS = editProfile({
  defaultRate: 35,
  defaultBasis: 'profit',
  taxRate: 8.25,
  feeRates: feesOf({ card: 4 }),
  keepsCash: true,
  materialsReimbursed: true,
  suppliesParts: true,
});

export const FORTNIGHT_JOBS = [
  addCompletedJob(1, { total: 54_125, paymentMethod: 'card', companyParts: 12_000 }),
  addCompletedJob(2, { total: 21_650, paymentMethod: 'cash', materialCost: 4_000 }),
  addCompletedJob(3, {
    total: 86_600,
    paymentMethod: 'card',
    otherPayments: [{ method: 'cash', amount: 10_000 }],
    tip: 3_000,
    materialCost: 12_000,
  }),
  addCompletedJob(4, { total: 129_900, paymentMethod: 'check', companyParts: 40_000, share: 50 }),
];

export const FORTNIGHT = [
  FORTNIGHT_TERMS,
  ...FORTNIGHT_JOBS,
  addAdjustment(11, { kind: 'extra', amount: 2_500, label: 'Trip fee' }),
  addAdjustment(12, { kind: 'extra', amount: 5_000, label: 'Spiff' }),
  addAdjustment(13, { kind: 'deduction', amount: 8_400, label: 'Chargeback' }),
  addAdjustment(14, { kind: 'advance', amount: 30_000 }),
];
