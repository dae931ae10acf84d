import { jobDate, type Job } from '@tracker/core/records/job';
import { checkPay } from '@tracker/core/reports/pay-check';
import { describeDay, type Day } from '@tracker/core/values/days';
import type { Cents } from '@tracker/core/values/money';
import { counted } from '@tracker/core/values/text';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { ValueRows } from '@/components/ValueRows';

interface PayCheckResultProps {
  selected: readonly Job[];
  pending: readonly Job[];
  received: Cents;
  today: Day;
  onAdjust(jobs: readonly Job[]): void;
}

function verdict(isShort: boolean, found: number, hasMore: boolean): string {
  const change = isShort ? 'Leaving out up to three jobs' : 'Adding up to three pending jobs';
  if (found === 0)
    return `${change} doesn't explain it. The payout will record the sum of the selected jobs.`;
  if (found === 1) return 'This explains it to the cent:';
  return `${hasMore ? `More than ${found}` : found} sets of jobs would explain it. Choose the right one, or ask the office.`;
}

/** Says why the pay may differ from the selection. The selection changes only when the user says so. */
export const PayCheckResult = memo(function PayCheckResult(props: PayCheckResultProps): ReactNode {
  const { selected, pending, received, today, onAdjust } = props;
  const money = useMoney();
  const selectedIds = new Set(selected.map(({ id }) => id));
  const others = pending.filter(({ id }) => !selectedIds.has(id));
  const { difference, explanations, hasMore } = checkPay(selected, others, received);
  if (difference === 0) return <Notice signal="good" message="Your pay matches the selection to the cent." />;

  const isShort = difference < 0;
  const verb = isShort ? 'Leave out' : 'Add';
  return (
    <>
      <Notice
        signal="waiting"
        message={`Your pay is ${money.format(Math.abs(difference))} ${isShort ? 'short of' : 'more than'} the selection.`}
        detail={verdict(isShort, explanations.length, hasMore)}
      />
      {explanations.map((jobs) => (
        <Card key={jobs.map(({ id }) => id).join()}>
          <ValueRows
            rows={jobs.map((job) => ({
              label: `${job.client} · ${describeDay(jobDate(job), today)}`,
              value: money.format(job.commissionAmount),
            }))}
          />
          <Button
            label={`${verb} ${jobs.length === 1 ? 'this job' : `these ${counted(jobs.length, 'job')}`}`}
            spokenLabel={`${verb} ${jobs.map(({ client }) => client).join(', ')}`}
            kind="outline"
            small
            onPress={() =>
              onAdjust(isShort ? selected.filter((job) => !jobs.includes(job)) : [...selected, ...jobs])
            }
          />
        </Card>
      ))}
    </>
  );
});
