import { jobDate, STATUS_LABELS, ticketText, type Job } from '@tracker/core/records/job';
import { findByTicket } from '@tracker/core/reports/tickets';
import { formatDay } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import { currentLedger } from '@/store/actions';

import type { JobFieldProps } from './job-form';

export function KnownJobNotice({ job, onUpdate }: { job: Job; onUpdate?(): void }): ReactNode {
  return (
    <Notice
      signal="waiting"
      isBanner={onUpdate !== undefined}
      message={`Job ${ticketText(job.ticket)} is already saved.`}
      detail={[job.client, formatDay(jobDate(job)), STATUS_LABELS[job.status]].join(' · ')}
      action={onUpdate && { label: 'Update it', spokenLabel: 'Update that job', onPress: onUpdate }}
    />
  );
}

/** Appears when a new job's number is one that a saved job has. */
export function KnownTicket({
  form,
  newId,
  onUpdate,
}: JobFieldProps & { newId: string; onUpdate(known: Job): void }): ReactNode {
  const job = findByTicket(currentLedger(), useWatch({ control: form.control, name: 'ticket' }));
  return job && job.id !== newId && <KnownJobNotice job={job} onUpdate={() => onUpdate(job)} />;
}
