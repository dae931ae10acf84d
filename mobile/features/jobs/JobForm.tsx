import type { Job } from '@tracker/core/records/job';
import { isSameTicket } from '@tracker/core/reports/tickets';
import { JOB_TERMS } from '@tracker/core/rules/job-terms';
import { newJob } from '@tracker/core/rules/jobs';
import { lockedFields } from '@tracker/core/rules/pay-lock';
import { formatDay } from '@tracker/core/values/days';
import { omit } from '@tracker/core/values/objects';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { currentLedger } from '@/store/actions';
import { currentDay } from '@/store/today';
import { layout } from '@/styles/theme';

import { JobAdjustments } from '../adjustments/JobAdjustments';
import { DeleteButton } from '../forms/DeleteButton';
import { EditorScreen } from '../forms/EditorScreen';
import { LockedFields } from '../forms/locked-fields';
import { useEditor } from '../forms/use-editor';
import { typedFields } from '../forms/use-form';
import { NEW, useStack, type StackRoutes } from '../routes';
import { CommissionPanel } from './CommissionPanel';
import { deletionMessage, sendClosing } from './job-actions';
import { copyOfJob, isListed, jobSchema, jobValues, type JobValues } from './job-form';
import { draftUpdate, fillFromMessage, takeBack, type Filled } from './job-message';
import { followTerms } from './job-terms';
import { JobContact } from './JobContact';
import { JobFields } from './JobFields';
import { KnownTicket } from './KnownJob';
import { MessageSheet } from './MessageSheet';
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
    open: (id) => navigation.navigate('jobEditor', { id }),
  });
  const { form } = editor;
  const [pasted, setPasted] = useState<string>();
  const filled = useRef<Filled>(undefined);

  function fill(texts: Partial<JobValues>): void {
    filled.current = fillFromMessage(form, omit(texts, locked), filled.current);
    if (!job) followTerms(form, money);
    setPasted(undefined);
  }

  /** The office is told only what is saved. */
  function saveAndSend({ id }: Job): void {
    if (!editor.hasChanges()) return reportFailure(sendClosing(id, money));
    editor.save(() => reportFailure(sendClosing(id, money).finally(editor.close)));
  }

  function update(known: Job, texts: Partial<JobValues> = {}): void {
    const last = filled.current;
    if (last && texts.ticket && !isSameTicket(last.after.ticket ?? '', known.ticket)) takeBack(form, last);
    // A new job's terms came from its type and company. The saved job keeps its own.
    const followed = JOB_TERMS.filter((term) => !isListed(form, 'typedTerms', term));
    draftUpdate(known, job ? {} : omit(typedFields(form), followed), texts);
    if (!job) editor.finish();
    setPasted(undefined);
    navigation.replace('jobEditor', { id: known.id });
  }

  return (
    <EditorScreen
      editor={editor}
      footer={
        <>
          {!job && <KnownTicket form={form} newId={editor.newId} onUpdate={update} />}
          <CommissionPanel form={form} />
        </>
      }
    >
      {job && !isDeleted && <JobContact form={form} onSendClosing={() => saveAndSend(job)} />}
      {job?.payoutId && <PaidNotice payoutId={job.payoutId} />}
      <LockedFields value={locked}>
        <JobFields key={editor.newId} form={form} job={job} isBlank={editor.isBlank} onPaste={setPasted} />
      </LockedFields>
      {pasted !== undefined && (
        <MessageSheet
          {...{ pasted, job }}
          onFill={fill}
          onUpdate={update}
          onClose={() => setPasted(undefined)}
        />
      )}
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
