import type { Job } from '@tracker/core/records/job';
import { useRef, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { Pair } from '@/components/Pair';
import { afterPaint } from '@/services/idle';

import { FormDate, FormNumber, FormText } from '../forms/fields';
import { setFields } from '../forms/use-form';
import { CompanyField } from '../pay-terms/CompanyField';
import { ClientSuggestions, type SuggestionsHandle } from './ClientSuggestions';
import { setListed, type JobFieldProps } from './job-form';
import { isWholeMessage } from './job-message';
import { fillFromClient, followTerms } from './job-terms';
import { OPTIONAL_FIELDS, useOptionalFields, type OptionalName } from './optional-fields';
import { RateFields } from './RateFields';
import { StatusFields } from './StatusFields';
import { TypeField } from './TypeField';

interface JobFieldsProps extends JobFieldProps {
  /** Absent for a new job. */
  job?: Job;
  isBlank: boolean;
  /** With the message, if it was pasted into Client. */
  onPaste(message: string): void;
}

const SHORTEST_MESSAGE = 6;

/** The most used first: a finished job for a known client needs only what is above the fold. */
export function JobFields({ form, job, isBlank, onPaste }: JobFieldsProps): ReactNode {
  const money = useMoney();
  const suggestions = useRef<SuggestionsHandle>(null);
  const { wanted, others, showAll } = useOptionalFields(form);
  const hideSuggestions = (): void => suggestions.current?.suggestFor('');
  const fields = (names: readonly OptionalName[]): ReactNode =>
    names.map((name) => {
      const { Fields } = OPTIONAL_FIELDS[name];
      return <Fields key={name} form={form} />;
    });
  const ifWanted = (...names: OptionalName[]): ReactNode =>
    fields(names.filter((name) => wanted.includes(name)));

  function editClient(typed: string, before: string): void {
    const added = typed.replace(before, '');
    if (typed.length - before.length < SHORTEST_MESSAGE || !isWholeMessage(added, money))
      return suggestions.current?.suggestFor(typed);
    setFields(form, { client: before });
    onPaste(added);
  }

  function pickClient(latest: Job): void {
    setFields(form, { client: latest.client });
    if (job) return;
    fillFromClient(form, latest, money);
    form.setFocus('total');
    // Again once the suggestions have closed, which moves the field up and lets Client stay in view.
    void afterPaint().then(() => form.setFocus('total'));
  }

  function pick(name: 'jobTypeId' | 'companyId'): void {
    setListed(form, 'suggested', name, false);
    if (!job) followTerms(form, money);
  }

  return (
    <>
      <FormText
        form={form}
        of="jobs"
        name="client"
        next="total"
        autoFocus={isBlank}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onEdit={editClient}
        after={
          <Button
            label="Paste"
            spokenLabel="Paste a message"
            icon="clipboard-outline"
            kind="text"
            small
            onPress={() => onPaste('')}
          />
        }
      />
      <ClientSuggestions ref={suggestions} onPick={pickClient} />
      <FormNumber form={form} of="jobs" name="total" next="materialCost" onFocus={hideSuggestions} />
      {ifWanted('payment')}
      <Pair>
        <FormNumber form={form} of="jobs" name="materialCost" next="otherCost" onFocus={hideSuggestions} />
        <FormNumber form={form} of="jobs" name="otherCost" next="address" onFocus={hideSuggestions} />
      </Pair>
      {ifWanted('companyParts', 'reimbursement')}
      <StatusFields form={form} />
      <TypeField form={form} onPick={() => pick('jobTypeId')} />
      <CompanyField form={form} of="jobs" onEdit={() => pick('companyId')} />
      <RateFields form={form} job={job} />
      {ifWanted('tax', 'fees', 'cut')}
      <FormText
        form={form}
        of="jobs"
        name="address"
        next="notes"
        autoComplete="off"
        autoCapitalize="words"
        onFocus={hideSuggestions}
        onEdit={() => setListed(form, 'suggested', 'address', false)}
      />
      {ifWanted('contact')}
      <FormDate form={form} of="jobs" name="scheduledDate" />
      {ifWanted('time')}
      <FormText form={form} of="jobs" name="notes" multiline />
      {others ? (
        fields(others)
      ) : (
        <Button label="More fields" icon="chevron-down" kind="text" small onPress={showAll} />
      )}
    </>
  );
}
