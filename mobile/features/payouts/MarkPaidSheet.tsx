import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Job } from '@tracker/core/records/job';
import { pendingJobs } from '@tracker/core/reports/payout-figures';
import { findAll } from '@tracker/core/rules/context';
import { commissionSum } from '@tracker/core/rules/payouts';
import type { Day } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { useLatest } from '@/components/use-latest';
import { newId } from '@/services/ids';
import { save } from '@/store/actions';
import { closeRefused, findRefused } from '@/store/sync-actions';

import { FormError, FormNumber } from '../forms/fields';
import { textsSchema } from '../forms/record-texts';
import { useSubmit, useTextForm } from '../forms/use-form';
import { PayCheckResult } from './PayCheckResult';
import { PAYOUT_FORM_FIELDS, PayoutFields } from './PayoutFields';
import type { Selection } from './use-selection';

interface MarkPaidSheetProps {
  ledger: Ledger;
  today: Day;
  selection: Selection;
  /** The key of a refused payout that this one replaces. */
  refusedKey?: string;
  onClose(): void;
}

const MOST_NAMED = 5;

function whyLeftOut(job: Job | undefined): string {
  if (!job) return 'One was deleted.';
  return `${job.client} is ${{ none: 'not completed', pending: 'not selected', paid: 'already paid' }[job.payoutStatus]}.`;
}

export function MarkPaidSheet({
  ledger,
  today,
  selection,
  refusedKey,
  onClose,
}: MarkPaidSheetProps): ReactNode {
  const money = useMoney();
  // Fixed when the sheet opens: a job paid elsewhere meanwhile is refused by name, not dropped unseen.
  const [jobIds, setJobIds] = useState(() => selection.jobs.map(({ id }) => id));
  const jobs = useMemo(() => findAll(ledger.jobs, jobIds), [ledger.jobs, jobIds]);
  const amount = money.format(commissionSum(jobs));
  const [card] = useState(() => findRefused(refusedKey));
  const refused = card?.command.type === 'payout.create' ? card.command : undefined;
  const leftOut = refused?.body.jobIds.filter((id) => !jobIds.includes(id)) ?? [];
  const schema = useMemo(() => textsSchema('payouts', money, PAYOUT_FORM_FIELDS), [money]);
  const form = useTextForm(
    schema,
    { paidDate: today, note: '', received: '' },
    refused && { paidDate: refused.body.paidDate, note: refused.body.note ?? '' },
  );
  const received = money.readAmount(useDeferredValue(useWatch({ control: form.control, name: 'received' })));
  const isChecking = received.ok && received.value !== null;
  useEffect(() => {
    // Scrolls the field up, or the verdict under it would be behind the keyboard.
    if (isChecking) form.setFocus('received');
  }, [form, isChecking]);
  const adjust = useLatest((adjusted: readonly Job[]) => {
    setJobIds(adjusted.map(({ id }) => id));
    selection.replace(adjusted);
  });

  const submit = useSubmit(form, async ({ paidDate, note }) => {
    const id = refused?.id ?? newId();
    await save({ type: 'payout.create', id, body: { jobIds, paidDate, note } });
    if (card) await closeRefused([card]);
    selection.replace([]);
    onClose();
    toast(`${amount} marked paid`, () => save({ type: 'payout.delete', id, body: {} }));
  });

  return (
    <Sheet
      title={`${amount} for ${counted(jobs.length, 'job')}`}
      holdsTyping
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label="Mark paid" onPress={submit} />
        </>
      }
    >
      {leftOut.length > 0 && (
        <Notice
          signal="waiting"
          message={`This leaves out ${counted(leftOut.length, 'job')} that you had marked paid.`}
          detail={leftOut
            .slice(0, MOST_NAMED)
            .map((id) => whyLeftOut(ledger.jobs.get(id)))
            .join(' ')}
        />
      )}
      <PayoutFields form={form} />
      <FormNumber
        form={form}
        name="received"
        label="Amount received"
        hint="Optional. Checks your pay against the selected jobs."
        placeholder={money.amountText(commissionSum(jobs))}
      />
      {received.ok && received.value !== null && (
        <PayCheckResult
          selected={jobs}
          pending={pendingJobs(ledger.jobs)}
          received={received.value}
          today={today}
          onAdjust={adjust}
        />
      )}
    </Sheet>
  );
}
