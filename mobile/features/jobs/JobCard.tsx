import { companyName } from '@tracker/core/records/company';
import { PAYOUT_LABELS, STATUS_LABELS, type Job, type JobStatus } from '@tracker/core/records/job';
import { jobTypeName } from '@tracker/core/records/job-type';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { useMoney } from '@/components/money-context';
import { RowCard } from '@/components/RowCard';
import { useIsUnsynced, useWhileFocused } from '@/store/hooks';
import type { Signal } from '@/styles/tokens';

import { useStack } from '../routes';

const STATUS_SIGNALS: Record<JobStatus, Signal> = {
  scheduled: 'brand',
  in_progress: 'waiting',
  completed: 'good',
  cancelled: 'quiet',
};

export function JobCard({ job, trailing }: { job: Job; trailing?: ReactNode }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const typeName = useWhileFocused((state) => jobTypeName(state.ledger.jobTypes, job.jobTypeId));
  const company = useWhileFocused(({ ledger }) =>
    ledger.companies.size > 0 ? companyName(ledger, job.companyId) : undefined,
  );
  const status = STATUS_LABELS[job.status];
  const payout = job.payoutStatus === 'none' ? undefined : PAYOUT_LABELS[job.payoutStatus];
  const total = money.format(job.total);
  const commission = money.format(job.commissionAmount);
  return (
    <RowCard
      stripe={STATUS_SIGNALS[job.status]}
      title={job.client}
      amount={commission}
      amountTone={job.status === 'cancelled' ? 'quiet' : 'brand'}
      isStruck={job.status === 'cancelled'}
      detail={job.address ? `${typeName} · ${job.address}` : typeName}
      aside={`of ${total}`}
      badges={
        <>
          <Badge label={status} signal={STATUS_SIGNALS[job.status]} />
          {payout && <Badge label={payout} signal={job.payoutStatus === 'paid' ? 'brand' : 'waiting'} />}
          {company && <Badge label={company} signal="quiet" />}
        </>
      }
      isUnsynced={useIsUnsynced(job.id)}
      spokenLabel={[
        job.client,
        typeName,
        company,
        status,
        payout,
        `total ${total}`,
        `commission ${commission}`,
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={trailing}
      onPress={() => navigation.navigate('jobEditor', { id: job.id })}
    />
  );
}
