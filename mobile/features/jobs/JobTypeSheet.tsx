import { changedFields, type BodyOf } from '@tracker/core/commands';
import { BASIS_LABELS } from '@tracker/core/labels';
import type { JobType } from '@tracker/core/records';
import { BODY_SCHEMAS } from '@tracker/core/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { newId } from '@/services/ids';
import { save } from '@/store/save';
import { layout } from '@/styles/theme';

import { FormChoice, FormNumber, FormText } from '../forms/fields';
import { readForm } from '../forms/read-form';
import { useSubmit, useTextForm } from '../forms/use-form';

interface JobTypeSheetProps {
  /** Absent for a new type. */
  jobType?: JobType;
  onSaved?(id: string): void;
  onClose(): void;
}

const BASES = [['', 'Default'], ...Object.entries(BASIS_LABELS)] as const;

export function JobTypeSheet({ jobType, onSaved, onClose }: JobTypeSheetProps): ReactNode {
  const money = useMoney();
  const rate = jobType?.commissionRate ?? null;
  const form = useTextForm({
    name: jobType?.name ?? '',
    commissionBasis: String(jobType?.commissionBasis ?? ''),
    commissionRate: rate === null ? '' : money.rateText(rate),
  });
  const { submit, failure } = useSubmit(form, async (values) => {
    const body = readForm(
      BODY_SCHEMAS['jobType.create'],
      { name: values.name, commissionBasis: values.commissionBasis || null },
      { commissionRate: money.readRate(values.commissionRate) },
    );
    const id = jobType?.id ?? newId();
    await save(
      jobType
        ? { type: 'jobType.update', id, body: changedFields<BodyOf<'jobType.update'>>(jobType, body) }
        : { type: 'jobType.create', id, body },
    );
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
      <Notice signal="bad" message={failure} />
      <FormText form={form} name="name" label="Type name" autoFocus onSubmitEditing={() => submit()} />
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormChoice form={form} name="commissionBasis" label="Type's basis" choices={BASES} />
        </View>
        <View style={layout.grow}>
          <FormNumber form={form} name="commissionRate" label="Type's rate" isRate placeholder="Default" />
        </View>
      </View>
      <AppText variant="secondary" tone="quiet">
        Set these only if this work pays differently. Jobs that are already saved keep their own.
      </AppText>
    </Sheet>
  );
}
