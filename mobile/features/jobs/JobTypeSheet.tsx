import { UNTYPED, type JobType } from '@tracker/core/records/job-type';
import { BASIS_LABELS } from '@tracker/core/records/pay-terms';
import { invalid } from '@tracker/core/values/refusal';
import { nameKey } from '@tracker/core/values/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { newId } from '@/services/ids';
import { createRecord, updateRecord } from '@/store/record-actions';
import { layout } from '@/styles/theme';

import { ChangedMeanwhile } from '../forms/ChangedMeanwhile';
import { FormChoice, FormError, FormNumber, FormText } from '../forms/fields';
import { useSubmit } from '../forms/use-form';
import { useRecordForm } from '../forms/use-record-form';

interface JobTypeSheetProps {
  /** Absent for a new type. */
  jobType?: JobType;
  onSaved?(id: string): void;
  onClose(): void;
}

const FIELDS = ['name', 'commissionBasis', 'commissionRate'] as const;
const BASES = [['', 'Default'], ...Object.entries(BASIS_LABELS)] as const;

export function JobTypeSheet({ jobType, onSaved, onClose }: JobTypeSheetProps): ReactNode {
  const form = useRecordForm('jobTypes', FIELDS, jobType ?? {});
  const submit = useSubmit(form, async (edited) => {
    if (edited.name !== jobType?.name && nameKey(edited.name) === nameKey(UNTYPED))
      throw invalid({ name: 'That is what jobs with no type are called. Choose another name' });
    const id = jobType?.id ?? newId();
    await (jobType ? updateRecord('jobTypes', jobType, edited) : createRecord('jobTypes', id, edited));
    onSaved?.(id);
    onClose();
  });

  return (
    <Sheet
      title={jobType ? 'Edit job type' : 'New job type'}
      holdsTyping
      onClose={onClose}
      footer={<Button label="Save type" onPress={submit} />}
    >
      <FormError form={form} />
      {jobType && <ChangedMeanwhile form={form} of="jobTypes" record={jobType} />}
      <FormText form={form} of="jobTypes" name="name" autoFocus onSubmitEditing={() => submit()} />
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormChoice form={form} of="jobTypes" name="commissionBasis" choices={BASES} />
        </View>
        <View style={layout.grow}>
          <FormNumber form={form} of="jobTypes" name="commissionRate" placeholder="Default" />
        </View>
      </View>
      <AppText variant="secondary" tone="quiet">
        Set these only if this work pays differently. Jobs that are already saved keep their own.
      </AppText>
    </Sheet>
  );
}
