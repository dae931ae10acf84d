import { isOpen, type Job } from '@tracker/core/records/job';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { RowMenuButton } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import { SwipeRow } from '@/components/SwipeRow';

import { NEW, useStack } from '../routes';
import { completeJob, deleteJob } from './job-actions';
import { JobCard } from './JobCard';

/** A job in the list. Whatever a swipe does, its menu does too. */
export const JobRow = memo(function JobRow({ job, onMenu }: { job: Job; onMenu(job: Job): void }): ReactNode {
  const money = useMoney();
  return (
    <SwipeRow
      onDelete={() => reportFailure(deleteJob(job))}
      onComplete={isOpen(job) ? () => reportFailure(completeJob(job, money)) : undefined}
    >
      <JobCard
        job={job}
        trailing={<RowMenuButton label={`Actions for ${job.client}`} onPress={() => onMenu(job)} />}
      />
    </SwipeRow>
  );
});

export function JobMenu({ job, onClose }: { job: Job; onClose(): void }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const choose = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title={job.client} onClose={onClose}>
      {isOpen(job) && (
        <Button
          label="Mark completed"
          icon="checkmark"
          onPress={choose(() => reportFailure(completeJob(job, money)))}
        />
      )}
      <Button
        label="Copy to new job"
        icon="copy-outline"
        kind="outline"
        onPress={choose(() => navigation.navigate('jobEditor', { id: NEW, copyOf: job.id }))}
      />
      <Button
        label="Delete job"
        icon="trash-outline"
        kind="dangerOutline"
        onPress={choose(() => reportFailure(deleteJob(job)))}
      />
    </Sheet>
  );
}
