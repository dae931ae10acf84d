import type { Ledger } from '../ledger/ledger';
import { monthOf, monthRange, shiftDay, type Day } from '../values/days';
import type { Cents } from '../values/money';
import { daysIn } from '../values/periods';
import { payPeriodOf } from './pay-periods';

/** How far a month's commission is ahead of an even pace to the goal. Today counts only once it is over. */
export function aheadOfPace(earned: Cents, goal: Cents, today: Day): Cents {
  const days = daysIn(monthRange(monthOf(today)));
  return earned - Math.round((goal * days.indexOf(today)) / days.length);
}

/** The first from today on, of any company that has a schedule. */
export function nextPayday({ profile, companies }: Ledger, today: Day): Day | undefined {
  return [profile, ...companies.values().filter(({ archived }) => !archived)]
    .flatMap(
      ({ paySchedule }) =>
        (paySchedule && payPeriodOf(paySchedule, shiftDay(today, -paySchedule.daysUntilPaid)).payday) ?? [],
    )
    .sort()[0];
}
