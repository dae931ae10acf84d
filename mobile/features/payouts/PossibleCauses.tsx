import type { Job } from '@tracker/core/records/job';
import { isPending } from '@tracker/core/reports/balances';
import { possibleCauses, type EqualJobs } from '@tracker/core/reports/pay-check';
import { dueSum, isJob, type Payable } from '@tracker/core/rules/payouts';
import type { Day } from '@tracker/core/values/days';
import type { Cents } from '@tracker/core/values/money';
import { counted, formatCount } from '@tracker/core/values/text';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useMoney } from '@/components/money-context';
import { ValueRows } from '@/components/ValueRows';

import { detailOfPayable } from './payout-rows';
import type { Selection } from './use-selection';

interface PossibleCausesProps {
  candidates: readonly Payable[];
  selection: Selection;
  difference: Cents;
  today: Day;
  /** Equal jobs are for the user to tell apart. */
  onChoose(jobs: readonly Job[]): void;
}

/** Jobs that may be why the pay differs. The selection changes only when the user says so. */
export const PossibleCauses = memo(function PossibleCauses({
  candidates,
  selection,
  difference,
  today,
  onChoose,
}: PossibleCausesProps): ReactNode {
  const money = useMoney();
  const others = candidates.filter((item) => !selection.has(item) && isPending(item));
  const nameOf = ({ jobs, count }: EqualJobs): string =>
    count < jobs.length
      ? `Any ${count} of these ${formatCount(jobs.length)} equal jobs`
      : jobs.map((job) => `${job.client} · ${detailOfPayable(job, today)}`).join('\n');

  return possibleCauses(selection.items.filter(isJob), others.filter(isJob), difference).map((cause) => {
    const jobs = cause.flatMap((equal) => equal.jobs);
    const verb = cause.every((equal) => equal.isSelected)
      ? 'Leave out'
      : cause.some((equal) => equal.isSelected)
        ? 'Swap'
        : 'Add';
    return (
      <Card
        key={jobs.map(({ id }) => id).join()}
        title="One possibility"
        description="This would account for it, though it may be chance."
      >
        <ValueRows
          rows={cause.map((equal) => ({
            label: nameOf(equal),
            value: money.format(dueSum(equal.jobs.slice(0, equal.count))),
          }))}
        />
        {cause.some((equal) => equal.count < equal.jobs.length) ? (
          <Button label="Choose which" kind="outline" small onPress={() => onChoose(jobs)} />
        ) : (
          <Button
            label={`${verb} ${jobs.length === 1 ? 'this job' : `these ${counted(jobs.length, 'job')}`}`}
            spokenLabel={`${verb} ${jobs.map(({ client }) => client).join(', ')}`}
            kind="outline"
            small
            onPress={() => cause.forEach((equal) => selection.toggle(equal.jobs))}
          />
        )}
      </Card>
    );
  });
});
