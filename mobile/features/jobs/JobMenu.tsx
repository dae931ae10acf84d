import { termsOf } from '@tracker/core/records/company';
import { isOpen, type Job } from '@tracker/core/records/job';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Sheet } from '@/components/Sheet';
import { currentLedger } from '@/store/actions';
import { layout } from '@/styles/theme';

import { FormError, FormNumber } from '../forms/fields';
import { useSubmit, useTextForm } from '../forms/use-form';
import { NEW, useStack } from '../routes';
import { completeJob, deleteJob, sendClosing } from './job-actions';
import { jobSchema, jobValues, type JobValues } from './job-form';
import { PaymentFields } from './PaymentFields';

export interface JobMenuProps {
  job: Job;
  /** It asks what the customer paid, in place of the menu. iOS shows no sheet over one that is closing. */
  asksPrice?: boolean;
  onComplete(job: Job): void;
  onClose(): void;
}

const withPrice: z.ZodType = z.custom<JobValues>().refine(({ total }) => total.trim() !== '', {
  path: ['total'],
  error: 'Enter the price, or 0 if it was free',
});

export function JobMenu({ job, asksPrice, onComplete, onClose }: JobMenuProps): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const form = useTextForm(
    useMemo(() => withPrice.pipe(jobSchema(money)), [money]),
    jobValues(job, money),
  );
  const submit = useSubmit(form, async (edited, shouldSend: boolean = false) => {
    await completeJob(job, money, edited);
    if (shouldSend) reportFailure(sendClosing(job.id, money).finally(onClose));
    else onClose();
  });
  const choose = (action: () => void) => (): void => {
    onClose();
    action();
  };

  if (asksPrice) {
    const buttons = (
      <View style={layout.tightStack}>
        <Button label="Mark completed" icon="checkmark" onPress={() => submit()} />
        <Button label="Complete and send closing" kind="outline" onPress={() => submit(true)} />
      </View>
    );
    return (
      <Sheet title={job.client} holdsTyping onClose={onClose} footer={buttons}>
        <FormError form={form} />
        <FormNumber form={form} of="jobs" name="total" autoFocus />
        <PaymentFields form={form} />
        <FormNumber form={form} of="jobs" name="materialCost" />
        {termsOf(currentLedger(), job.companyId).suppliesParts && (
          <FormNumber form={form} of="jobs" name="companyParts" />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={job.client} onClose={onClose}>
      {isOpen(job) && (
        <Button label="Mark completed" icon="checkmark" onPress={choose(() => onComplete(job))} />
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
