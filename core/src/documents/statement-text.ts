import { adjustmentName } from '../records/adjustment';
import { jobName } from '../records/job';
import { payableDate } from '../reports/balances';
import { dueOf, dueSum, isJob } from '../rules/payouts';
import { formatDay } from '../values/days';
import type { MoneyFormat } from '../values/money';
import { formatCount } from '../values/text';
import {
  closingLines,
  partLines,
  statementHeading,
  statementNotes,
  type Statement,
  type SumLine,
} from './statement';

const MOST_ITEMS = 40;

/** Short enough for a message. */
export function statementText(statement: Statement, money: MoneyFormat): string {
  const { profile, company, jobs, adjustments } = statement;
  const items = [...jobs, ...adjustments];
  const rest = items.slice(MOST_ITEMS);
  const line = ({ label, amount }: SumLine): string => `${label}: ${money.format(amount)}`;
  const nameOf = (item: (typeof items)[number]): string =>
    isJob(item) ? jobName(item) : [adjustmentName(item), item.jobName].filter(Boolean).join(', ');
  const paragraphs = [
    [
      [statementHeading(statement), profile.name, company].filter(Boolean).join(' · '),
      ...statementNotes(statement, money),
    ],
    [
      ...items
        .slice(0, MOST_ITEMS)
        .map((item) =>
          line({ label: `${formatDay(payableDate(item), 'MMM d')} ${nameOf(item)}`, amount: dueOf(item) }),
        ),
      ...(rest.length > 0 ? [line({ label: `${formatCount(rest.length)} more`, amount: dueSum(rest) })] : []),
    ],
    [...partLines(statement), ...closingLines(statement)].map(line),
  ];
  return paragraphs
    .map((lines) => lines.join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
