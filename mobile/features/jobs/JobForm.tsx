import type { Job } from '@tracker/core/records/job';
import { newJob } from '@tracker/core/rules/jobs';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { currentLedger } from '@/store/actions';
import { useAppState } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { EditorScreen } from '../forms/EditorScreen';
import { useEditor } from '../forms/use-editor';
import { NEW, useStack, type StackRoutes } from '../routes';
import { CommissionPanel } from './CommissionPanel';
import { deleteJob } from './job-actions';
import { copiedValues, jobSchema, jobValues, type JobValues } from './job-form';
import { JobFields } from './JobFields';
import { PaidNotice } from './PaidNotice';
import { useJobTerms } from './use-job-terms';

interface JobFormProps extends Omit<StackRoutes['jobEditor'], 'id'> {
  /** Absent for a new job. */
  job?: Job;
  isDeleted: boolean;
}

export function JobForm({ job, isDeleted, copyOf, refusedKey }: JobFormProps): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const today = useToday();
  const profile = useAppState((state) => state.ledger.profile);
  const schema = useMemo(() => jobSchema(money), [money]);
  const textsFor = (source: Job = newJob(profile, today)): JobValues => jobValues(source, money, today);
  const [copy] = useState(() => {
    const original = currentLedger().jobs.get(copyOf ?? '');
    return copyOf ? { ofId: copyOf, texts: copiedValues(textsFor(original)) } : undefined;
  });
  const editor = useEditor({
    collection: 'jobs',
    record: job,
    isDeleted,
    textsFor,
    schema,
    refusedKey,
    copy,
  });
  const { form } = editor;
  const terms = useJobTerms(form, job?.payoutStatus === 'paid');

  function startAnother(): void {
    editor.startOver();
    terms.unpinAll();
    form.setFocus('client');
  }

  return (
    <EditorScreen editor={editor} footer={<CommissionPanel form={form} />}>
      {job?.payoutId && <PaidNotice payoutId={job.payoutId} />}
      <JobFields form={form} terms={terms} isNew={editor.isBlank} />
      {!job && (
        <Button label="Save and add another" kind="outline" onPress={() => editor.save(startAnother)} />
      )}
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
