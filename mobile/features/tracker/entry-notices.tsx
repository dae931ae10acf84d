/** What the entry form points out before it is saved. */
import type { EntryKind } from '@tracker/core/records/entry';
import { daySchema } from '@tracker/core/records/schemas';
import { isOfOtherKind, repeatedJobEntry } from '@tracker/core/reports/categories';
import { formatDay } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { currentLedger } from '@/store/actions';
import { useToday } from '@/store/today';

import { setFields, type Form } from '../forms/use-form';
import type { EntryValues } from './entry-form';

interface FieldsProps {
  form: Form<EntryValues>;
}

export function OtherDayNotice({ form, isNew }: FieldsProps & { isNew: boolean }): ReactNode {
  const today = useToday();
  const date = useWatch({ control: form.control, name: 'date' });
  const isAsSaved = !isNew && date === form.formState.defaultValues?.date;
  if (date === today || isAsSaved || !daySchema.safeParse(date).success) return null;
  return (
    <Notice
      signal="waiting"
      isBanner
      message={`Dated ${formatDay(date, 'EEE, MMM d, yyyy')}, ${date > today ? 'in the future' : 'not today'}.`}
      action={{ label: 'Use today', onPress: () => setFields(form, { date: today }) }}
    />
  );
}

export function KindHint({ form, kind }: FieldsProps & { kind: EntryKind }): ReactNode {
  const category = useWatch({ control: form.control, name: 'category' }).trim();
  return (
    isOfOtherKind(currentLedger(), kind, category) && (
      <Notice
        signal="waiting"
        message={`“${category}” is usually ${kind === 'income' ? 'an expense' : 'income'}.`}
      />
    )
  );
}

export function RepeatNotice({ form }: FieldsProps): ReactNode {
  const money = useMoney();
  const [date, kind, category, typed] = useWatch({
    control: form.control,
    name: ['date', 'kind', 'category', 'amount'],
  });
  const reading = money.readAmount(typed);
  if (!reading.ok || reading.value === null) return null;
  const ledger = currentLedger();
  const repeated = repeatedJobEntry(ledger, {
    date,
    kind: kind as EntryKind,
    category,
    amount: reading.value,
  });
  const job = repeated?.jobId && ledger.jobs.get(repeated.jobId);
  if (!repeated || !job) return null;
  return (
    <Notice
      signal="waiting"
      message={`The job for ${job.client} already logged ${money.format(repeated.amount)} as ${repeated.category} on this day.`}
      detail="Saving this would count it twice."
    />
  );
}
