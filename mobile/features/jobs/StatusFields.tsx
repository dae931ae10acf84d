import { STATUS_LABELS } from '@tracker/core/records/job';
import { REVERT_PAYOUT_FIRST } from '@tracker/core/values/refusal';
import { useLayoutEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { currentDay, useToday } from '@/store/today';

import { FormChoice, FormDate } from '../forms/fields';
import { useIsLocked } from '../forms/locked-fields';
import { setFields } from '../forms/use-form';
import type { JobFieldProps } from './job-form';

export function StatusFields({ form }: JobFieldProps): ReactNode {
  const today = useToday();
  const status = useWatch({ control: form.control, name: 'status' });
  const isLocked = useIsLocked('status');
  // From here on the date is the form's own, and neither midnight nor a restart moves it.
  useLayoutEffect(() => {
    if (status === 'completed' && !form.getValues('completedDate'))
      setFields(form, { completedDate: currentDay() });
  }, [form, status]);

  function change(next: string): void {
    const saved = form.formState.defaultValues?.completedDate ?? '';
    setFields(form, { status: next, completedDate: saved || (next === 'completed' ? currentDay() : '') });
    if (isLocked && next !== 'completed') form.setError('status', { message: REVERT_PAYOUT_FIRST });
  }

  return (
    <View style={styles.wrappingPair}>
      <View style={styles.status}>
        <FormChoice
          form={form}
          of="jobs"
          name="status"
          choices={Object.entries(STATUS_LABELS)}
          isOpenWhenLocked
          onEdit={change}
        />
      </View>
      {status === 'completed' ? (
        <View style={styles.completion}>
          <FormDate form={form} of="jobs" name="completedDate" latest={today} />
        </View>
      ) : (
        <Button
          label="Mark completed"
          kind="outline"
          small
          style={[styles.completion, styles.beside]}
          onPress={() => change('completed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingPair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  status: { flex: 1, minWidth: 124 },
  completion: { flex: 1, minWidth: 144 },
  beside: { alignSelf: 'flex-end', minHeight: 48 },
});
