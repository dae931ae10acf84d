import { companyName } from '@tracker/core/records/company';
import {
  PAYOUT_LABELS,
  STATUS_LABELS,
  ticketText,
  type Job,
  type JobStatus,
} from '@tracker/core/records/job';
import { jobTypeName } from '@tracker/core/records/job-type';
import { formatTime } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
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

interface JobCardProps {
  job: Job;
  /** Its day in words, where no heading gives it. */
  day?: string;
  trailing?: ReactNode;
}

export function JobCard({ job, day, trailing }: JobCardProps): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const typeName = useWhileFocused((state) => jobTypeName(state.ledger.jobTypes, job.jobTypeId));
  const company = useWhileFocused(({ ledger }) =>
    ledger.companies.size > 0 ? companyName(ledger, job.companyId) : undefined,
  );
  const status = STATUS_LABELS[job.status];
  const payout = job.payoutStatus === 'none' ? undefined : PAYOUT_LABELS[job.payoutStatus];
  const particulars = [
    day,
    job.scheduledTime && formatTime(job.scheduledTime),
    ticketText(job.ticket),
    job.phone,
  ].filter(Boolean);
  const hasOwnAddress = job.address !== '' && job.address !== job.client;
  const detail = hasOwnAddress ? job.address : typeName;
  const total = money.format(job.total);
  const commission = money.format(job.commissionAmount);
  return (
    <RowCard
      stripe={STATUS_SIGNALS[job.status]}
      title={job.client}
      amount={commission}
      amountTone={job.status === 'cancelled' ? 'quiet' : 'brand'}
      isStruck={job.status === 'cancelled'}
      detail={detail}
      note={particulars.join(' · ')}
      aside={`of ${total}`}
      badges={
        <>
          <Badge label={status} signal={STATUS_SIGNALS[job.status]} />
          {payout && <Badge label={payout} signal={job.payoutStatus === 'paid' ? 'brand' : 'waiting'} />}
          {company && <Badge label={company} signal="quiet" />}
          {hasOwnAddress && (
            <AppText variant="caption" tone="quiet" numberOfLines={1} style={styles.type}>
              {typeName}
            </AppText>
          )}
        </>
      }
      isUnsynced={useIsUnsynced(job.id)}
      spokenLabel={[
        job.client,
        typeName,
        ...particulars,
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

const styles = StyleSheet.create({ type: { flex: 1, minWidth: 56, alignSelf: 'center', marginLeft: 2 } });
