/** What a statement says, whether it is printed or sent as text. */
import type { Ledger } from '../ledger/ledger';
import { ADJUSTMENT_KINDS, ADJUSTMENT_LABELS, type Adjustment } from '../records/adjustment';
import { companyName, type CompanyId } from '../records/company';
import type { Job } from '../records/job';
import { receivedOf, type Payout } from '../records/payout';
import type { Profile } from '../records/profile';
import { balanceOf, carriedBefore, owingIn, pendingOf } from '../reports/balances';
import { findPayables, linkedJobName } from '../reports/payout-figures';
import { PAY_LINE_LABELS, payLines } from '../rules/pay-lines';
import { dueSum, isJob, type Payable } from '../rules/payouts';
import { formatDay, type Day } from '../values/days';
import { sumOf } from '../values/lists';
import type { Cents, MoneyFormat } from '../values/money';
import { counted } from '../values/text';

export interface SumLine {
  label: string;
  amount: Cents;
}

/** Of one company, so that it shows no other's customers. */
export interface Statement {
  profile: Profile;
  company: string;
  jobs: readonly Job[];
  adjustments: readonly (Adjustment & { jobName: string })[];
  /** From earlier payouts. */
  carried: Cents;
  /** Absent on a statement of what is still owed. */
  payout?: Payout;
  /** What is pending besides, on a statement of a selection. */
  leftOut: readonly Payable[];
  today: Day;
}

function statementOf(ledger: Ledger, companyId: CompanyId, items: readonly Payable[], today: Day): Statement {
  const { profile } = ledger;
  return {
    profile,
    company:
      companyId === null
        ? (profile.companyName ?? profile.businessName ?? '')
        : companyName(ledger, companyId),
    jobs: items.filter(isJob),
    adjustments: items.flatMap((item) =>
      isJob(item) ? [] : { ...item, jobName: linkedJobName(ledger, item) },
    ),
    carried: balanceOf(companyId, owingIn(ledger)).carried,
    leftOut: [],
    today,
  };
}

/** Of the selected items, or with none of all that are pending. */
export function owedStatement(
  ledger: Ledger,
  companyId: CompanyId,
  today: Day,
  selected: readonly Payable[] = [],
): Statement {
  const pending = pendingOf(ledger, companyId);
  const chosen = new Set(selected.length > 0 ? selected : pending);
  return {
    ...statementOf(
      ledger,
      companyId,
      pending.filter((item) => chosen.has(item)),
      today,
    ),
    leftOut: pending.filter((item) => !chosen.has(item)),
  };
}

export function payoutStatement(ledger: Ledger, payout: Payout, today: Day): Statement {
  return {
    ...statementOf(ledger, payout.companyId, findPayables(ledger, payout), today),
    payout,
    carried: carriedBefore(ledger, payout),
  };
}

export function statementHeading({ payout }: Statement): string {
  return payout ? 'Payout statement' : 'Commission owed';
}

export function statementTitle(statement: Statement): string {
  return `${statementHeading(statement)} ${statement.payout?.paidDate ?? statement.today}`;
}

/** Its date, and what else the reader must know to trust it. */
export function statementNotes({ payout, leftOut, today }: Statement, money: MoneyFormat): string[] {
  const selection = `A selection. It leaves out ${counted(leftOut.length, 'other pending item')}, with ${money.format(dueSum(leftOut))} due.`;
  return [
    payout ? `Paid on ${formatDay(payout.paidDate)}` : `As of ${formatDay(today)}`,
    payout?.note ?? '',
    leftOut.length > 0 ? selection : '',
  ].filter(Boolean);
}

/** The signed parts of what is expected. */
export function partLines({ jobs, adjustments, carried }: Statement): SumLine[] {
  const lines = jobs.map(payLines);
  return [
    ...(['commission', 'tip', 'reimbursement', 'cashKept'] as const).map((name) => ({
      label: PAY_LINE_LABELS[name],
      amount: sumOf(lines, (one) => one[name]),
    })),
    ...ADJUSTMENT_KINDS.map((kind) => ({
      label: ADJUSTMENT_LABELS[kind],
      amount: dueSum(adjustments.filter((one) => one.kind === kind)),
    })),
    { label: 'Carried forward', amount: carried },
  ].filter(({ amount }, index) => index === 0 || amount !== 0);
}

/** What the parts come to, and where that leaves things. */
export function closingLines(statement: Statement): SumLine[] {
  const { payout } = statement;
  const expected = sumOf(partLines(statement), ({ amount }) => amount);
  const rest = expected - (payout ? receivedOf(payout) : 0);
  const owed = { label: rest < 0 ? 'Owed to the company' : 'Still owed', amount: Math.abs(rest) };
  if (!payout) return [owed];
  const received = receivedOf(payout);
  return [
    { label: 'Expected', amount: expected },
    { label: received < 0 ? 'Paid to the company' : 'Received', amount: Math.abs(received) },
    owed,
  ];
}
