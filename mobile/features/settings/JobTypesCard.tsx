import { UNTYPED, type JobType } from '@tracker/core/records/job-type';
import { BASIS_LABELS } from '@tracker/core/records/pay-terms';
import { typesByName } from '@tracker/core/reports/by-name';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { toast } from '@/components/toast-messages';
import { useWhileFocused } from '@/store/hooks';
import { deleteRecord } from '@/store/record-actions';
import { layout } from '@/styles/theme';

import { JobTypeSheet } from '../jobs/JobTypeSheet';

async function deleteType(jobType: JobType): Promise<void> {
  const message = `Jobs of this type are kept, and shown as “${UNTYPED}”.`;
  if (!(await confirm({ title: `Delete “${jobType.name}”?`, message, confirmLabel: 'Delete' }))) return;
  await deleteRecord('jobTypes', jobType);
  toast('Job type deleted');
}

export function JobTypesCard(): ReactNode {
  const money = useMoney();
  const jobTypes = typesByName(useWhileFocused((state) => state.ledger.jobTypes));
  const [editing, setEditing] = useState<{ jobType?: JobType } | null>(null);
  const termsOf = ({ commissionRate: rate, commissionBasis: basis }: JobType): string =>
    (rate === null ? 'Default rate' : `${money.rateText(rate)}%`) +
    (basis ? ` of ${BASIS_LABELS[basis].toLowerCase()}` : '');
  return (
    <Card title="Job types" description="Each can have a rate of its own.">
      {jobTypes.map((jobType) => (
        <View key={jobType.id} style={layout.row}>
          <View style={layout.grow}>
            <AppText>{jobType.name}</AppText>
            <AppText variant="caption" tone="quiet">
              {termsOf(jobType)}
            </AppText>
          </View>
          <Button
            label={`Edit ${jobType.name}`}
            icon="create-outline"
            iconOnly
            kind="outline"
            onPress={() => setEditing({ jobType })}
          />
          <Button
            label={`Delete ${jobType.name}`}
            icon="trash-outline"
            iconOnly
            kind="dangerOutline"
            onPress={() => reportFailure(deleteType(jobType))}
          />
        </View>
      ))}
      <Button label="Add type" icon="add" kind="outline" onPress={() => setEditing({})} />
      {editing && (
        <JobTypeSheet
          jobType={jobTypes.find(({ id }) => id === editing.jobType?.id) ?? editing.jobType}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
