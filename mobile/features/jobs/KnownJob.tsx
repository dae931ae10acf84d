import { companyName } from '@tracker/core/records/company';
import { jobDate, STATUS_LABELS, ticketText, type Job } from '@tracker/core/records/job';
import { findByTicket } from '@tracker/core/reports/tickets';
import { formatDay } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import { currentLedger } from '@/store/actions';

import type { JobFieldProps } from './job-form';

interface KnownJobProps {
  job: Job;
  isBanner?: boolean;
  onUpdate?(): void;
}

export function KnownJobNotice({ job, isBanner, onUpdate }: KnownJobProps): ReactNode {
  const ledger = currentLedger();
  const company = ledger.companies.size > 0 && companyName(ledger, job.companyId);
  const spokenLabel = company ? `Update the job for ${company}` : 'Update that job';
  return (
    <Notice
      signal="waiting"
      isBanner={isBanner}
      message={`Job ${ticketText(job.ticket)} is already saved.`}
      detail={[job.client, company, formatDay(jobDate(job)), STATUS_LABELS[job.status]]
        .filter(Boolean)
        .join(' · ')}
      action={onUpdate && { label: 'Update it', spokenLabel, onPress: onUpdate }}
    />
  );
}

/** Appears when a new job's number is one that a saved job has. */
export function KnownTicket({
  form,
  newId,
  onUpdate,
}: JobFieldProps & { newId: string; onUpdate(known: Job): void }): ReactNode {
  const [ticket, companyId] = useWatch({ control: form.control, name: ['ticket', 'companyId'] });
  const job =
    findByTicket(currentLedger(), ticket, companyId || null) ?? findByTicket(currentLedger(), ticket);
  return job && job.id !== newId && <KnownJobNotice job={job} isBanner onUpdate={() => onUpdate(job)} />;
}
