import type { Job } from '@tracker/core/records';
import { findOnShelf } from '@tracker/core/shelf';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { reportFailure, toast } from '@/components/Toast';
import { currentLedger, useDevice } from '@/store/hooks';
import { save } from '@/store/save';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { EditorScreen } from '../forms/EditorScreen';
import { useEditor } from '../forms/use-editor';
import { useSubmit } from '../forms/use-form';
import { NEW, useStack, type StackRoutes } from '../routes';
import { discardRefused, refusedTyping } from '../sync/refused';
import { CommissionPanel } from './CommissionPanel';
import { deleteJob } from './job-actions';
import { copiedValues, jobUpdate, jobValues, readJob, type JobValues } from './job-form';
import { JobFields } from './JobFields';
import { PaidNotice } from './PaidNotice';
import { useJobTerms } from './use-job-terms';

interface JobFormProps extends Omit<StackRoutes['jobEditor'], 'id'> {
  /** Absent for a new job. */
  job?: Job;
  isDeleted: boolean;
}

const findJob = (id?: string): Job | undefined => (id ? findOnShelf(currentLedger().jobs, id) : undefined);

export function JobForm({ job, isDeleted, copyOf, fix }: JobFormProps): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const today = useToday();
  const profile = useDevice((state) => state.ledger.profile);
  const stored = useMemo(() => jobValues(job, profile, money, today), [job, profile, money, today]);
  const [prefill] = useState((): Partial<JobValues> | undefined => {
    const original = findJob(copyOf);
    const valuesOf = (source: Job): JobValues => jobValues(source, profile, money, today);
    return original ? copiedValues(valuesOf(original)) : refusedTyping(fix, 'job', job, valuesOf);
  });
  const editor = useEditor({
    draftName: copyOf ? `job/copy/${copyOf}` : `job/${fix ?? job?.id ?? NEW}`,
    stored,
    prefill,
    exists: (id) => findJob(id) !== undefined,
  });
  const { form } = editor;
  const terms = useJobTerms(form, job?.payoutStatus === 'paid');

  const { submit, failure } = useSubmit(form, async (values, addAnother: boolean) => {
    const body = readJob(values, money);
    if (!job || isDeleted) await save({ type: 'job.create', id: editor.newId.current, body });
    else if (editor.hasChanges()) await save(jobUpdate(job, body));
    await discardRefused(fix);
    toast('Job saved');
    if (!addAnother) return editor.close();
    editor.startOver();
    terms.unpinAll();
    form.setFocus('client');
  });

  return (
    <EditorScreen
      title={job ? 'Edit job' : 'New job'}
      {...{ editor, failure, isDeleted }}
      onSave={() => submit(false)}
      footer={<CommissionPanel form={form} />}
    >
      {job?.payoutId && <PaidNotice payoutId={job.payoutId} />}
      <JobFields form={form} terms={terms} isNew={!job && !prefill} />
      {!job && <Button label="Save and add another" kind="outline" onPress={() => submit(true)} />}
      {job && !isDeleted && (
        <View style={layout.tightStack}>
          <Button
            label="Copy to new job"
            icon="copy-outline"
            kind="outline"
            onPress={() => navigation.replace('jobEditor', { id: NEW, copyOf: job.id })}
          />
          <Button
            label="Delete job"
            icon="trash-outline"
            kind="dangerOutline"
            onPress={() => reportFailure(deleteJob(job).then((isGone) => isGone && editor.close()))}
          />
        </View>
      )}
    </EditorScreen>
  );
}
