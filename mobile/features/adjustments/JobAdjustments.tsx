import { adjustmentName, dueOfAdjustment } from '@tracker/core/records/adjustment';
import type { Job } from '@tracker/core/records/job';
import { formatDay } from '@tracker/core/values/days';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { LinkRow } from '@/components/LinkRow';
import { useMoney } from '@/components/money-context';
import { useAppState } from '@/store/hooks';

import { NEW, useStack } from '../routes';
import { usualAdjustment } from './AdjustmentForm';

/** A saved job's adjustments, and the one that a cancelled or paid job often needs. */
export function JobAdjustments({ job }: { job: Job }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const linked = useAppState((state) => state.ledger.adjustments)
    .values()
    .filter(({ jobId }) => jobId === job.id);
  const { label } = usualAdjustment(job);
  return (
    <>
      {linked.map((one) => (
        <LinkRow
          key={one.id}
          title={`${adjustmentName(one)} ${money.signed(dueOfAdjustment(one))}`}
          detail={formatDay(one.date)}
          onPress={() => navigation.navigate('adjustmentEditor', { id: one.id })}
        />
      ))}
      {label !== '' && (
        <Button
          label={`Add ${label.toLowerCase()}`}
          icon="add"
          kind="outline"
          onPress={() => navigation.navigate('adjustmentEditor', { id: NEW, jobId: job.id })}
        />
      )}
    </>
  );
}
