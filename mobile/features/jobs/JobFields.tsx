import { BASIS_LABELS, STATUS_LABELS, type Job } from '@tracker/core/records/job';
import { UNTYPED } from '@tracker/core/records/job-type';
import { findNamesake } from '@tracker/core/rules/context';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useAppState } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { FormChoice, FormDate, FormNumber, FormText } from '../forms/fields';
import { setFields, type Form } from '../forms/use-form';
import { useLastSeen } from '../forms/use-last-seen';
import { ClientSuggestions, type SuggestionsHandle } from './ClientSuggestions';
import type { JobValues } from './job-form';
import { typeChoices } from './job-type-choices';
import { JobTypeSheet } from './JobTypeSheet';
import type { JobTerms } from './use-job-terms';

interface FieldsProps {
  form: Form<JobValues>;
  terms: JobTerms;
}

const STATUSES = Object.entries(STATUS_LABELS);
const BASES = Object.entries(BASIS_LABELS);

/** The most used first: a finished job for a known client needs only what is above the fold. */
export function JobFields({ form, terms, isNew }: FieldsProps & { isNew: boolean }): ReactNode {
  const suggestions = useRef<SuggestionsHandle>(null);
  const hideSuggestions = (): void => suggestions.current?.suggestFor('');

  function pickClient({ client, address, jobTypeId }: Job): void {
    const typed = form.getValues();
    setFields(form, { client, address: typed.address.trim() ? typed.address : address });
    if (!typed.jobTypeId && jobTypeId) terms.chooseType(jobTypeId);
    form.setFocus('total');
  }

  return (
    <>
      <FormText
        form={form}
        of="jobs"
        name="client"
        next="total"
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onEdit={(typed) => suggestions.current?.suggestFor(typed)}
      />
      <ClientSuggestions ref={suggestions} onPick={pickClient} />
      <FormNumber form={form} of="jobs" name="total" next="materialCost" onFocus={hideSuggestions} />
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormNumber form={form} of="jobs" name="materialCost" next="otherCost" onFocus={hideSuggestions} />
        </View>
        <View style={layout.grow}>
          <FormNumber form={form} of="jobs" name="otherCost" next="address" onFocus={hideSuggestions} />
        </View>
      </View>
      <StatusFields form={form} />
      <TypeField form={form} terms={terms} />
      <FormText
        form={form}
        of="jobs"
        name="address"
        next="commissionRate"
        onFocus={hideSuggestions}
        autoComplete="off"
        autoCapitalize="words"
      />
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormChoice
            form={form}
            of="jobs"
            name="commissionBasis"
            choices={BASES}
            onEdit={() => terms.pin('commissionBasis')}
          />
        </View>
        <View style={layout.grow}>
          <FormNumber
            form={form}
            of="jobs"
            name="commissionRate"
            isRate
            next="notes"
            onEdit={() => terms.pin('commissionRate')}
          />
        </View>
      </View>
      <FormDate form={form} of="jobs" name="scheduledDate" />
      <FormText form={form} of="jobs" name="notes" multiline />
    </>
  );
}

function StatusFields({ form }: Pick<FieldsProps, 'form'>): ReactNode {
  const today = useToday();
  const status = useWatch({ control: form.control, name: 'status' });
  return (
    <View style={styles.wrappingPair}>
      <View style={styles.status}>
        <FormChoice form={form} of="jobs" name="status" choices={STATUSES} />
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
          onPress={() => setFields(form, { status: 'completed' })}
        />
      )}
    </View>
  );
}

function TypeField({ form, terms }: FieldsProps): ReactNode {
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
          onEdit={terms.chooseType}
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
      {isAdding && <JobTypeSheet onSaved={terms.chooseType} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingPair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  status: { flex: 1, minWidth: 124 },
  completion: { flex: 1, minWidth: 144 },
  beside: { alignSelf: 'flex-end', minHeight: 48 },
});
