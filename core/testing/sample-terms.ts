import type { CompanyId } from '../src/records/company';
import type { Command } from '../src/rules/commands';
import { weekRange } from '../src/values/days';
import { groupBy } from '../src/values/lists';
import { editProfile } from './commands';
import { feesOf } from './fortnight';
import { ledgerAfter, type TimedCommand } from './ledgers';
import { Random } from './random';

const COMPANIES = ['Metro Auto Keys', 'Bayside Realty'];

/**
 * The same work on real terms: tax, card fees, cash kept, tips, job numbers, further companies,
 * adjustments, and a last payday that was short.
 */
export function withPayTerms(
  history: readonly TimedCommand[],
  seed: number,
  otherCompanies: number = 1,
): TimedCommand[] {
  const random = new Random(seed + 1);
  const actedAt = history[0]?.actedAt ?? '';
  const paySchedule = {
    every: 'week',
    startDate: weekRange(actedAt.slice(0, 10)).from,
    daysUntilPaid: 5,
  } as const;
  const companies = COMPANIES.slice(0, otherCompanies).map((name): Command => ({
    type: 'company.create',
    id: random.uuid(),
    body: { name, defaultRate: 40 },
  }));
  const terms = editProfile({
    taxRate: 8.25,
    feeRates: feesOf({ card: 3 }),
    keepsCash: true,
    materialsReimbursed: true,
    paySchedule,
  });
  const companyOfJob = new Map<string, CompanyId>();
  const lastPayout = history.filter(({ command }) => command.type === 'payout.create').at(-1)?.command;

  function enriched(command: Command): Command[] {
    if (command.type === 'job.create') {
      const companyId = random.chance(0.12) ? random.pick(companies).id : null;
      companyOfJob.set(command.id, companyId);
      const contact = {
        ticket: String(41_000 + companyOfJob.size),
        phone: `(470) 555-01${random.between(10, 99)}`,
      };
      const paid = {
        paymentMethod: random.pick(['card', 'card', 'card', 'card', 'check', 'check', 'cash'] as const),
        tip: random.pick([0, 0, 0, 0, 1_000, 2_000]),
      };
      const rest =
        command.body.status === 'completed' ? paid : { scheduledTime: `${random.between(10, 17)}:30` };
      return [{ ...command, body: { ...command.body, companyId, ...contact, ...rest } }];
    }
    if (command.type !== 'payout.create') return [command];
    const spiff: Command = {
      type: 'adjustment.create',
      id: random.uuid(),
      body: { kind: 'extra', label: 'Spiff', amount: 2_500 },
    };
    const payouts = [...groupBy(command.body.jobIds ?? [], (id) => companyOfJob.get(id))].map(
      ([companyId, jobIds]): Command => ({
        ...command,
        id: companyId ? random.uuid() : command.id,
        body: { ...command.body, jobIds, adjustmentIds: companyId ? [] : [spiff.id] },
      }),
    );
    return [...(payouts.some(({ id }) => id === command.id) ? [spiff] : []), ...payouts];
  }

  const result = [
    ...[terms, ...companies].map((command) => ({ command, actedAt })),
    ...history.flatMap((step) => enriched(step.command).map((command) => ({ ...step, command }))),
  ];
  const short = ledgerAfter(result).payouts.get(lastPayout?.id ?? '');
  return short
    ? [
        ...result,
        {
          actedAt,
          command: { type: 'payout.update', id: short.id, body: { received: short.expected - 6_137 } },
        },
      ]
    : result;
}
