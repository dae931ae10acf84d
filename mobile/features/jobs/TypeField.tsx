import { UNTYPED } from '@tracker/core/records/job-type';
import { findNamesake } from '@tracker/core/rules/context';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useAppState } from '@/store/hooks';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { FormChoice } from '../forms/fields';
import { setFields } from '../forms/use-form';
import { useLastSeen } from '../forms/use-last-seen';
import type { JobFieldProps } from './job-form';
import { typeChoices } from './job-type-choices';
import { JobTypeSheet } from './JobTypeSheet';

export function TypeField({ form, onPick }: JobFieldProps & { onPick(): void }): ReactNode {
  const jobTypes = useAppState((state) => state.ledger.jobTypes);
  const [isAdding, setIsAdding] = useState(false);
  const chosen = useWatch({ control: form.control, name: 'jobTypeId' });
  const name = useLastSeen(jobTypes.get(chosen))?.name;
  // Another device may delete the type, or have added it too. The picker would show "Untyped" and hold something else.
  useEffect(() => {
    if (chosen && !jobTypes.has(chosen))
      setFields(form, { jobTypeId: findNamesake(jobTypes, name)?.id ?? '' });
  }, [form, jobTypes, chosen, name]);
  return (
    <View style={layout.pair}>
      <View style={layout.grow}>
        <FormChoice
          form={form}
          of="jobs"
          name="jobTypeId"
          choices={[['', UNTYPED], ...typeChoices(jobTypes)]}
          onEdit={onPick}
        />
      </View>
      <Button
        label="New type"
        icon="add"
        kind="outline"
        small
        style={styles.beside}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <JobTypeSheet
          onSaved={(jobTypeId) => {
            setFields(form, { jobTypeId });
            onPick();
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ beside: { alignSelf: 'flex-end', minHeight: SIZE.control } });
