import type { Ledger } from '../src/ledger/ledger';
import { ADJUSTMENT_KINDS } from '../src/records/adjustment';
import { ENTRY_KINDS } from '../src/records/entry';
import { JOB_STATUSES } from '../src/records/job';
import {
  COMMISSION_BASES,
  EVERY_LABELS,
  PAYMENT_METHODS,
  type PaymentMethod,
  type PayTerms,
} from '../src/records/pay-terms';
import { pendingOf } from '../src/reports/balances';
import type { BodyOf, Command } from '../src/rules/commands';
import { paydayBody } from '../src/rules/payday';
import { shiftDay, type Day } from '../src/values/days';
import { keysOf } from '../src/values/objects';
import { feesOf } from './fortnight';
import { recordsOf } from './ledgers';
import type { Random } from './random';

/** A well-formed command about the ledger's records. The rules may still refuse it. */
export function randomCommand(random: Random, ledger: Ledger, today: Day): Command {
  const { companies, jobTypes, jobs, entries, adjustments, payouts } = recordsOf(ledger);
  const idIn = (records: { id: string }[]): string =>
    records.length ? random.pick(records).id : random.uuid();
  const day = (): Day => shiftDay(today, -random.between(0, 70));
  const cents = (): number => random.pick([0, 1, random.between(1, 90_000), 1_000_000_000]);
  const rate = (): number => random.between(0, 10_000) / 100;
  const word = (): string => `${random.pick(['Fuel', 'fuel', 'Tip', 'Peña'])} ${random.between(1, 4)}`;
  // Seldom the same twice, so that a lost one can't pass for another.
  const note = (): string => `Note ${random.between(1, 1e6)}`;
  const method = (): PaymentMethod => random.pick(PAYMENT_METHODS);
  const companyId = companies.length && random.chance(0.4) ? idIn(companies) : null;
  const terms = (): Partial<PayTerms> =>
    random.pick<Partial<PayTerms>>([
      { keepsCash: true, materialsReimbursed: random.chance(0.5) },
      { taxRate: random.between(0, 15_000) / 1_000, feeRates: feesOf({ card: rate() }) },
      { paySchedule: { every: random.pick(keysOf(EVERY_LABELS)), startDate: day(), daysUntilPaid: 3 } },
    ]);
  const jobEdit = (): BodyOf<'job.update'> =>
    random.pick<BodyOf<'job.update'>>([
      { status: random.pick(JOB_STATUSES) },
      { status: 'completed', completedDate: day() },
      { total: cents(), otherCost: cents() },
      { address: note(), notes: note() },
      { materialCost: cents() },
      random.pick<BodyOf<'job.update'>>([
        { companyId },
        { paymentMethod: method(), tip: cents(), keepsCash: true },
        { otherPayments: [{ method: method(), amount: 1 }], companyParts: cents() },
        { flatPay: cents(), share: rate() },
      ]),
      { commissionRate: rate(), commissionBasis: random.pick(COMMISSION_BASES) },
      { jobTypeId: jobTypes.length ? idIn(jobTypes) : null },
      { notes: note(), scheduledDate: day() },
    ]);
  const payable = jobs.filter((job) =>
    random.chance(job.payoutStatus === 'pending' && job.companyId === companyId ? 0.7 : 0.03),
  );
  const jobIds = payable.length ? payable.map((job) => job.id) : [idIn(jobs)];
  const id = random.uuid();
  const entry = { date: day(), kind: random.pick(ENTRY_KINDS), category: word(), amount: cents() };
  const done = {
    client: word(),
    total: cents(),
    materialCost: cents(),
    status: 'completed',
    companyId,
    paymentMethod: method(),
  } as const;
  const adjustment = {
    kind: random.pick(ADJUSTMENT_KINDS),
    amount: cents(),
    date: day(),
    note: note(),
    companyId,
  };
  const payday = {
    companyId,
    items: pendingOf(ledger, companyId).filter(() => random.chance(0.7)),
    carried: 0,
    received: cents(),
    acceptAs: random.chance(0.3) ? 'Tax withheld' : undefined,
  };

  return random.pick<Command>([
    { type: 'job.create', id, body: { client: word(), total: cents(), ...jobEdit() } },
    { type: 'job.create', id, body: done },
    { type: 'job.create', id, body: { ...done, completedDate: day() } },
    { type: 'job.update', id: idIn(jobs), body: jobEdit() },
    { type: 'job.update', id: idIn(jobs), body: jobEdit() },
    { type: 'job.delete', id: idIn(jobs), body: {} },
    { type: 'job.revertPayout', id: idIn(jobs.filter((job) => job.payoutId)), body: {} },
    { type: 'payout.create', id, body: { jobIds, paidDate: day() } },
    { type: 'payout.create', id, body: { jobIds, paidDate: today, note: note() } },
    random.pick<Command>([
      { type: 'payout.update', id: idIn(payouts), body: { paidDate: day(), note: note() } },
      { type: 'payout.delete', id: idIn(payouts), body: {} },
    ]),
    { type: 'payout.create', id, body: { ...paydayBody(payday), paidDate: today } },
    random.pick<Command>([
      { type: 'adjustment.create', id, body: adjustment },
      { type: 'adjustment.create', id, body: { ...adjustment, jobId: idIn(jobs) } },
      {
        type: 'adjustment.update',
        id: idIn(adjustments),
        body: random.pick([{ amount: cents() }, { note: note() }]),
      },
      { type: 'adjustment.delete', id: idIn(adjustments), body: {} },
    ]),
    random.pick<Command>([
      { type: 'company.create', id, body: { name: word(), ...terms() } },
      { type: 'company.create', id, body: { name: 'Acme', defaultRate: rate() } },
      {
        type: 'company.update',
        id: idIn(companies),
        body: random.pick<BodyOf<'company.update'>>([{ name: 'Acme' }, terms()]),
      },
      { type: 'company.delete', id: idIn(companies), body: {} },
      { type: 'profile.update', id: ledger.profile.uid, body: terms() },
      { type: 'payout.update', id: idIn(payouts), body: { received: 0 - cents() } },
    ]),
    {
      type: 'entry.create',
      id,
      body: { ...entry, isRefund: entry.kind === 'income' && entry.amount % 3 === 0 },
    },
    random.pick<Command>([
      { type: 'entry.update', id: idIn(entries), body: { amount: cents(), date: day(), note: note() } },
      { type: 'entry.delete', id: idIn(entries), body: {} },
    ]),
    random.pick<Command>([
      { type: 'jobType.create', id, body: { name: word(), commissionRate: rate() } },
      { type: 'jobType.create', id, body: { name: word() } },
      { type: 'jobType.update', id: idIn(jobTypes), body: { name: word() } },
      { type: 'jobType.delete', id: idIn(jobTypes), body: {} },
      { type: 'profile.update', id: ledger.profile.uid, body: { defaultRate: rate() } },
      {
        type: 'profile.update',
        id: ledger.profile.uid,
        body: { hiddenTabs: [random.pick(['jobs', 'tracker', 'payouts'] as const)] },
      },
      { type: 'jobType.update', id: idIn(jobTypes), body: { commissionRate: rate() } },
    ]),
  ]);
}
