import { isOpen, type Job } from '@tracker/core/records/job';
import { memo, type ReactNode } from 'react';

import { reportFailure } from '@/components/errors';
import { RowMenuButton } from '@/components/RowCard';
import { SwipeRow } from '@/components/SwipeRow';

import { deleteJob } from './job-actions';
import { JobCard } from './JobCard';

interface JobRowProps {
  onMenu(job: Job): void;
  job: Job;
  onComplete(job: Job): void;
}

/** A job in the list. Whatever a swipe does, its menu does too. */
export const JobRow = memo(function JobRow({ job, onMenu, onComplete }: JobRowProps): ReactNode {
  return (
    <SwipeRow
      onDelete={() => reportFailure(deleteJob(job))}
      onComplete={isOpen(job) ? () => onComplete(job) : undefined}
    >
      <JobCard
        job={job}
        trailing={<RowMenuButton label={`Actions for ${job.client}`} onPress={() => onMenu(job)} />}
      />
    </SwipeRow>
  );
});
