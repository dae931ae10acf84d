import type { Job } from '@tracker/core/records/job';
import { newJob } from '@tracker/core/rules/jobs';
import { lockedFields } from '@tracker/core/rules/pay-lock';
import { formatDay } from '@tracker/core/values/days';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { useMoney } from '@/components/money-context';
import { currentLedger } from '@/store/actions';
import { currentDay } from '@/store/today';
import { layout } from '@/styles/theme';

import { JobAdjustments } from '../adjustments/JobAdjustments';
import { DeleteButton } from '../forms/DeleteButton';
import { EditorScreen } from '../forms/EditorScreen';
import { LockedFields } from '../forms/locked-fields';
import { useEditor } from '../forms/use-editor';
import { NEW, useStack, type StackRoutes } from '../routes';
import { CommissionPanel } from './CommissionPanel';
import { deletionMessage } from './job-actions';
import { copyOfJob, jobSchema, jobValues, type JobValues } from './job-form';
import { JobFields } from './JobFields';
import { PaidNotice } from './PaidNotice';

interface JobFormProps extends Omit<StackRoutes['jobEditor'], 'id'> {
  /** Absent for a new job. */
  job?: Job;
  isDeleted: boolean;
}

/** Asks before a paid job is moved past its payout. */
async function confirmDates({ completedDate }: Partial<Job>, job?: Job): Promise<boolean> {
  const paidDate = currentLedger().payouts.get(job?.payoutId ?? '')?.paidDate;
  if (!paidDate || !completedDate || completedDate <= paidDate || completedDate === job?.completedDate)
    return true;
  return confirm({
    title: 'Paid before it was completed?',
    message: `This job was paid on ${formatDay(paidDate)}, and you have it completed on ${formatDay(completedDate)}.`,
    confirmLabel: 'Keep this date',
    cancelLabel: 'Change it',
    isHarmless: true,
  });
}

export function JobForm({ job, isDeleted, copyOf, refusedKey }: JobFormProps): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const schema = useMemo(() => jobSchema(money), [money]);
  const locked = useMemo(() => (job && !isDeleted ? lockedFields(job) : []), [job, isDeleted]);
  const textsFor = (source: Job = newJob(currentLedger(), currentDay())): JobValues =>
    jobValues(source, money);
  const [origin] = useState(() => {
    const original = currentLedger().jobs.get(copyOf ?? '');
    return copyOf
      ? {
          name: `copy/${copyOf}`,
          texts: textsFor(original && copyOfJob(original, currentLedger(), currentDay())),
        }
      : undefined;
  });
  const editor = useEditor({
    type: 'jobs',
    record: job,
    isDeleted,
    textsFor,
    schema,
    refusedKey,
    origin,
    mayBeSaved: (edited) => confirmDates(edited, job),
  });
  const { form } = editor;

  return (
    <EditorScreen editor={editor} footer={<CommissionPanel form={form} />}>
      {job?.payoutId && <PaidNotice payoutId={job.payoutId} />}
      <LockedFields value={locked}>
        <JobFields key={editor.newId} form={form} job={job} isBlank={editor.isBlank} />
      </LockedFields>
      {!job && (
        <Button label="Save and add another" kind="outline" onPress={() => editor.save(editor.startOver)} />
      )}
      {job && !isDeleted && (
        <View style={layout.tightStack}>
          <JobAdjustments job={job} />
          <Button
            label="Copy to new job"
            icon="copy-outline"
            kind="outline"
            onPress={() => navigation.replace('jobEditor', { id: NEW, copyOf: job.id })}
          />
          <DeleteButton
            collection="jobs"
            record={job}
            message={deletionMessage(job)}
            onDeleted={editor.close}
          />
        </View>
      )}
    </EditorScreen>
  );
}
